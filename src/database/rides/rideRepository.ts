import type { Lesson } from '@/domain/lesson/lesson';
import type { Ride, RideDiary } from '@/domain/ride/ride';
import { foldSearchText } from '@/domain/ride/rideSearch';
import type { StableSelection } from '@/domain/stable/stable';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { readRide } from './rideRow';

export type RideDetailChanges = Partial<StableSelection & RideDiary>;

export function createSearchText({ notes, nextRideGoal }: Partial<RideDiary>): string {
  return foldSearchText(`${notes ?? ''} ${nextRideGoal ?? ''}`);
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

/** The choices of the latest ride that the app recorded, less the items deleted or archived since. */
export async function selectLastRideChoices(database: Database): Promise<StableSelection | null> {
  const row = await database
    .selectFrom('rides')
    .leftJoin('horses', (join) => join.onRef('horses.id', '=', 'horseId').on('isArchived', '=', 0))
    .leftJoin('instructors', 'instructors.id', 'instructorId')
    .leftJoin('disciplines', 'disciplines.id', 'disciplineId')
    .select(['horses.id as horseId', 'instructors.id as instructorId', 'disciplines.id as disciplineId'])
    .where('state', '=', 'finished')
    .where('source', '=', 'recorded')
    .orderBy('startTimestampMs', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}

/**
 * Whether the latest recorded ride of the same kind was indoor. For a `lesson`, that is one of its series, or else
 * of any lesson. For `null`, it is one without a lesson.
 */
export async function selectWasLastRideIndoor(
  database: Database,
  lesson: Pick<Lesson, 'seriesId'> | null,
): Promise<boolean> {
  const seriesId = lesson?.seriesId ?? null;
  const row = await database
    .selectFrom('rides')
    .leftJoin('lessons', 'lessons.id', 'rides.lessonId')
    .select('isIndoor')
    .where('rides.lessonId', lesson ? 'is not' : 'is', null)
    .where('state', '=', 'finished')
    .where('source', '=', 'recorded')
    .$if(seriesId !== null, (query) => query.orderBy((eb) => eb('seriesId', 'is', seriesId), 'desc'))
    .orderBy('rides.startTimestampMs', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.isIndoor === 1;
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
