import { findCoatColors } from './coatColors';

test.each([
  ['Bay', '#74391F'],
  ['  DARK-bay ', '#4A2C1E'],
  ['dapple gray', '#5F6670'],
  ['Chestnut with white socks', '#9A5B2B'],
])('finds the fill for %j', (coatColor, expected) => {
  expect(findCoatColors(coatColor)?.fill).toBe(expected);
});

test('returns null when a coat name is only part of a word', () => {
  expect(findCoatColors('Dundee')).toBeNull();
});
