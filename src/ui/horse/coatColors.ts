export interface CoatColors {
  fill: string;
  /** The color of the initial on `fill`. */
  content: string;
}

function defineDarkCoat(fill: string): CoatColors {
  return { fill, content: '#FFFFFF' };
}

function defineLightCoat(fill: string): CoatColors {
  return { fill, content: '#1C1A17' };
}

/** The first match wins, so a compound name such as "dark bay" comes before its last word. */
const COATS: readonly { pattern: RegExp; colors: CoatColors }[] = [
  { pattern: /\b(dark bay|seal|liver|chocolate)\b/, colors: defineDarkCoat('#4A2C1E') },
  { pattern: /\b(blue roan|grull[ao]|mouse dun)\b/, colors: defineDarkCoat('#56616F') },
  { pattern: /\b(light gr[ae]y|flea ?bitten)\b|^white\b/, colors: defineLightCoat('#DEDBD4') },
  { pattern: /\broan\b/, colors: defineDarkCoat('#9A5F55') },
  { pattern: /\b(cremello|perlino|cream|champagne)\b/, colors: defineLightCoat('#EBDCBB') },
  { pattern: /\b(palomino|golden)\b/, colors: defineLightCoat('#DDB25F') },
  { pattern: /\b(dun|buckskin)\b/, colors: defineLightCoat('#C4A06A') },
  { pattern: /\b(chestnut|sorrel|ginger|red)\b/, colors: defineDarkCoat('#9A5B2B') },
  { pattern: /\bbay\b/, colors: defineDarkCoat('#74391F') },
  { pattern: /\b(gr[ae]y|dappled?|silver)\b/, colors: defineDarkCoat('#5F6670') },
  { pattern: /\b(black|piebald)\b/, colors: defineDarkCoat('#2A2725') },
  { pattern: /\bbrown\b/, colors: defineDarkCoat('#3D2A22') },
  { pattern: /\b(skewbald|pinto|paint|colou?red|tobiano|overo)\b/, colors: defineDarkCoat('#86573A') },
  { pattern: /\b(appaloosa|spotted|leopard)\b/, colors: defineLightCoat('#D3CABC') },
];

/** Returns the colors for a coat typed as free text, or `null` when it names no known coat. */
export function findCoatColors(coatColor: string): CoatColors | null {
  const words = coatColor
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return COATS.find(({ pattern }) => pattern.test(words))?.colors ?? null;
}
