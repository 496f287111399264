import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.3;

/** True when a row's figures should go under its name, which would otherwise be cut to a few letters. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
