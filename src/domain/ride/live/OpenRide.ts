import type { Gait } from '../../gait/gait';
import type { StableSelection } from '../../stable/stable';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND, type TimeRange } from '../../time/duration';
import type { TrackPoint } from '../../track/trackPoint';
import {
  findManualGait,
  getRideDurationMs,
  type GaitButton,
  type GaitButtonPress,
  type RideInputs,
} from '../rideInputs';
import { LiveAnalysis } from './LiveAnalysis';
import type { RecordingStatus } from './recordingStatus';

/** A restored ride without activity for longer than this is interrupted. */
const MAX_RESTORE_IDLE_MS = MS_PER_MINUTE;
/** When the system restarts location updates by itself after longer than this, the ride is probably over. */
const MAX_UNATTENDED_IDLE_MS = MS_PER_HOUR;

export interface RideChoices extends StableSelection {
  lessonId: string | null;
  isIndoor: boolean;
}

/** What storage holds of an open ride. */
export interface StoredOpenRide {
  rideKey: number;
  rideId: string;
  choices: RideChoices;
  inputs: RideInputs;
  /** The latest start, button press, pause or resume. */
  lastEventTimestampMs: number;
  lastHeartRateTimestampMs: number | null;
  hasWeather: boolean;
  recorderState: RecorderState;
}

export interface RecorderState {
  clockOffsetMs: number;
  fixOffsetMs: number;
  weatherAttemptTimestampMs: number | null;
  haltReminderTimestampMs: number | null;
}

export interface LabeledPoint {
  point: TrackPoint;
  gait: Gait;
  isManual: boolean;
}

export interface RideChanges {
  points: LabeledPoint[];
  buttonPresses: GaitButtonPress[];
  pauses: TimeRange[];
}

/** The state of the ride being recorded. It does no I/O: methods take the time, and collect what must be stored. */
export class OpenRide {
  readonly analysis: LiveAnalysis;
  readonly startTimestampMs: number;
  private readonly pauses: TimeRange[];
  private readonly buttonPresses: GaitButtonPress[];
  private unsavedChanges: RideChanges = { points: [], buttonPresses: [], pauses: [] };
  private lastActivityTimestampMs: number;
  private lastPoint: TrackPoint | null;
  private isInterrupted = false;

  constructor(
    { inputs, lastEventTimestampMs, lastHeartRateTimestampMs }: StoredOpenRide,
    timestampMs: number,
  ) {
    this.startTimestampMs = inputs.recordingRange.startTimestampMs;
    this.pauses = inputs.pauses.map((pause) => ({ ...pause }));
    this.buttonPresses = [...inputs.buttonPresses];
    this.analysis = new LiveAnalysis({
      pauses: this.pauses,
      buttonPresses: this.buttonPresses,
      thresholds: inputs.thresholds,
      maxGapMs: inputs.maxGapMs,
    });
    for (const point of inputs.points) this.analysis.addPoint(point);

    this.lastPoint = inputs.points[inputs.points.length - 1] ?? null;
    const lastSampleTimestampMs = Math.max(this.lastPoint?.timestampMs ?? 0, lastHeartRateTimestampMs ?? 0);
    this.lastActivityTimestampMs = Math.max(
      lastEventTimestampMs,
      Math.min(lastSampleTimestampMs, timestampMs),
    );
    this.isInterrupted =
      !this.getOpenPause() && timestampMs - this.lastActivityTimestampMs > MAX_RESTORE_IDLE_MS;
  }

  getPhase(): RecordingStatus['phase'] {
    if (this.isInterrupted) return 'interrupted';
    return this.getOpenPause() ? 'paused' : 'recording';
  }

  getLastActivityTimestampMs(): number {
    return this.lastActivityTimestampMs;
  }

  getLastPoint(): TrackPoint | null {
    return this.lastPoint;
  }

  getManualGait(): Gait | null {
    return findManualGait(this.buttonPresses, Infinity);
  }

  /** Where the ride would end if it were finished at `timestampMs`. */
  getEndTimestampMs(timestampMs: number): number {
    if (this.isInterrupted) return this.lastActivityTimestampMs;
    return this.getOpenPause()?.startTimestampMs ?? timestampMs;
  }

  getDurationSec(timestampMs: number): number {
    const range = {
      startTimestampMs: this.startTimestampMs,
      endTimestampMs: this.getEndTimestampMs(timestampMs),
    };
    return getRideDurationMs(range, this.pauses) / MS_PER_SECOND;
  }

