import { deleteOpenRide, selectOpenRide } from '@/database/rides/openRideRepository';
import type { OpenRide, RideChoices } from '@/domain/ride/live/OpenRide';
import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import type { GaitButton } from '@/domain/ride/rideInputs';
import type { LocationFix, RouteChunk } from '@/domain/track/track';
import type { AppLifecycleState } from '@/ports/AppLifecycle';

import { SerialQueue } from '../concurrency/SerialQueue';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';
import { SnapshotStore, type SnapshotSource } from '../SnapshotStore';
import { createOpenRide } from './createOpenRide';
import { LocationUpdates } from './LocationUpdates';
import { RecordingSession } from './RecordingSession';

const EMPTY_ROUTE: readonly RouteChunk[] = [];

/**
 * Records the one open ride, with or without a React tree. Operations run on one serial queue, and the first
 * restores the ride from storage. A failed write of fixes, buttons or pauses sets `hasUnsavedData` and is retried.
 */
export class RideRecorder {
  private readonly statusStore = new SnapshotStore<RecordingStatus | null>(null);
  private readonly routeStore = new SnapshotStore(EMPTY_ROUTE);
  readonly status: SnapshotSource<RecordingStatus | null> = this.statusStore;
  readonly route: SnapshotSource<readonly RouteChunk[]> = this.routeStore;

