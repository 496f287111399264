import { randomUUID } from 'node:crypto';

import { insertFinishedRide, type RideDetails } from '@/database/rides/insertRide';
import { insertWeather } from '@/database/rides/weatherRepository';
import { DEFAULT_GAIT_THRESHOLDS } from '@/domain/gait/gait';
import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { Ride } from '@/domain/ride/ride';
import { createTimeOnlyInputs, type RideInputs } from '@/domain/ride/rideInputs';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import { getLocalDate } from '@/domain/time/localDate';
import type { LocationFix } from '@/domain/track/track';
import { createTrackPoints } from '@/domain/track/trackPoint';
import type { Weather } from '@/domain/weather/weather';
import type { Services } from '@/services/createServices';

import { TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { buildTrack, THREE_GAIT_LEGS, type TrackLeg } from './buildFix';

const LONDON_SUMMER_OFFSET_MIN = 60;

/** The ranges default to the time from the first fix to the last. */
export function buildRideInputs(
  fixes: readonly LocationFix[],
  overrides: Partial<RideInputs> = {},
): RideInputs {
  const recordingRange = overrides.recordingRange ?? {
    startTimestampMs: fixes[0].timestampMs,
    endTimestampMs: fixes[fixes.length - 1].timestampMs,
  };
  return { ...createTimeOnlyInputs(recordingRange), points: createTrackPoints(fixes), ...overrides };
}

/** A ride that is not stored: a minute each of walk, trot and canter. */
export function buildRide(overrides: Partial<Ride> = {}): Ride {
  const inputs = buildRideInputs(
    buildTrack(THREE_GAIT_LEGS, { startTimestampMs: overrides.startTimestampMs }),
  );
  return {
    ...inputs.trimRange,
    ...EMPTY_STABLE_SELECTION,
    id: 'ride-1',
    source: 'recorded',
    isIndoor: false,
    hasTrack: true,
    isTrimDismissed: false,
    utcOffsetMin: LONDON_SUMMER_OFFSET_MIN,
    localDate: getLocalDate(inputs.trimRange.startTimestampMs, LONDON_SUMMER_OFFSET_MIN),
    lessonId: null,
    thresholds: DEFAULT_GAIT_THRESHOLDS,
    totals: analyzeRide(inputs).totals,
    averageHeartRateBpm: null,
    maxHeartRateBpm: null,
    energyKcal: null,
    rating: null,
    notes: null,
    nextRideGoal: null,
    ...overrides,
  };
}

interface TestRideOptions extends Partial<RideDetails> {
  startTimestampMs?: number;
  /** An indoor ride takes only their duration. */
  legs?: readonly TrackLeg[];
  inputs?: Partial<RideInputs>;
  weather?: Weather;
}

/** Stores a finished ride, by default a minute each of walk, trot and canter, and returns its id. */
export async function insertTestRide(
  { context }: Pick<Services, 'context'>,
  {
    startTimestampMs = TEST_START_TIMESTAMP_MS,
    legs = THREE_GAIT_LEGS,
    inputs,
    weather,
    ...details
  }: TestRideOptions = {},
): Promise<string> {
  const id = details.id ?? randomUUID();
  const durationSec = legs.reduce((sum, leg) => sum + leg.durationSec, 0);
  const recordingRange = { startTimestampMs, endTimestampMs: startTimestampMs + durationSec * 1000 };
  const fixes = details.isIndoor ? [] : buildTrack(legs, { startTimestampMs });
  await insertFinishedRide(
    context.database,
    { source: 'recorded', utcOffsetMin: LONDON_SUMMER_OFFSET_MIN, ...details, id },
    buildRideInputs(fixes, { recordingRange, ...inputs }),
  );
  if (weather) await insertWeather(context.database, id, weather);
  context.changeNotifier.publishChange('rides', 'tracks');
  return id;
}
