import { type GaitTotals, SEGMENT_GAITS, type SegmentGait } from '@/domain/gait/gait';

import { calculatePercentages } from '../format/percentages';

const GAIT_LABELS: Record<SegmentGait, string> = {
  halt: 'Halt',
  walk: 'Walk',
  trot: 'Trot',
  canter: 'Canter',
  unknown: 'No GPS',
};

/** `isGpsExpected` is false for an indoor ride, a ride added by hand and totals over many rides. */
export function getGaitLabel(gait: SegmentGait, isGpsExpected = true): string {
  return gait === 'unknown' && !isGpsExpected ? 'Gait not recorded' : GAIT_LABELS[gait];
}

export interface GaitShare {
  gait: SegmentGait;
  value: number;
  percent: number;
}

/** Returns the gaits with a positive total, in legend order, with percentages that total 100. */
export function getGaitShares(totals: GaitTotals): GaitShare[] {
  const gaits = SEGMENT_GAITS.filter((gait) => totals[gait] > 0);
  const percentages = calculatePercentages(gaits.map((gait) => totals[gait]));
  return gaits.map((gait, index) => ({ gait, value: totals[gait], percent: percentages[index] ?? 0 }));
}

/** "Walk 55%, Trot 45%", for screen readers. */
export function describeGaitShares(totals: GaitTotals, isGpsExpected = true): string {
  return getGaitShares(totals)
    .map(({ gait, percent }) => `${getGaitLabel(gait, isGpsExpected)} ${percent}%`)
    .join(', ');
}
