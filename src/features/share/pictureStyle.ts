import { DARK_THEME, LIGHT_THEME } from '@/ui/theme/tokens';

/** The picture is laid out on this 4:5 canvas, and every length is then scaled to its width on screen. */
export const PICTURE_WIDTH = 360;
export const PICTURE_HEIGHT = 450;
export const PICTURE_MARGIN = 26;
export const CONTENT_WIDTH = PICTURE_WIDTH - 2 * PICTURE_MARGIN;

/** A picture leaves the phone, so it looks the same in light and dark mode. */
export const PICTURE_COLORS = {
  background: '#12301F',
  disc: LIGHT_THEME.colors.accent,
  text: LIGHT_THEME.colors.background,
  secondaryText: DARK_THEME.colors.accent,
  gaits: DARK_THEME.gaitColors,
};
