import { selectRideInputs } from '@/database/rides/rideAnalysisRepository';
import { selectRideListTotals, selectRidePage } from '@/database/rides/rideListRepository';
import {
  deleteFinishedRide,
  selectLastRideChoices,
  selectNextRideGoal,
  selectRide,
  selectRideKey,
  selectWasLastRideIndoor,
  updateRideDetails,
  type RideDetailChanges,
} from '@/database/rides/rideRepository';
import { replaceWeather, selectWeather } from '@/database/rides/weatherRepository';
import type { Lesson } from '@/domain/lesson/lesson';
import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { Ride } from '@/domain/ride/ride';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import type { RideInputs } from '@/domain/ride/rideInputs';
import type { RideCursor, RideFilter, RideListTotals, RidePage } from '@/domain/ride/rideList';
import { buildRouteLines } from '@/domain/ride/routeLines';
import { EMPTY_STABLE_SELECTION, type StableSelection } from '@/domain/stable/stable';
import type { RouteLine } from '@/domain/track/track';
import type { Weather } from '@/domain/weather/weather';
import type { WeatherCorrection } from '@/domain/weather/weatherCorrectionSchema';

import type { ServiceContext } from '../ServiceContext';

const RIDE_PAGE_SIZE = 20;

export interface RideTrack {
  inputs: RideInputs;
  analysis: RideAnalysis;
  routeLines: readonly RouteLine[];
}

function trimOptionalText(text: string | null | undefined): string | null | undefined {
  return typeof text === 'string' ? text.trim() || null : text;
}

/** Reads and changes finished rides. The getters resolve to `null` for an unknown or open ride. */
export class RideService {
  constructor(private readonly context: ServiceContext) {}

  listRides({
    cursor = null,
    filter = {},
  }: { cursor?: RideCursor | null; filter?: RideFilter } = {}): Promise<RidePage> {
    return selectRidePage(this.context.database, filter, cursor, RIDE_PAGE_SIZE);
  }

  getRideListTotals(filter: RideFilter): Promise<RideListTotals> {
    return selectRideListTotals(this.context.database, filter);
  }

  getRide(rideId: string): Promise<Ride | null> {
    return selectRide(this.context.database, rideId);
  }

  async getRideTrack(rideId: string): Promise<RideTrack | null> {
    const inputs = await this.context.database.transaction().execute(async (transaction) => {
      const rideKey = await selectRideKey(transaction, rideId);
      return rideKey === null ? null : selectRideInputs(transaction, rideKey);
    });
    if (!inputs || inputs.recordingRange.endTimestampMs === Infinity) return null;
    const analysis = analyzeRide(inputs);
    return { inputs, analysis, routeLines: buildRouteLines(analysis) };
  }

  getWeather(rideId: string): Promise<Weather | null> {
    return selectWeather(this.context.database, rideId);
  }

  /** Replaces the ride's weather, or adds it, with what the rider reports. */
  async correctWeather(rideId: string, correction: WeatherCorrection): Promise<void> {
    const { changeNotifier, clock, database } = this.context;
    await replaceWeather(database, rideId, {
      ...correction,
      timestampMs: clock.getTimeMs(),
      description: correction.condition.toLowerCase(),
      origin: 'rider',
    });
    changeNotifier.publishChange('rides');
  }

  /** Changes the given fields only. Text is trimmed, and blank text is stored as `null`. */
  async updateRide(rideId: string, changes: RideDetailChanges): Promise<void> {
    await updateRideDetails(this.context.database, rideId, {
      ...changes,
      notes: trimOptionalText(changes.notes),
      nextRideGoal: trimOptionalText(changes.nextRideGoal),
    });
    this.context.changeNotifier.publishChange('rides');
  }

  async deleteRide(rideId: string): Promise<void> {
    await deleteFinishedRide(this.context.database, rideId);
    this.context.changeNotifier.publishChange('rides', 'tracks', 'lessons');
  }

  /** What the Start screen preselects. Deleted items and archived horses come back as `null`. */
  async getLastRideChoices(): Promise<StableSelection> {
    return (await selectLastRideChoices(this.context.database)) ?? EMPTY_STABLE_SELECTION;
  }

  /** Lessons and other rides are remembered apart, so that an indoor lesson does not cost a hack its route. */
  wasLastRideIndoor(lesson: Lesson | null): Promise<boolean> {
    return selectWasLastRideIndoor(this.context.database, lesson);
  }

  getNextRideGoal(horseId: string | null): Promise<string | null> {
    return selectNextRideGoal(this.context.database, horseId);
  }
}