  private readonly queue = new SerialQueue();
  private readonly locationUpdates: LocationUpdates;
  private session: RecordingSession | null = null;
  private isRestored = false;
  private isSaving = false;
  /** The rider has had the app open, and so has been offered Resume or Finish for an interrupted ride. */
  private hasBeenVisible = false;
  private lastFinishedRideId: string | null = null;
  /** Fixes that arrived while the database could not be read. */
  private heldFixes: readonly LocationFix[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {
    this.locationUpdates = new LocationUpdates(context, () => this.refreshStatus());
    context.appLifecycle.subscribe((state) => this.handleLifecycleChange(state));
  }

  /** Call at launch. The platform restores location updates by itself, so this also stops stray ones. */
  restoreOpenRide(): Promise<void> {
    return this.runOperation(async () => {
      if (this.context.appLifecycle.getState() === 'active') this.hasBeenVisible = true;
      this.syncLocationUpdates();
    });
  }

  /** Resolves to the ride's id, or to that of the ride that is already open. Never waits for GPS. */
  startRide(choices: RideChoices): Promise<string> {
    return this.runOperation(async (openSession) => {
      if (openSession) return openSession.rideId;
      const storedRide = await createOpenRide(this.context, this.settings, choices);
      this.session = new RecordingSession(this.context, storedRide);
      this.lastFinishedRideId = null;
      this.syncLocationUpdates();
      return storedRide.rideId;
    });
  }

  /** Takes one batch from the location task. Never rejects. */
  async recordLocations(fixes: readonly LocationFix[]): Promise<void> {
    try {
      await this.runOperation(async (session) => {
        const batch = this.heldFixes.concat(fixes);
        this.heldFixes = [];
        if (!session || !this.needsFixes(session)) return this.locationUpdates.requestStop();
        if (session.addFixes(batch)) this.locationUpdates.clearProblem();
        await this.saveChanges(session);
      });
    } catch (error) {
      if (!this.isRestored) this.heldFixes = this.heldFixes.concat(fixes);
      this.context.logger.logError(`recordLocations failed for fixCount=${fixes.length}`, error);
    }
  }

  /** Call once the sample is stored. Like a fix, it continues an interrupted ride while the rider cannot be asked. */
  registerHeartRateSample(sampleTimestampMs: number): Promise<void> {
    return this.runOperation(async (session) => {
      if (session?.ride.getPhase() !== 'interrupted') return;
      const timestampMs = session.clock.readTimestampMs();
      session.ride.registerHeartRateSample(sampleTimestampMs, timestampMs, !this.hasBeenVisible);
      this.syncLocationUpdates();
    });
  }

  pressGaitButton(button: GaitButton): Promise<void> {
    return this.changeRide((ride, timestampMs) => ride.pressGaitButton(button, timestampMs));
  }

  /** Location updates continue, since Android could not restart them for a resume from the background. */
  pauseRide(): Promise<void> {
    return this.changeRide((ride, timestampMs) => ride.pause(timestampMs));
  }

  /** For an interrupted ride the dead time becomes a pause, or with `wasRiding` counts as ride time. */
  resumeRide({ wasRiding = false }: { wasRiding?: boolean } = {}): Promise<void> {
    return this.changeRide((ride, timestampMs) => ride.resume(timestampMs, wasRiding));
  }

  /**
   * Resolves to the ride's id, also when repeated. `endTimestampMs` corrects the default end, and is clamped to
   * the ride. With `rideId`, any other ride stays open. After a rejection the ride is still open.
   */
  finishRide({ rideId, endTimestampMs }: { rideId?: string; endTimestampMs?: number } = {}): Promise<string> {
    return this.runOperation(async (session) => {
      if (rideId !== undefined && rideId !== session?.rideId) return rideId;
      if (session) {
        await session.finishRide(endTimestampMs);
        this.lastFinishedRideId = session.rideId;
        this.closeSession();
      }
      if (this.lastFinishedRideId === null) throw new Error('finishRide requires an open ride');
      return this.lastFinishedRideId;
    });
  }

  discardRide(): Promise<void> {
    return this.runOperation(async (session) => {
      if (!session) return;
      await deleteOpenRide(this.context.database, session.rideKey);
      this.closeSession();
    });
  }

  /** The open ride's time minus the phone's, which is 0 unless the clock was changed during the ride. */
  getClockOffsetMs(): number {
    return this.session?.clock.getOffsetMs() ?? 0;
  }

  /** Publishes the status as of now, without I/O. A write in progress publishes it after its commit instead. */
  refreshStatus(): void {
    if (this.isSaving) return;
    this.routeStore.setSnapshot(this.session?.ride.analysis.getRouteChunks() ?? EMPTY_ROUTE);
    this.statusStore.setSnapshot(this.session?.getStatus(this.locationUpdates.getProblem()) ?? null);
  }

  private runOperation<Result>(
    operation: (session: RecordingSession | null) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueueOperation(async () => {
      if (!this.isRestored) {
        const storedRide = await selectOpenRide(this.context.database);
        this.session = storedRide && new RecordingSession(this.context, storedRide);
        this.isRestored = true;
      }
      try {
        return await operation(this.session);
      } finally {
        this.refreshStatus();
      }
    });
  }

  private changeRide(change: (ride: OpenRide, timestampMs: number) => void): Promise<void> {
    return this.runOperation(async (session) => {
      if (!session) return;
      const wasInterrupted = session.ride.getPhase() === 'interrupted';
      change(session.ride, session.clock.readTimestampMs());
      if (wasInterrupted) this.syncLocationUpdates();
      await this.saveChanges(session);
    });
  }

  private async saveChanges(session: RecordingSession): Promise<void> {
    this.isSaving = true;
    await session.saveChanges();
    this.isSaving = false;
  }

  private closeSession(): void {
    this.session?.haltReminder.dismissReminder();
    this.session = null;
    this.syncLocationUpdates();
    this.context.changeNotifier.publishChange('rides', 'tracks', 'lessons');
  }

  /** Fixes continue an interrupted ride only while the rider cannot be asked, and it is not long abandoned. */
  private needsFixes({ choices, ride, clock }: RecordingSession): boolean {
    if (choices.isIndoor) return false;
    if (ride.getPhase() !== 'interrupted') return true;
    return !this.hasBeenVisible && !ride.isAbandoned(clock.readTimestampMs());
  }

  private syncLocationUpdates(): void {
    if (this.session && this.needsFixes(this.session)) this.locationUpdates.requestStart();
    else this.locationUpdates.requestStop();
  }

  private handleLifecycleChange(state: AppLifecycleState): void {
    if (this.session) {
      this.session.clock.readTimestampMs();
      // A ride without fixes has no next batch that would retry a failed write.
      void this.runOperation(async (session) => session && this.saveChanges(session));
    }
    if (state !== 'active') return;
    this.hasBeenVisible = true;
    if (this.session) this.syncLocationUpdates();
    this.refreshStatus();
  }
}
