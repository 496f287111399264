export type CsvCell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
/** Excel in Switzerland and Liechtenstein separates cells by semicolons, even with a decimal point. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function formatCell(cell: CsvCell, hasDecimalComma: boolean): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return hasDecimalComma ? String(cell).replace('.', ',') : String(cell);
  // Quotes do not stop a spreadsheet from evaluating a formula. A leading apostrophe does.
  const text = FORMULA_START_PATTERN.test(cell) ? `'${cell}` : cell;
  return `"${text.replaceAll('"', '""')}"`;
}

/** RFC 4180, except that a region with a decimal comma gets semicolons between cells, as its Excel expects. */
export function formatCsv(rows: readonly (readonly CsvCell[])[], languageTag: string): string {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');
  const delimiter = hasDecimalComma || SEMICOLON_REGION_PATTERN.test(languageTag) ? ';' : ',';
  const lines = rows.map(
    (row) => `${row.map((cell) => formatCell(cell, hasDecimalComma)).join(delimiter)}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
