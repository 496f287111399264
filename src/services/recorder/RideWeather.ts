import { insertWeather } from '@/database/rides/weatherRepository';
import type { StoredOpenRide } from '@/domain/ride/live/OpenRide';
import { MS_PER_MINUTE } from '@/domain/time/duration';
import type { Coordinate } from '@/domain/track/track';

import { applyTimeout } from '../concurrency/applyTimeout';
import type { ServiceContext } from '../ServiceContext';

const WEATHER_TIMEOUT_MS = 8000;
const WEATHER_RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** Fetches one ride's weather without blocking it. Timestamps drive the retries, since background timers stop. */
export class RideWeather {
  private readonly rideId: string;
  private hasWeather: boolean;
  private attemptTimestampMs: number | null;

  constructor(
    private readonly context: ServiceContext,
    storedRide: StoredOpenRide,
  ) {
    this.rideId = storedRide.rideId;
    this.hasWeather = storedRide.hasWeather;
    this.attemptTimestampMs = storedRide.recorderState.weatherAttemptTimestampMs;
  }

  getAttemptTimestampMs(): number | null {
    return this.attemptTimestampMs;
  }

  requestWeatherIfDue(coordinate: Coordinate, timestampMs: number): void {
    if (this.hasWeather || timestampMs - (this.attemptTimestampMs ?? -Infinity) < WEATHER_RETRY_INTERVAL_MS)
      return;
    this.attemptTimestampMs = timestampMs;
    this.requestWeather(coordinate);
  }

  requestWeather(coordinate: Coordinate): void {
    if (!this.hasWeather) void this.fetchWeather(coordinate);
  }

  private async fetchWeather({ latitude, longitude }: Coordinate): Promise<void> {
    const { weatherSource, clock, database, changeNotifier, logger } = this.context;
    try {
      const weather = await applyTimeout(
        weatherSource.getCurrentWeather(latitude, longitude),
        WEATHER_TIMEOUT_MS,
        clock,
      );
      await insertWeather(database, this.rideId, weather);
      this.hasWeather = true;
      changeNotifier.publishChange('rides');
    } catch (error) {
      logger.logError(`Storing weather failed for rideId=${this.rideId}`, error);
    }
  }
}
