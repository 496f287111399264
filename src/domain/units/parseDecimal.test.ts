import { parseDecimal } from './parseDecimal';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['3.', 3],
  ['-4', -4],
  ['−4', -4],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-', 'abc', '2 km', '1,234.5', '1e3', '0x10', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});
