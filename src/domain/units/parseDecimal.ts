const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number with a decimal point or a decimal comma. Returns `null` for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  return Number.isFinite(value) ? value : null;
}
