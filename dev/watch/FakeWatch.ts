import type { PhoneMessage, WatchMessage, WatchRide } from '@/domain/watch/watchMessage';
import { START_EXPIRY_MS } from '@/domain/watch/watchRules';
import type { Clock } from '@/ports/Clock';
import type { IdGenerator } from '@/ports/IdGenerator';

import type { FakeWatchLink, WatchEndpoint } from '../fakes/FakeWatchLink';
import {
  getIntervalEnergyKcal,
  getNextHeartRateBpm,
  HEART_RATE_INTERVAL_MS,
  INITIAL_HEART_RATE_BPM,
} from '../simulation/simulateHeartRate';

interface Workout {
  startTimestampMs: number;
  rideId?: string;
  lessonId?: string;
  lastSampleTimestampMs: number;
  heartRateBpm: number;
  sampleCount: number;
  totalBpm: number;
  maxHeartRateBpm: number;
  energyKcal: number;
}

type WithoutEnvelope<Message> = Message extends unknown ? Omit<Message, 'messageId' | 'sentAtMs'> : never;

/** Follows the rules of targets/watch/RideController.swift, with a simulated heart. */
export class FakeWatch implements WatchEndpoint {
  workout: Workout | null = null;
  status: Extract<PhoneMessage, { type: 'rideStatus' }> | null = null;
  stoppedRideId: string | null = null;
  isHealthAllowed = true;

  constructor(
    private readonly link: FakeWatchLink,
    private readonly clock: Clock,
    private readonly idGenerator: IdGenerator,
  ) {
    link.endpoint = this;
  }

  getRide(): WatchRide | null {
    const ride = this.status?.ride;
    return ride && ride.rideId !== this.stoppedRideId ? ride : null;
  }

  pressStart(): void {
    this.startWorkout();
    this.sendMessage({ type: 'start' }, 'live');
  }

  /** The Start action of a lesson reminder. */
  pressLessonStart(lessonId: string): void {
    this.startWorkout();
    if (this.workout) this.workout.lessonId = lessonId;
    this.sendMessage({ type: 'start', lessonId }, 'queued');
  }

  pressStop(): void {
    const rideId = this.workout?.rideId ?? this.getRide()?.rideId;
    this.stoppedRideId = rideId ?? null;
    this.sendMessage({ type: 'stop', rideId }, 'queued');
    this.endWorkout();
  }

  handleLaunch(): void {
    this.startWorkout();
  }

  receiveMessage(message: PhoneMessage): void {
    if (message.type === 'rideStatus') return this.applyStatus(message);
    if (message.type === 'stop') {
      if (this.workout?.rideId === message.rideId) this.endWorkout();
      return;
    }
    const isExpired = this.clock.getTimeMs() - message.sentAtMs > START_EXPIRY_MS;
    if (isExpired || message.rideId === this.stoppedRideId) return;
    this.startWorkout();
    if (this.workout) this.workout.rideId ??= message.rideId;
  }

  /** Sends the heart rate samples that are due. Call it as time passes. */
  emitDueSamples(): void {
    const { workout } = this;
    while (workout && workout.lastSampleTimestampMs + HEART_RATE_INTERVAL_MS <= this.clock.getTimeMs()) {
      workout.lastSampleTimestampMs += HEART_RATE_INTERVAL_MS;
      if (!this.getRide()?.isPaused) this.emitSample(workout);
    }
  }

  private emitSample(workout: Workout): void {
    const timestampMs = workout.lastSampleTimestampMs;
    const heartRateBpm = getNextHeartRateBpm(
      workout.heartRateBpm,
      this.getRide()?.gait ?? 'unknown',
      timestampMs,
    );
    workout.heartRateBpm = heartRateBpm;
    workout.sampleCount += 1;
    workout.totalBpm += heartRateBpm;
    workout.maxHeartRateBpm = Math.max(workout.maxHeartRateBpm, heartRateBpm);
    workout.energyKcal += getIntervalEnergyKcal(heartRateBpm);
    this.sendMessage({ type: 'hr', rideId: workout.rideId, timestampMs, heartRateBpm }, 'live');
  }

  private applyStatus(status: NonNullable<FakeWatch['status']>): void {
    this.status = status;
    if (!this.workout) return;
    const rideId = this.getRide()?.rideId;
    if (this.clock.getTimeMs() - status.sentAtMs <= START_EXPIRY_MS) this.workout.rideId ??= rideId;
    const hasRideEnded = this.workout.rideId !== undefined && this.workout.rideId !== rideId;
    if (!status.isPremium || hasRideEnded) this.endWorkout();
  }

  private startWorkout(): void {
    if (this.workout || !this.isHealthAllowed || this.status?.isPremium === false) return;
    const timestampMs = this.clock.getTimeMs();
    this.workout = {
      startTimestampMs: timestampMs,
      lastSampleTimestampMs: timestampMs,
      heartRateBpm: INITIAL_HEART_RATE_BPM,
      sampleCount: 0,
      totalBpm: 0,
      maxHeartRateBpm: 0,
      energyKcal: 0,
    };
  }

  private endWorkout(): void {
    if (!this.workout) return;
    const { rideId, lessonId, startTimestampMs, sampleCount, totalBpm, maxHeartRateBpm, energyKcal } =
      this.workout;
    this.workout = null;
    // The preview's clock can stand still, and a workout cannot have a length of zero.
    const endTimestampMs = Math.max(this.clock.getTimeMs(), startTimestampMs + 1);
    const figures = sampleCount > 0 && {
      averageHeartRateBpm: totalBpm / sampleCount,
      maxHeartRateBpm,
      energyKcal,
    };
    this.sendMessage(
      { type: 'summary', rideId, lessonId, startTimestampMs, endTimestampMs, ...figures },
      'queued',
    );
  }

  private sendMessage(body: WithoutEnvelope<WatchMessage>, delivery: 'live' | 'queued'): void {
    const message = { ...body, messageId: this.idGenerator.generateId(), sentAtMs: this.clock.getTimeMs() };
    this.link.sendToPhone(JSON.stringify(message), delivery);
  }
}