  /** An end before the default one becomes a trim bound, so that it deletes nothing and can be undone. */
  getFinalRanges(
    timestampMs: number,
    chosenEndTimestampMs?: number,
  ): Pick<RideInputs, 'recordingRange' | 'trimRange'> {
    const { startTimestampMs } = this;
    const defaultEndMs = this.getEndTimestampMs(timestampMs);
    const latestEndMs = this.isInterrupted ? timestampMs : defaultEndMs;
    const endMs = Math.max(
      startTimestampMs,
      Math.min(Math.round(chosenEndTimestampMs ?? defaultEndMs), latestEndMs),
    );
    return {
      recordingRange: { startTimestampMs, endTimestampMs: Math.max(endMs, defaultEndMs) },
      trimRange: { startTimestampMs, endTimestampMs: endMs },
    };
  }

  isAbandoned(timestampMs: number): boolean {
    return this.isInterrupted && timestampMs - this.lastActivityTimestampMs > MAX_UNATTENDED_IDLE_MS;
  }

  getUnsavedChanges(): Readonly<RideChanges> {
    return this.unsavedChanges;
  }

  clearUnsavedChanges(): void {
    this.unsavedChanges = { points: [], buttonPresses: [], pauses: [] };
  }

  /** Pause state and manual gait apply by each point's own time, however late it arrives. */
  addPoints(points: readonly TrackPoint[], timestampMs: number): void {
    for (const point of points) {
      if (this.isPausedAt(point.timestampMs)) continue;
      this.analysis.addPoint(point);
      const manualGait = findManualGait(this.buttonPresses, point.timestampMs);
      const gait = manualGait ?? this.analysis.getDetectedGait();
      this.unsavedChanges.points.push({ point, gait, isManual: manualGait !== null });
      if (point.timestampMs > (this.lastPoint?.timestampMs ?? -Infinity)) this.lastPoint = point;
      this.registerActivity(Math.min(point.timestampMs, timestampMs));
    }
  }

  /** Moves the default end of an interrupted ride to the sample. With `canContinue`, a recent one ends the interruption. */
  registerHeartRateSample(sampleTimestampMs: number, timestampMs: number, canContinue: boolean): void {
    if (!this.isInterrupted) return;
    this.lastActivityTimestampMs = Math.max(
      this.lastActivityTimestampMs,
      Math.min(sampleTimestampMs, timestampMs),
    );
    if (canContinue && timestampMs - sampleTimestampMs <= MAX_RESTORE_IDLE_MS) this.isInterrupted = false;
  }

  pressGaitButton(button: GaitButton, timestampMs: number): void {
    if (button !== this.getSelectedButton()) this.addButtonPress(button, timestampMs);
  }

  pause(timestampMs: number): void {
    if (this.getOpenPause()) return;
    // Storage identifies a pause by its start, so one of zero length is replaced.
    if (this.pauses[this.pauses.length - 1]?.startTimestampMs === timestampMs) this.pauses.pop();
    const pause = { startTimestampMs: timestampMs, endTimestampMs: Infinity };
    this.pauses.push(pause);
    this.unsavedChanges.pauses.push(pause);
    this.registerActivity(timestampMs);
  }

  /** The time since an interruption becomes a pause, unless `wasRiding`. */
  resume(timestampMs: number, wasRiding: boolean): void {
    if (this.isInterrupted) {
      // Repeating the selected button changes no gait, and stores that the ride reached `timestampMs`.
      if (wasRiding) this.addButtonPress(this.getSelectedButton(), timestampMs);
      else this.pause(this.lastActivityTimestampMs);
    }
    this.registerActivity(timestampMs);
    const pause = this.getOpenPause();
    if (!pause) return;
    pause.endTimestampMs = timestampMs;
    this.unsavedChanges.pauses.push(pause);
  }

  private getSelectedButton(): GaitButton {
    return this.getManualGait() ?? 'auto';
  }

  private addButtonPress(button: GaitButton, timestampMs: number): void {
    if (this.buttonPresses[this.buttonPresses.length - 1]?.timestampMs === timestampMs)
      this.buttonPresses.pop();
    const press = { timestampMs, button };
    this.buttonPresses.push(press);
    this.unsavedChanges.buttonPresses.push(press);
    this.registerActivity(timestampMs);
  }

  private registerActivity(timestampMs: number): void {
    this.lastActivityTimestampMs = Math.max(this.lastActivityTimestampMs, timestampMs);
    this.isInterrupted = false;
  }

  private getOpenPause(): TimeRange | null {
    const pause = this.pauses[this.pauses.length - 1];
    return pause?.endTimestampMs === Infinity ? pause : null;
  }

  private isPausedAt(timestampMs: number): boolean {
    const pause = this.pauses.findLast(({ startTimestampMs }) => startTimestampMs < timestampMs);
    return pause !== undefined && timestampMs < pause.endTimestampMs;
  }
}
