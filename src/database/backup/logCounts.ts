import { sql } from 'kysely';

import type { LogCounts } from '@/domain/backup/backup';

import type { Database } from '../createDatabase';

export function selectLogCounts(database: Database): Promise<LogCounts> {
  const rowCount = sql<number>`count(*)`.as('rowCount');
  return database
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('rides').select(rowCount).where('state', '=', 'finished').as('rideCount'),
      selectFrom('lessons').select(rowCount).as('lessonCount'),
      selectFrom('horses').select(rowCount).as('horseCount'),
      selectFrom('instructors').select(rowCount).as('instructorCount'),
      selectFrom('disciplines').select(rowCount).as('disciplineCount'),
    ])
    .$castTo<LogCounts>()
    .executeTakeFirstOrThrow();
}

export async function countRidesEndedAfter(database: Database, timestampMs: number): Promise<number> {
  const { rideCount } = await database
    .selectFrom('rides')
    .select(({ fn }) => fn.countAll<number>().as('rideCount'))
    .where('state', '=', 'finished')
    .where('endTimestampMs', '>', timestampMs)
    .executeTakeFirstOrThrow();
  return rideCount;
}
