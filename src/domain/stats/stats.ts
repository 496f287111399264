import { createGaitTotals, SEGMENT_GAITS, type GaitTotals } from '../gait/gait';
import type { StableItemKind } from '../stable/stable';
import { containsDate, type DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';
import type { Period, RideDateBounds } from './period';

/** The quantity that the chart and the breakdowns show. */
export type StatsMeasure = 'rideDurationSec' | 'distanceM';

export interface RideSums {
  rideCount: number;
  rideDurationSec: number;
  distanceM: number;
}

export interface StatsTotals extends RideSums {
  durationSecByGait: GaitTotals;
  distanceMByGait: GaitTotals;
}

/** The totals of one day, month or year. `date` is the date of its first ride. */
export interface DatedTotals extends StatsTotals {
  date: LocalDate;
}

export type StatsBar = DateRange & StatsTotals;

/** As an `itemKey`, stands for the rides on which no item was chosen. */
export const NO_ITEM_KEY = 'none';

export interface BreakdownRow extends RideSums {
  /** An item's id, `NO_ITEM_KEY` or `ANY_DELETED_ITEM`. */
  itemKey: string;
}

export const BEST_MEASURES = ['rideDurationSec', 'distanceM', 'longestCanterSec'] as const;
export type BestMeasure = (typeof BEST_MEASURES)[number];

export interface PersonalBest {
  measure: BestMeasure;
  value: number;
  rideId: string;
  horseId: string | null;
  localDate: LocalDate;
}

export interface Stats {
  period: Period;
  /** Over all periods. `null` when no ride is stored. */
  rideDateBounds: RideDateBounds | null;
  totals: StatsTotals;
  /** The same stretch of the previous period. `null` for `all`, and when the first ride came after it. */
  previousTotals: RideSums | null;
  bars: StatsBar[];
  breakdowns: Record<StableItemKind, BreakdownRow[]>;
  /** Within the period. A measure that is 0 on every ride is omitted. */
  bests: PersonalBest[];
  allTimeBests: PersonalBest[];
}

export function sumTotals(parts: readonly StatsTotals[]): StatsTotals {
  const sum: StatsTotals = {
    rideCount: 0,
    rideDurationSec: 0,
    distanceM: 0,
    durationSecByGait: createGaitTotals(),
    distanceMByGait: createGaitTotals(),
  };
  for (const part of parts) {
    sum.rideCount += part.rideCount;
    sum.rideDurationSec += part.rideDurationSec;
    sum.distanceM += part.distanceM;
    for (const gait of SEGMENT_GAITS) {
      sum.durationSecByGait[gait] += part.durationSecByGait[gait];
      sum.distanceMByGait[gait] += part.distanceMByGait[gait];
    }
  }
  return sum;
}

/** Returns one bar for each of `ranges`, also for those without rides. */
export function buildBars(ranges: readonly DateRange[], datedTotals: readonly DatedTotals[]): StatsBar[] {
  return ranges.map((range) => ({
    ...range,
    ...sumTotals(datedTotals.filter(({ date }) => containsDate(range, date))),
  }));
}

export function getGaitTotals(totals: StatsTotals, measure: StatsMeasure): GaitTotals {
  return measure === 'distanceM' ? totals.distanceMByGait : totals.durationSecByGait;
}
