import { foldText } from './foldText';

test.each([
  ['letter case', 'BISCUIT', 'biscuit'],
  ['surrounding and repeated spaces', '  Black   Beauty ', 'black beauty'],
  ['a decomposed accent', 'E\u0301clair', 'éclair'],
  ['sharp s', 'Strauß', 'strauss'],
  ['final sigma', 'Πήγασος', 'πήγασοσ'],
  ['full-width letters', 'Ｏｔｔｏ', 'otto'],
  ['a curly apostrophe', 'King’s Ransom', "king's ransom"],
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
