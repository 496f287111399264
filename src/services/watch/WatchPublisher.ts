import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import type { Settings } from '@/domain/settings/settings';
import type { PhoneMessageBody } from '@/domain/watch/watchMessage';
import { createWatchRide } from '@/domain/watch/watchRules';
import type { LocalNotification } from '@/ports/Notifier';

import type { ServiceContext } from '../ServiceContext';

const GPS_NOTIFICATION: LocalNotification = {
  id: 'watch-needs-gps',
  title: 'Open the app to start GPS',
  body: 'Your ride’s time is being recorded. Open the app once to get your route and gaits too.',
  route: '/recording',
};

/** Changes when the watch has something new to show. The watch counts the ride time by itself. */
export function getStatusKey(status: RecordingStatus | null): string {
  return JSON.stringify(status && { ...createWatchRide(status), rideDurationSec: 0 });
}

/** Tells the watch about the open ride. No call waits for the watch, and none can fail the ride. */
export class WatchPublisher {
  private publishedRideId: string | null = null;
  private publishedKey: string | null = null;
  private isGpsNotificationShown = false;

  constructor(private readonly context: ServiceContext) {}

  /** Makes the next `publishStatus` send the status even if it has not changed. */
  invalidateStatus(): void {
    this.publishedKey = null;
  }

  publishStatus(openRide: RecordingStatus | null, { isPremium, isWatchLinked }: Settings): void {
    const status = isPremium && isWatchLinked ? openRide : null;
    this.updateGpsNotification(status?.locationProblem === 'needsForeground');
    const linkState = this.context.watchLink.getState();
    if (linkState !== 'reachable' && linkState !== 'unreachable') return;

    if (this.publishedRideId !== null && this.publishedRideId !== status?.rideId) {
      this.sendMessage({ type: 'stop', rideId: this.publishedRideId });
      this.publishedRideId = null;
    }
    const key = `${isPremium}:${getStatusKey(status)}`;
    if (key !== this.publishedKey) {
      this.publishedKey = key;
      this.sendMessage({ type: 'rideStatus', isPremium, ride: status ? createWatchRide(status) : undefined });
    }
    if (this.publishedRideId === null && status && status.phase !== 'interrupted') {
      this.publishedRideId = status.rideId;
      this.startWorkout(status);
    }
  }

  private startWorkout({ rideId, lessonId, isIndoor }: RecordingStatus): void {
    const { appLifecycle, watchLink } = this.context;
    this.sendMessage({ type: 'start', rideId, lessonId: lessonId ?? undefined });
    // A ride that appears in the background was started by the watch, or restored while it was in a workout.
    if (appLifecycle.getState() === 'background') return;
    this.logFailure('launchWatchApp', watchLink.launchWatchApp({ isIndoor }));
  }

  private updateGpsNotification(needsForeground: boolean): void {
    const { appLifecycle, notifier } = this.context;
    const isNeeded = needsForeground && appLifecycle.getState() === 'background';
    if (isNeeded === this.isGpsNotificationShown) return;
    this.isGpsNotificationShown = isNeeded;
    if (isNeeded) this.logFailure('showNotification', notifier.showNotification(GPS_NOTIFICATION));
    else this.logFailure('dismissNotification', notifier.dismissNotification(GPS_NOTIFICATION.id));
  }

  private sendMessage(body: PhoneMessageBody): void {
    const { clock, idGenerator, watchLink } = this.context;
    const message = { ...body, messageId: idGenerator.generateId(), sentAtMs: clock.getTimeMs() };
    this.logFailure(`sendMessage with type=${body.type}`, watchLink.sendMessage(message));
  }

  private logFailure(operationName: string, operation: Promise<void>): void {
    operation.catch((error) => this.context.logger.logError(`${operationName} failed`, error));
  }
}
