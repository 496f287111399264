import type { RideWithWeather } from '@/domain/csv/rideTable';

import type { Database } from '../createDatabase';
import { readRide } from './rideRow';

/** Every finished ride, oldest first. */
export async function selectRidesWithWeather(database: Database): Promise<RideWithWeather[]> {
  const rideRows = await database
    .selectFrom('rides')
    .selectAll()
    .where('state', '=', 'finished')
    .orderBy('startTimestampMs')
    .execute();
  const weatherRows = await database.selectFrom('weatherSnapshots').selectAll().execute();
  const weatherByRideKey = new Map(weatherRows.map(({ rideKey, ...weather }) => [rideKey, weather]));
  return rideRows.map((row) => ({ ...readRide(row), weather: weatherByRideKey.get(row.rideKey) ?? null }));
}
