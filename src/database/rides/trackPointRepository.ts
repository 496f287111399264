import { sql } from 'kysely';

import { GAITS, type Gait } from '@/domain/gait/gait';
import { ACCURACY_SCALE, COORDINATE_SCALE, SPEED_SCALE, type TrackPoint } from '@/domain/track/trackPoint';

import type { Database } from '../createDatabase';

// Points cross the native boundary as one JSON text, which is several times faster than one value at a time.
type PointTuple = [
  timestampMs: number,
  latitudeE7: number,
  longitudeE7: number,
  accuracyDm: number | null,
  speedCmps: number | null,
];

interface PointToInsert {
  point: TrackPoint;
  gait?: Gait;
  isManual?: boolean;
}

/** Keeps the stored point when one has the same timestamp. */
export async function insertTrackPoints(
  database: Database,
  rideKey: number,
  points: readonly PointToInsert[],
): Promise<void> {
  if (points.length === 0) return;
  const tuples = points.map(({ point, gait, isManual }) => [
    point.timestampMs,
    Math.round(point.latitude * COORDINATE_SCALE),
    Math.round(point.longitude * COORDINATE_SCALE),
    point.accuracyM === null ? null : Math.round(point.accuracyM * ACCURACY_SCALE),
    point.speedMps === null ? null : Math.round(point.speedMps * SPEED_SCALE),
    gait ? GAITS.indexOf(gait) : null,
    isManual ? 1 : 0,
  ]);
  await sql`
    insert into trackPoints
      (rideKey, timestampMs, latitudeE7, longitudeE7, accuracyDm, speedCmps, gaitCode, isManual)
    select ${rideKey}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
    from json_each(${JSON.stringify(tuples)}) where true
    on conflict do nothing
  `.execute(database);
}

export async function selectTrackPoints(database: Database, rideKey: number): Promise<TrackPoint[]> {
  const { tuplesJson } = await database
    .selectFrom('trackPoints')
    .select(
      sql<string>`json_group_array(
        json_array(timestampMs, latitudeE7, longitudeE7, accuracyDm, speedCmps) order by timestampMs
      )`.as('tuplesJson'),
    )
    .where('rideKey', '=', rideKey)
    .executeTakeFirstOrThrow();
  const tuples: PointTuple[] = JSON.parse(tuplesJson);
  // Indexing, since array destructuring runs the iterator protocol, which is slow without a JIT.
  return tuples.map((tuple) => ({
    timestampMs: tuple[0],
    latitude: tuple[1] / COORDINATE_SCALE,
    longitude: tuple[2] / COORDINATE_SCALE,
    accuracyM: tuple[3] === null ? null : tuple[3] / ACCURACY_SCALE,
    speedMps: tuple[4] === null ? null : tuple[4] / SPEED_SCALE,
  }));
}

/** Labels each point from the stored segments and button presses. A trimmed point gets no gait. */
export async function updateTrackPointGaits(database: Database, rideKey: number): Promise<void> {
  const gaitCases = GAITS.map((gait, gaitCode) => sql`when ${sql.lit(gait)} then ${sql.lit(gaitCode)}`);
  await sql`
    update trackPoints as point set
      gaitCode = (
        select iif(point.timestampMs <= endTimestampMs, case gait ${sql.join(gaitCases, sql` `)} end, null)
        from gaitSegments
        where rideKey = point.rideKey and startTimestampMs <= point.timestampMs
        order by startTimestampMs desc limit 1
      ),
      isManual = coalesce((
        select button != 'auto' from gaitButtonPresses
        where rideKey = point.rideKey and timestampMs <= point.timestampMs
        order by timestampMs desc limit 1
      ), 0)
    where rideKey = ${rideKey}
  `.execute(database);
}
