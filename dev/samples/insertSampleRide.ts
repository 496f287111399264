import { ClimateWeatherSource } from '@/adapters/climate/ClimateWeatherSource';
import type { Database } from '@/database/createDatabase';
import { updateHeartRateTotals } from '@/database/rides/heartRateRepository';
import { insertFinishedRide, type RideDetails } from '@/database/rides/insertRide';
import { replaceRideRows } from '@/database/rides/replaceRideRows';
import { insertWeather } from '@/database/rides/weatherRepository';
import { createTimeOnlyInputs, type GaitButtonPress } from '@/domain/ride/rideInputs';
import { MS_PER_SECOND } from '@/domain/time/duration';
import { createTrackPoints } from '@/domain/track/trackPoint';

import { FakeClock } from '../fakes/FakeClock';
import type { GaitStep } from '../simulation/gaitPlan';
import { simulateHeartRate } from '../simulation/simulateHeartRate';
import { simulateRide } from '../simulation/simulateRide';
import type { SampleRide } from './planSampleRides';

/** Sparser than a real recording, so that a year loads in seconds. An arena's tight turns need more points. */
const SAMPLE_INTERVAL_SEC = { hack: 5, arena: 2 };
/** The rides on this horse have heart rate and calories. */
const WATCH_HORSE_NAME = 'Biscuit';

function createButtonPresses(gaitPlan: readonly GaitStep[], startTimestampMs: number): GaitButtonPress[] {
  const buttonPresses: GaitButtonPress[] = [];
  let timestampMs = startTimestampMs;
  for (const { gait, durationSec } of gaitPlan) {
    buttonPresses.push({ timestampMs, button: gait });
    timestampMs += durationSec * MS_PER_SECOND;
  }
  return buttonPresses;
}

/** An outdoor ride gets a simulated track and the typical weather; an indoor ride gets gait button presses. */
export async function insertSampleRide(
  database: Database,
  ride: SampleRide,
  ids: Pick<RideDetails, 'id' | 'horseId' | 'instructorId' | 'disciplineId'>,
): Promise<void> {
  const { kind, seed, startTimestampMs, durationSec, isIndoor, rating, notes, nextRideGoal } = ride;
  const sampleIntervalSec = SAMPLE_INTERVAL_SEC[kind];
  const { fixes, gaitPlan } = simulateRide({ kind, seed, startTimestampMs, durationSec, sampleIntervalSec });
  const points = isIndoor ? [] : createTrackPoints(fixes);
  const range = { startTimestampMs, endTimestampMs: startTimestampMs + durationSec * MS_PER_SECOND };
  const clock = new FakeClock(startTimestampMs);
  const utcOffsetMin = clock.getUtcOffsetMin(startTimestampMs);

  const workout = ride.horseName === WATCH_HORSE_NAME ? simulateHeartRate(gaitPlan, startTimestampMs) : null;

  const rideKey = await insertFinishedRide(
    database,
    {
      ...ids,
      source: 'recorded',
      utcOffsetMin,
      isIndoor,
      rating,
      notes,
      nextRideGoal,
      energyKcal: workout?.energyKcal,
    },
    {
      ...createTimeOnlyInputs(range),
      points,
      buttonPresses: isIndoor ? createButtonPresses(gaitPlan, startTimestampMs) : [],
    },
  );

  if (workout) {
    await replaceRideRows(database, 'heartRateSamples', rideKey, workout.samples);
    await updateHeartRateTotals(database, rideKey);
  }

  const [firstPoint] = points;
  if (!firstPoint) return;
  const weather = await new ClimateWeatherSource(clock).getCurrentWeather(
    firstPoint.latitude,
    firstPoint.longitude,
  );
  await insertWeather(database, ids.id, weather);
}
