import { parse, type TNode } from 'txml/txml';

import { GpxError } from './GpxError';

export type XmlElement = TNode;

const GPX_START_TAG = /<(?:[\w.-]{1,64}:)?gpx[\s/>]/i;
const GPX_END_TAG = /<\/(?:[\w.-]{1,64}:)?gpx\s*>/i;
const UTF16_GPX_NAME = 'g\0p\0x\0';

/**
 * txml accepts unclosed elements, and restarts forever on an unclosed `script` or `style`. This suffix ends its
 * search for those two, and is the last top-level node only when every element before it was closed.
 */
const END_MARKER = '<script></script><style></style>';

function toLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

/** In lower case, without the namespace prefix. */
export function getLocalName({ tagName }: XmlElement): string {
  return toLocalName(tagName);
}

/** Matches `localName` in any letter case and with any namespace prefix. */
export function findAttribute({ attributes }: XmlElement, localName: string): string | null | undefined {
  return (
    attributes[localName] ?? Object.entries(attributes).find(([name]) => toLocalName(name) === localName)?.[1]
  );
}

export function findChildren(parent: XmlElement, localName: string): XmlElement[] {
  return parent.children.filter(
    (child): child is XmlElement => typeof child !== 'string' && getLocalName(child) === localName,
  );
}

/** Joins the text and CDATA directly inside `element`. */
export function getText({ children }: XmlElement): string {
  let text = '';
  for (const child of children) if (typeof child === 'string') text += child;
  return text.trim();
}

/** `null` when the child is absent or blank. */
export function findChildText(parent: XmlElement, localName: string): string | null {
  const [child] = findChildren(parent, localName);
  return (child && getText(child).replaceAll('\r\n', '\n')) || null;
}

function parseNodes(text: string): (XmlElement | string)[] {
  try {
    return parse(text + END_MARKER, {
      // By default txml treats HTML's `link` and `hr` as empty, and GPX has content in both.
      selfClosingTags: [],
      // Otherwise text loses its spaces beside a comment or a CDATA section.
      keepWhitespace: true,
      decodeEntities: text.includes('&'),
    });
  } catch (error) {
    // Either a mismatched end tag, or a stack overflow from deep nesting.
    throw new GpxError(getSyntaxProblem(text), { cause: error });
  }
}

function getSyntaxProblem(text: string): 'malformed' | 'truncated' {
  return GPX_END_TAG.test(text) ? 'malformed' : 'truncated';
}

/** Returns the `gpx` element, or throws a `GpxError`. A DOCTYPE is skipped and its entities are not expanded. */
export function parseGpxRoot(text: string): XmlElement {
  if (text.trim() === '') throw new GpxError('empty');
  if (!GPX_START_TAG.test(text)) throw new GpxError(text.includes(UTF16_GPX_NAME) ? 'utf16' : 'notGpx');

  const elements = parseNodes(text).filter((node) => typeof node !== 'string');
  const roots = elements.filter((element) => getLocalName(element) === 'gpx');
  const [root] = roots;
  if (!root) throw new GpxError('notGpx');
  if (elements.at(-1)?.tagName !== 'style') throw new GpxError(getSyntaxProblem(text));
  // Concatenated files have several roots.
  return { ...root, children: roots.flatMap(({ children }) => children) };
}
