import { foldText, normalizeText } from '../text/foldText';
import type { RideDiary } from './ride';

export const MAX_SEARCH_LENGTH = 100;
const EXCERPT_LEADING_WORD_COUNT = 5;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Like `foldText`, and also without accents, so that "eclair" finds "Éclair". */
export function foldSearchText(text: string): string {
  return foldText(text).normalize('NFD').replace(COMBINING_ACCENTS, '').normalize('NFC');
}

/** A ride matches when its notes, its goal or one of its names contains each term. */
export function getSearchTerms(searchText: string): string[] {
  return foldSearchText(searchText)
    .split(' ')
    .filter((term) => term !== '');
}

/** The notes or the goal from a few words before the first match. `null` when neither contains a term. */
export function findNotesExcerpt({ notes, nextRideGoal }: RideDiary, searchText: string): string | null {
  const terms = getSearchTerms(searchText);
  if (terms.length === 0) return null;
  for (const text of [notes, nextRideGoal]) {
    const words = normalizeText(text ?? '').split(' ');
    const matchIndex = words.findIndex((word) => terms.some((term) => foldSearchText(word).includes(term)));
    if (matchIndex === -1) continue;
    const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
    return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`;
  }
  return null;
}
