import type { ColorName } from '../theme/tokens';

export type Tone = 'info' | 'warning' | 'error' | 'neutral';

export const COLORS_BY_TONE: Record<Tone, { content: ColorName; fill: ColorName }> = {
  info: { content: 'accent', fill: 'accentTint' },
  warning: { content: 'warning', fill: 'warningTint' },
  error: { content: 'error', fill: 'errorTint' },
  neutral: { content: 'textSecondary', fill: 'track' },
};
