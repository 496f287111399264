/** XML 1.0 cannot hold these even as references: most control characters, lone surrogates, U+FFFE and U+FFFF. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** Omits the attributes whose value is `null`. */
export function formatAttributes(attributes: Record<string, string | number | boolean | null>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`)
    .join(' ');
}

/** Returns an empty string when `text` is `null`. */
export function formatTextElement(tagName: string, text: string | null): string {
  return text === null ? '' : `<${tagName}>${escapeXml(text)}</${tagName}>`;
}
