import type { RideDiary } from '@/domain/ride/ride';

import { SerialQueue } from '../concurrency/SerialQueue';
import type { ServiceContext } from '../ServiceContext';
import { SnapshotStore } from '../SnapshotStore';
import type { RideService } from './RideService';

const SAVE_DEBOUNCE_MS = 800;

export interface DiaryDraft {
  diary: RideDiary;
  hasSaveFailed: boolean;
}

/** Saves a ride's rating and notes as they are typed. A draft stays in memory until its write has succeeded. */
export class DiaryService {
  /** By ride id. */
  readonly drafts = new SnapshotStore<ReadonlyMap<string, DiaryDraft>>(new Map());
  private readonly queue = new SerialQueue();
  private cancelTimer: (() => void) | null = null;
  private isObservingLifecycle = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly rides: RideService,
  ) {}

  setDraft(rideId: string, diary: RideDiary): void {
    this.publishDraft(rideId, { diary, hasSaveFailed: this.getDraft(rideId)?.hasSaveFailed ?? false });
    this.cancelTimer?.();
    this.cancelTimer = this.context.clock.startTimer(() => void this.saveDrafts(), SAVE_DEBOUNCE_MS);
    this.observeLifecycle();
  }

  /** Never rejects: a failed write sets `hasSaveFailed` on its draft. */
  saveDrafts(): Promise<void> {
    this.cancelTimer?.();
    return this.queue.enqueueOperation(async () => {
      for (const [rideId, { diary }] of this.drafts.getSnapshot()) await this.saveDraft(rideId, diary);
    });
  }

  /** Timers stop in the background, where the system can end the process. */
  private observeLifecycle(): void {
    if (this.isObservingLifecycle) return;
    this.isObservingLifecycle = true;
    this.context.appLifecycle.subscribe(() => void this.saveDrafts());
  }

  private async saveDraft(rideId: string, diary: RideDiary): Promise<void> {
    let hasSaveFailed = false;
    try {
      const isRideDeleted = (await this.rides.getRide(rideId)) === null;
      if (!isRideDeleted) await this.rides.updateRide(rideId, diary);
    } catch (error) {
      this.context.logger.logError(`Saving a diary draft failed: rideId=${rideId}`, error);
      hasSaveFailed = true;
    }
    // The rider may have typed more during the write.
    const latestDiary = this.getDraft(rideId)?.diary ?? diary;
    const isStored = !hasSaveFailed && latestDiary === diary;
    this.publishDraft(rideId, isStored ? null : { diary: latestDiary, hasSaveFailed });
  }

  private getDraft(rideId: string): DiaryDraft | undefined {
    return this.drafts.getSnapshot().get(rideId);
  }

  private publishDraft(rideId: string, draft: DiaryDraft | null): void {
    const drafts = new Map(this.drafts.getSnapshot());
    if (draft) drafts.set(rideId, draft);
    else drafts.delete(rideId);
    this.drafts.setSnapshot(drafts);
  }
}
