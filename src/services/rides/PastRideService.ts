import { selectLesson } from '@/database/lessons/lessonRepository';
import { upsertPastRide } from '@/database/rides/pastRideRepository';
import { selectLastRideChoices } from '@/database/rides/rideRepository';
import type { PastRide, PastRideDefaults } from '@/domain/ride/pastRide';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import { MS_PER_MINUTE } from '@/domain/time/duration';

import type { ServiceContext } from '../ServiceContext';

const DEFAULT_DURATION_MIN = 60;
const START_TIME_STEP_MS = 15 * MS_PER_MINUTE;

/** Adds and changes the rides that the rider types in. */
export class PastRideService {
  constructor(private readonly context: ServiceContext) {}

  /** The lesson's values. Without a lesson, an hour that has just ended, on the horse of the last ride. */
  async getDefaults(lessonId: string | null): Promise<PastRideDefaults> {
    const { clock, database } = this.context;
    const lesson = lessonId === null ? null : await selectLesson(database, lessonId);
    if (lesson) return lesson;

    const latestStartMs = clock.getTimeMs() - DEFAULT_DURATION_MIN * MS_PER_MINUTE;
    return {
      ...EMPTY_STABLE_SELECTION,
      horseId: (await selectLastRideChoices(database))?.horseId ?? null,
      startTimestampMs: latestStartMs - (latestStartMs % START_TIME_STEP_MS),
      durationMin: DEFAULT_DURATION_MIN,
    };
  }

  /** Creates the ride with `rideId`, or updates it. */
  async savePastRide(rideId: string, pastRide: PastRide): Promise<void> {
    await upsertPastRide(this.context.database, rideId, pastRide);
    this.context.changeNotifier.publishChange('rides', 'tracks', 'lessons');
  }
}
