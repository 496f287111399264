import type { LocationProblem } from '@/domain/ride/live/recordingStatus';
import type { LocationAccess } from '@/ports/LocationSource';

import { applyTimeout } from '../concurrency/applyTimeout';
import { SerialQueue } from '../concurrency/SerialQueue';
import type { ServiceContext } from '../ServiceContext';

const LOCATION_TIMEOUT_MS = 5000;

export function findAccessProblem(access: LocationAccess): LocationProblem | null {
  if (!access.areServicesEnabled) return 'servicesDisabled';
  if (access.permission === 'denied' || access.permission === 'undetermined') return 'permissionDenied';
  return access.isPrecise ? null : 'approximate';
}

/** Starts and stops location updates on a queue of its own, so that a slow platform never delays the ride. */
export class LocationUpdates {
  private readonly queue = new SerialQueue();
  private problem: LocationProblem | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly onProblemChange: () => void,
  ) {}

  getProblem(): LocationProblem | null {
    return this.problem;
  }

  /** Checks access again, then starts or restarts updates. */
  requestStart(): void {
    void this.queue.enqueueOperation(async () => this.setProblem(await this.startUpdates()));
  }

  requestStop(): void {
    void this.queue.enqueueOperation(async () => {
      const { locationSource, clock, logger } = this.context;
      this.setProblem(null);
      try {
        await applyTimeout(locationSource.stopUpdates(), LOCATION_TIMEOUT_MS, clock);
      } catch (error) {
        logger.logError('stopUpdates failed', error);
      }
    });
  }

  /** A usable fix disproves every problem. */
  clearProblem(): void {
    this.problem = null;
  }

  private setProblem(problem: LocationProblem | null): void {
    if (problem === this.problem) return;
    this.problem = problem;
    this.onProblemChange();
  }

  private async startUpdates(): Promise<LocationProblem | null> {
    const { locationSource, appLifecycle, clock, logger } = this.context;
    const access = await this.readAccess();
    const problem = access && findAccessProblem(access);
    if (problem === 'permissionDenied' || problem === 'servicesDisabled') return problem;
    try {
      await applyTimeout(locationSource.startUpdates(), LOCATION_TIMEOUT_MS, clock);
    } catch (error) {
      logger.logError('startUpdates failed', error);
      return 'needsForeground';
    }
    // With while-in-use permission, iOS accepts a start from the background and then delivers nothing.
    if (access?.permission === 'whileInUse' && appLifecycle.getState() === 'background')
      return 'needsForeground';
    return problem;
  }

  /** `null` when the platform gives no answer. Updates may still work then. */
  private async readAccess(): Promise<LocationAccess | null> {
    const { locationSource, clock, logger } = this.context;
    try {
      return await applyTimeout(locationSource.getAccess(), LOCATION_TIMEOUT_MS, clock);
    } catch (error) {
      logger.logError('getAccess failed', error);
      return null;
    }
  }
}
