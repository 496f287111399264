import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';

import { SEGMENT_GAITS } from '@/domain/gait/gait';
import { ANY_DELETED_ITEM } from '@/domain/ride/rideList';
import type { StableItemKind } from '@/domain/stable/stable';
import type { RideDateBounds } from '@/domain/stats/period';
import {
  NO_ITEM_KEY,
  type BestMeasure,
  type BreakdownRow,
  type DatedTotals,
  type PersonalBest,
  type StatsTotals,
} from '@/domain/stats/stats';
import type { CalendarUnit, DateRange } from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';

import type { Database } from './createDatabase';
import { readGaitTotals } from './rides/rideRow';
import type { GaitTotalColumn, Schema } from './schema';

type RidesQuery = SelectQueryBuilder<Schema, 'rides', object>;
type SummedColumn = GaitTotalColumn | 'rideDurationSec' | 'distanceM';

/** The length of the `localDate` prefix to group by. A week is summed from its days. */
const DATE_PREFIX_LENGTH_BY_UNIT: Record<CalendarUnit, number> = { day: 10, week: 10, month: 7, year: 4 };

/** Unlike `sum`, SQLite's `total` is 0 over no rows. */
function sumColumn<Column extends SummedColumn>(column: Column): AliasedRawBuilder<number, Column> {
  return sql<number>`total(${sql.ref(column)})`.as(column);
}

const RIDE_SUMS = [
  sql<number>`count(*)`.as('rideCount'),
  sumColumn('rideDurationSec'),
  sumColumn('distanceM'),
];
const GAIT_SUMS = SEGMENT_GAITS.flatMap((gait) => [
  sumColumn(`${gait}DurationSec`),
  sumColumn(`${gait}DistanceM`),
]);

function readTotals(row: Record<SummedColumn | 'rideCount', number>): StatsTotals {
  return {
    rideCount: row.rideCount,
    rideDurationSec: row.rideDurationSec,
    distanceM: row.distanceM,
    durationSecByGait: readGaitTotals(row, 'DurationSec'),
    distanceMByGait: readGaitTotals(row, 'DistanceM'),
  };
}

function queryFinishedRides(database: Database): RidesQuery {
  return database.selectFrom('rides').where('state', '=', 'finished');
}

function queryRidesInRange(database: Database, { startDate, endDate }: DateRange): RidesQuery {
  return queryFinishedRides(database).where('localDate', '>=', startDate).where('localDate', '<', endDate);
}

export async function selectRideDateBounds(database: Database): Promise<RideDateBounds | null> {
  // Two index lookups. min() and max() in one statement would scan the table.
  const query = queryFinishedRides(database).select('localDate').limit(1);
  const first = await query.orderBy('localDate', 'asc').executeTakeFirst();
  const latest = await query.orderBy('localDate', 'desc').executeTakeFirst();
  return first && latest ? { firstDate: first.localDate, latestDate: latest.localDate } : null;
}

export async function selectRangeTotals(database: Database, range: DateRange): Promise<StatsTotals> {
  const query = queryRidesInRange(database, range).select(RIDE_SUMS).select(GAIT_SUMS);
  return readTotals(await query.executeTakeFirstOrThrow());
}

export async function selectHorseTotals(database: Database, horseId: string): Promise<StatsTotals> {
  const query = queryFinishedRides(database)
    .where('horseId', '=', horseId)
    .select(RIDE_SUMS)
    .select(GAIT_SUMS);
  return readTotals(await query.executeTakeFirstOrThrow());
}

/** One entry for each day, month or year of `range` that has rides. The unit `week` returns days. */
export async function selectDatedTotals(
  database: Database,
  range: DateRange,
  unit: CalendarUnit,
): Promise<DatedTotals[]> {
  const rows = await queryRidesInRange(database, range)
    .select(sql<LocalDate>`min(localDate)`.as('date'))
    .select(RIDE_SUMS)
    .select(GAIT_SUMS)
    .groupBy(sql`substr(localDate, 1, ${DATE_PREFIX_LENGTH_BY_UNIT[unit]})`)
    .execute();
  return rows.map((row) => ({ date: row.date, ...readTotals(row) }));
}

export function selectBreakdown(
  database: Database,
  range: DateRange,
  kind: StableItemKind,
): Promise<BreakdownRow[]> {
  const itemId = sql.ref(`${kind}Id`);
  const itemKey = sql<string>`case
    when ${itemId} is null then ${NO_ITEM_KEY}
    when ${itemId} in (select id from ${sql.table(`${kind}s`)}) then ${itemId}
    else ${ANY_DELETED_ITEM} end`;
  return queryRidesInRange(database, range)
    .select(itemKey.as('itemKey'))
    .select(RIDE_SUMS)
    .groupBy('itemKey')
    .execute();
}

/**
 * Of equal rides, the earliest holds the record. `null` when `measure` is 0 on every ride.
 * A `range` of `null` means all time, which is one lookup in the index of `measure`.
 */
export async function selectPersonalBest(
  database: Database,
  range: DateRange | null,
  measure: BestMeasure,
): Promise<PersonalBest | null> {
  const rides = range ? queryRidesInRange(database, range) : queryFinishedRides(database);
  const row = await rides
    .select(['id as rideId', 'horseId', 'localDate', sql.ref<number>(measure).as('value')])
    .where(measure, '>', 0)
    .orderBy(measure, 'desc')
    .orderBy('startTimestampMs', 'asc')
    .limit(1)
    .executeTakeFirst();
  return row ? { measure, ...row } : null;
}
