import type { SegmentGait } from '@/domain/gait/gait';

const LIGHT_COLORS = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  /** The recessed ground of a segmented control, a switch or an empty bar. */
  track: '#E4DED3',
  /** The selected segment on `track`. */
  thumb: '#FFFFFF',
  switchThumb: '#FFFFFF',
  textPrimary: '#1C1A17',
  textSecondary: '#5F5A52',
  border: '#E4DED3',
  /** The outline of an unfilled shape, with a contrast ratio of 3 against `surface`. */
  borderStrong: '#948D81',
  accent: '#1F4D3A',
  onAccent: '#FFFFFF',
  accentTint: '#E3EDE5',
  mapBackground: '#E9EBDD',
  mapGrid: '#CFD3BE',
  /** Background objects in illustrations. */
  scenery: '#FFFFFF',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorTint: '#FAE6E2',
  warning: '#7A4A00',
  warningTint: '#FAECCD',
  scrim: 'rgba(20, 19, 15, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#14130F',
  surface: '#1E1C19',
  track: '#2B2924',
  thumb: '#4A463E',
  switchThumb: '#B0AA9F',
  textPrimary: '#F3EFE7',
  textSecondary: '#B0AA9F',
  border: '#35322C',
  borderStrong: '#736E64',
  accent: '#8FD1AE',
  onAccent: '#14130F',
  accentTint: '#1F2E26',
  mapBackground: '#22261F',
  mapGrid: '#394033',
  scenery: '#4B5343',
  error: '#FFB4AB',
  onError: '#14130F',
  errorTint: '#3A1F1C',
  warning: '#F5C871',
  warningTint: '#352A14',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  gaitColors: Record<SegmentGait, string>;
  /** The text color on a fill of the same key in `gaitColors`. */
  onGaitColors: Record<SegmentGait, string>;
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  gaitColors: { halt: '#8A8780', walk: '#0B6FB8', trot: '#C77800', canter: '#9C1247', unknown: '#A39D91' },
  onGaitColors: { halt: '#14130F', walk: '#FFFFFF', trot: '#14130F', canter: '#FFFFFF', unknown: '#14130F' },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  gaitColors: { halt: '#C9C6BF', walk: '#4AA8F0', trot: '#FFB830', canter: '#F0507A', unknown: '#8A857B' },
  onGaitColors: { halt: '#14130F', walk: '#14130F', trot: '#14130F', canter: '#14130F', unknown: '#14130F' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 28, pill: 999 } as const;

/** Minimum heights in points. `saddle` is for controls that are pressed while mounted. */
export const TOUCH_TARGET = { compact: 44, regular: 48, saddle: 72 } as const;

export const MOTION_DURATION_MS = 220;

export const FLOATING_SHADOW = '0 6px 18px rgba(20, 19, 15, 0.28)';
