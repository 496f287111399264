import type { Database } from '@/database/createDatabase';
import {
  selectBreakdown,
  selectDatedTotals,
  selectHorseTotals,
  selectPersonalBest,
  selectRangeTotals,
  selectRideDateBounds,
} from '@/database/statsRepository';
import { getComparisonRange, getLatestDate, getPeriod, type PeriodRequest } from '@/domain/stats/period';
import {
  BEST_MEASURES,
  buildBars,
  sumTotals,
  type DatedTotals,
  type PersonalBest,
  type Stats,
  type StatsTotals,
} from '@/domain/stats/stats';
import { splitRange, type DateRange } from '@/domain/time/dateRange';

import type { ServiceContext } from './ServiceContext';

async function loadBests(database: Database, range: DateRange | null): Promise<PersonalBest[]> {
  const bests = await Promise.all(
    BEST_MEASURES.map((measure) => selectPersonalBest(database, range, measure)),
  );
  return bests.filter((best) => best !== null);
}

async function loadStats(database: Database, request: PeriodRequest): Promise<Stats> {
  const rideDateBounds = await selectRideDateBounds(database);
  const period = getPeriod(request, rideDateBounds);
  const comparisonRange = getComparisonRange(period, getLatestDate(request.today, rideDateBounds));
  const isComparable =
    comparisonRange && rideDateBounds && rideDateBounds.firstDate < comparisonRange.endDate;
  const datedTotals = await selectDatedTotals(database, period, period.barUnit);
  const allTimeBests = await loadBests(database, null);
  return {
    period,
    rideDateBounds,
    totals: sumTotals(datedTotals),
    previousTotals: isComparable ? await selectRangeTotals(database, comparisonRange) : null,
    bars: buildBars(splitRange(period, period.barUnit, request.firstWeekday), datedTotals),
    breakdowns: {
      horse: await selectBreakdown(database, period, 'horse'),
      instructor: await selectBreakdown(database, period, 'instructor'),
      discipline: await selectBreakdown(database, period, 'discipline'),
    },
    bests: period.kind === 'all' ? allTimeBests : await loadBests(database, period),
    allTimeBests,
  };
}

/** Sums the totals stored on finished rides. A ride counts on the date where it was ridden. */
export class StatsService {
  constructor(private readonly context: ServiceContext) {}

  /** Reads in one transaction, so that the bars and breakdowns agree with the totals. */
  getStats(request: PeriodRequest): Promise<Stats> {
    return this.context.database.transaction().execute((transaction) => loadStats(transaction, request));
  }

  /** The days in `range` that have rides. */
  getRidingDays(range: DateRange): Promise<DatedTotals[]> {
    return selectDatedTotals(this.context.database, range, 'day');
  }

  getHorseTotals(horseId: string): Promise<StatsTotals> {
    return selectHorseTotals(this.context.database, horseId);
  }
}
