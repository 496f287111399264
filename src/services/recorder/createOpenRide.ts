import { insertOpenRide } from '@/database/rides/openRideRepository';
import type { RideChoices, StoredOpenRide } from '@/domain/ride/live/OpenRide';
import { createTimeOnlyInputs } from '@/domain/ride/rideInputs';

import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

/** Stores a ride that starts now. */
export async function createOpenRide(
  { database, clock, idGenerator }: ServiceContext,
  settings: SettingsService,
  { horseId, instructorId, disciplineId, lessonId, isIndoor }: RideChoices,
): Promise<StoredOpenRide> {
  const range = { startTimestampMs: Math.round(clock.getTimeMs()), endTimestampMs: Infinity };
  const thresholds = await settings.getRideThresholds(horseId);
  return insertOpenRide(
    database,
    {
      id: idGenerator.generateId(),
      source: 'recorded',
      utcOffsetMin: clock.getUtcOffsetMin(range.startTimestampMs),
      horseId,
      instructorId,
      disciplineId,
      lessonId,
      isIndoor,
    },
    { ...createTimeOnlyInputs(range), thresholds },
  );
}
