import type { Weather } from '@/domain/weather/weather';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { selectRideKey } from './rideRepository';

export async function selectWeather(database: Database, rideId: string): Promise<Weather | null> {
  const row = await database
    .selectFrom('weatherSnapshots')
    .innerJoin('rides', 'rides.rideKey', 'weatherSnapshots.rideKey')
    .select([
      'timestampMs',
      'temperatureC',
      'humidityPercent',
      'windSpeedMps',
      'condition',
      'description',
      'origin',
    ])
    .where('id', '=', rideId)
    .executeTakeFirst();
  return row ?? null;
}

/** Does nothing when the ride was deleted or already has weather. */
export function insertWeather(database: Database, rideId: string, weather: Weather): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const rideKey = await selectRideKey(transaction, rideId);
    if (rideKey === null) return;
    await transaction
      .insertInto('weatherSnapshots')
      .values({ ...weather, timestampMs: Math.round(weather.timestampMs), rideKey })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Does nothing when the ride was deleted. */
export function replaceWeather(database: Database, rideId: string, weather: Weather): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const rideKey = await selectRideKey(transaction, rideId);
    await transaction.deleteFrom('weatherSnapshots').where('rideKey', '=', rideKey).execute();
    await insertWeather(transaction, rideId, weather);
  });
}
