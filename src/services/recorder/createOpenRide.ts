import { insertOpenRide, selectHorseThresholds } from '@/database/openRideRepository';
import type { RideChoices, StoredOpenRide } from '@/domain/ride/OpenRide';
import { RECORDED_MAX_GAP_MS } from '@/domain/ride/rideInputs';

import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

/** Stores a ride that starts now, with the horse's own thresholds or else those from Settings. */
export async function createOpenRide(
  { database, clock, idGenerator }: ServiceContext,
  settings: SettingsService,
  { horseId, instructorId, disciplineId, lessonId, isIndoor }: RideChoices,
): Promise<StoredOpenRide> {
  const range = { startTimestampMs: Math.round(clock.getTimeMs()), endTimestampMs: Infinity };
  const horseThresholds = horseId === null ? null : await selectHorseThresholds(database, horseId);
  const thresholds = horseThresholds ?? (await settings.getSettings()).thresholds;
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
    {
      recordingRange: range,
      trimRange: range,
      points: [],
      pauses: [],
      buttonPresses: [],
      relabels: [],
      thresholds,
      maxGapMs: RECORDED_MAX_GAP_MS,
    },
  );
}
