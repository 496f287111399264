/** Trims `text`, collapses each run of white space to one space, and composes accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a key under which texts that differ only in letter case, spacing or Unicode form are equal. */
export function foldText(text: string): string {
  return (
    normalizeText(text.normalize('NFKC'))
      // The round trip through upper case folds ß to ss.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replaceAll('ς', 'σ')
      // The iOS keyboard types a curly apostrophe, the Android keyboard a straight one.
      .replaceAll('’', "'")
  );
}
