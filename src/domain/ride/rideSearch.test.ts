import { findNotesExcerpt, getSearchTerms } from './rideSearch';

test('folds case, accents and spacing in search terms', () => {
  expect(getSearchTerms('  ÉCLAIR   Straße ')).toEqual(['eclair', 'strasse']);
});

test('starts an excerpt five words before the match', () => {
  const diary = { rating: null, notes: 'one two three four five six\nseven eight', nextRideGoal: null };

  expect(findNotesExcerpt(diary, 'seven')).toBe('…two three four five six seven eight');
});

test('has no excerpt when only a name can have matched', () => {
  expect(findNotesExcerpt({ rating: null, notes: 'Calm', nextRideGoal: 'Look up' }, 'biscuit')).toBeNull();
});
