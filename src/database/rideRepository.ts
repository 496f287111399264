import { foldText } from '@/domain/text/foldText';
import type { Ride, RideDiary } from '@/domain/ride/ride';
import type { RideCursor, RideFilter, RidePage } from '@/domain/ride/rideList';
import type { StableSelection } from '@/domain/stable/stable';

import type { Database } from './createDatabase';
import { readRide } from './rideRow';
import { runInTransaction } from './runInTransaction';
import { decodeThumbnail } from './thumbnailCodec';

const SELECTION_COLUMNS = ['horseId', 'instructorId', 'disciplineId'] as const;

export type RideDetailChanges = Partial<StableSelection & RideDiary>;

export function createSearchText({ notes, nextRideGoal }: Partial<RideDiary>): string {
  return foldText(`${notes ?? ''} ${nextRideGoal ?? ''}`);
}

/** Finds open rides too. */
export async function selectRideKey(database: Database, rideId: string): Promise<number | null> {
  const row = await database
    .selectFrom('rides')
    .select('rideKey')
    .where('id', '=', rideId)
    .executeTakeFirst();
  return row?.rideKey ?? null;
}

export async function selectRide(database: Database, rideId: string): Promise<Ride | null> {
  const row = await database
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', rideId)
    .where('state', '=', 'finished')
    .executeTakeFirst();
  return row ? readRide(row) : null;
}

/** Finished rides, newest first. */
export async function selectRidePage(
  database: Database,
  filter: RideFilter,
  cursor: RideCursor | null,
  pageSize: number,
): Promise<RidePage> {
  let query = database
    .selectFrom('rides')
    .leftJoin('routeThumbnails', 'routeThumbnails.rideKey', 'rides.rideKey')
    .selectAll('rides')
    .select('linesJson')
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs', 'desc')
    .orderBy('rides.rideKey', 'desc')
    .limit(pageSize + 1);
  for (const column of SELECTION_COLUMNS) {
    const itemId = filter[column];
    if (itemId !== undefined) query = query.where(column, 'is', itemId);
  }
  if (filter.startDate) query = query.where('localDate', '>=', filter.startDate);
  if (filter.endDate) query = query.where('localDate', '<', filter.endDate);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startTimestampMs', 'rides.rideKey'), '<', tuple(cursor.startTimestampMs, cursor.rideKey)),
    );
  }

  const rows = await query.execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rides: rows
      .slice(0, pageSize)
      .map((row) => ({
        ...readRide(row),
        thumbnailLines: row.linesJson ? decodeThumbnail(row.linesJson) : [],
      })),
    nextCursor: lastRow ? { startTimestampMs: lastRow.startTimestampMs, rideKey: lastRow.rideKey } : null,
  };
}

/** The choices of the latest ride that the app recorded, less the items deleted or archived since. */
export async function selectLastRideChoices(
  database: Database,
): Promise<(StableSelection & { isIndoor: boolean }) | null> {
  const row = await database
    .selectFrom('rides')
    .leftJoin('horses', (join) => join.onRef('horses.id', '=', 'horseId').on('isArchived', '=', 0))
    .leftJoin('instructors', 'instructors.id', 'instructorId')
    .leftJoin('disciplines', 'disciplines.id', 'disciplineId')
    .select([
      'horses.id as horseId',
      'instructors.id as instructorId',
      'disciplines.id as disciplineId',
      'isIndoor',
    ])
    .where('state', '=', 'finished')
    .where('source', '=', 'recorded')
    .orderBy('startTimestampMs', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? { ...row, isIndoor: row.isIndoor === 1 } : null;
}

/** The goal of the latest finished ride with `horseId`, or of the latest without a horse for `null`. */
export async function selectNextRideGoal(database: Database, horseId: string | null): Promise<string | null> {
  const row = await database
    .selectFrom('rides')
    .select('nextRideGoal')
    .where('horseId', 'is', horseId)
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.nextRideGoal ?? null;
}

/** Rejects when no ride has `rideId`. */
export function updateRideDetails(
  database: Database,
  rideId: string,
  changes: RideDetailChanges,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const stored = await transaction
      .selectFrom('rides')
      .select(['notes', 'nextRideGoal'])
      .where('id', '=', rideId)
      .executeTakeFirstOrThrow(() => new Error(`No ride has id=${rideId}`));
    const { notes = stored.notes, nextRideGoal = stored.nextRideGoal } = changes;
    await transaction
      .updateTable('rides')
      .set({ ...changes, searchText: createSearchText({ notes, nextRideGoal }) })
      .where('id', '=', rideId)
      .execute();
  });
}

/** Cascades to everything that belongs to the ride. The recorder owns an open ride, so it is left alone. */
export async function deleteFinishedRide(database: Database, rideId: string): Promise<void> {
  await database.deleteFrom('rides').where('id', '=', rideId).where('state', '=', 'finished').execute();
}
