import type { LocationFix } from './track';

const MAX_GOOD_ACCURACY_M = 15;

export function classifyFixQuality({ accuracyM }: LocationFix): 'good' | 'weak' {
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_GOOD_ACCURACY_M) ? 'good' : 'weak';
}
