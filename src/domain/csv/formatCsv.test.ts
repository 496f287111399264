import { formatCsv } from './formatCsv';

test('starts with a byte-order mark and ends each row with CRLF', () => {
  expect(
    formatCsv(
      [
        ['Zoë', 1.5],
        [null, -3],
      ],
      'en-GB',
    ),
  ).toBe('\uFEFF"Zoë",1.5\r\n,-3\r\n');
});

test('keeps quotes, delimiters and line breaks inside one cell', () => {
  expect(formatCsv([['a "b", c\nd']], 'en-GB')).toBe('\uFEFF"a ""b"", c\nd"\r\n');
});

test.each(['=1+1', '+44', '-1+2', '@SUM(A1)', '\t1', '\r1', ' =1+1'])('marks %j as text', (text) => {
  expect(formatCsv([[text]], 'en-GB')).toBe(`\uFEFF"'${text}"\r\n`);
});

test('uses semicolons and decimal points in Switzerland', () => {
  expect(formatCsv([['Otto', 1234.5]], 'de-CH')).toBe('\uFEFF"Otto";1234.5\r\n');
});

test('uses semicolons and decimal commas in a region that writes them', () => {
  expect(formatCsv([['Otto', 1234.5]], 'de-DE')).toBe('\uFEFF"Otto";1234,5\r\n');
});
