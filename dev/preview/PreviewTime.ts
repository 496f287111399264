import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';
import { SerialQueue } from '@/services/concurrency/SerialQueue';

import { FakeClock } from '../fakes/FakeClock';
import type { PreviewStorage } from './PreviewStorage';

type StepListener = (range: TimeRange) => Promise<void> | void;

const TICK_INTERVAL_MS = 100;
/** Limits a batch of fixes, and the delay of a timer while time is skipped. */
const STEP_MS = 30 * MS_PER_SECOND;
/** Each step costs a transaction and a render, so a long skip takes longer steps. */
const MAX_STEP_COUNT = 60;
/** A longer interval between ticks means that the page was suspended. The excess passes at 1x. */
const MAX_ACCELERATED_INTERVAL_MS = 2 * MS_PER_SECOND;

/** Drives the app's clock from real time. While the page is closed, time passes at 1x. */
export class PreviewTime {
  /** Simulated seconds per real second. 0 stops the clock. */
  rate = 1;
  /** Simulated time minus real time. */
  offsetMs = 0;
  readonly clock: FakeClock;
  private readonly queue = new SerialQueue();
  private readonly stepListeners: StepListener[] = [];
  private lastTickRealTimeMs = Date.now();
  private isStopped = false;

  constructor(private readonly storage: PreviewStorage) {
    storage.persistFields<PreviewTime>('time', this, ['rate', 'offsetMs']);
    this.clock = new FakeClock(this.lastTickRealTimeMs + this.offsetMs);
  }

  /** `listener` receives each interval that passes. The next step waits for it. */
  addStepListener(listener: StepListener): void {
    this.stepListeners.push(listener);
  }

  startTicking(): void {
    setTimeout(async () => {
      await this.queue.enqueueOperation(() => this.runTick());
      this.startTicking();
    }, TICK_INTERVAL_MS);
  }

  /** Lets `durationMs` pass as fast as the step listeners can process it. */
  skipTime(durationMs: number): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      await this.advanceTime(durationMs);
      this.lastTickRealTimeMs = Date.now();
    });
  }

  /** Stops the clock for good. The next launch starts `deadTimeMs` later. */
  stopUntilLaunch(deadTimeMs: number): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      this.isStopped = true;
      this.saveOffset(deadTimeMs);
    });
  }

  private async runTick(): Promise<void> {
    if (this.isStopped) return;
    const realTimeMs = Date.now();
    const elapsedMs = Math.max(0, realTimeMs - this.lastTickRealTimeMs);
    this.lastTickRealTimeMs = realTimeMs;
    const acceleratedMs = Math.min(elapsedMs, MAX_ACCELERATED_INTERVAL_MS);
    await this.advanceTime(this.rate === 0 ? 0 : acceleratedMs * this.rate + elapsedMs - acceleratedMs);
    this.saveOffset(0);
  }

  private async advanceTime(durationMs: number): Promise<void> {
    const stepMs = Math.max(STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      // A fake answers in microtasks. Each step needs its own macrotask, or it could expire the timeout around a call.
      if (durationMs > stepMs) await new Promise((resolve) => setTimeout(resolve, 0));
      const startTimestampMs = this.clock.getTimeMs();
      this.clock.advanceTimeWithoutTimers(Math.min(remainingMs, stepMs));
      // Saved before anything is recorded, so that a reload never starts earlier than a stored fix.
      this.saveOffset(0);
      const range = { startTimestampMs, endTimestampMs: this.clock.getTimeMs() };
      for (const listener of this.stepListeners) await listener(range);
      // A timer that fired before the step's fixes were delivered would show the signal as lost.
      this.clock.fireDueTimers();
    }
  }

  private saveOffset(deadTimeMs: number): void {
    this.offsetMs = this.clock.getTimeMs() + deadTimeMs - Date.now();
    this.storage.saveFields();
  }
}
