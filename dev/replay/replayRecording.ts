import { setImmediate } from 'node:timers/promises';

import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import { createServices } from '@/services/createServices';
import type { RideRecorder } from '@/services/recorder/RideRecorder';

import type { NodeAdapters } from '../node/createNodeAdapters';
import type { ReplayEvent } from './replayEvents';

async function applyEvent(recorder: RideRecorder, event: ReplayEvent): Promise<unknown> {
  switch (event.type) {
    case 'start':
      return recorder.startRide({ ...EMPTY_STABLE_SELECTION, lessonId: null, isIndoor: false });
    case 'pause':
      return recorder.pauseRide();
    case 'resume':
      return recorder.resumeRide();
    case 'finish':
      return recorder.status.getSnapshot() && recorder.finishRide();
    case 'restart':
      return recorder.restoreOpenRide();
    case 'gait':
      return recorder.pressGaitButton(event.gait);
    case 'locations':
      return recorder.recordLocations(
        event.locations.map((location) => ({
          timestampMs: location.timestamp,
          latitude: location.latitude ?? NaN,
          longitude: location.longitude ?? NaN,
          accuracyM: location.accuracy ?? null,
          speedMps: location.speed ?? null,
        })),
      );
  }
}

/** Runs `events` through the real recorder, on a phone in the rider's pocket, and closes the database. */
export async function replayRecording(adapters: NodeAdapters, events: readonly ReplayEvent[]): Promise<void> {
  const { clock, appLifecycle, locationSource } = adapters;
  await locationSource.requestAccess();
  appLifecycle.setState('background');
  let services = createServices(adapters);

  for (const event of events) {
    clock.advanceTimeMs(Math.max(event.timestampMs - clock.getTimeMs(), 0));
    clock.setTimeMs(event.timestampMs);
    if (event.type === 'restart') {
      await services.context.database.destroy();
      services = createServices(adapters);
    }
    await applyEvent(services.recorder, event);
    // Lets the work that the recorder does not await, such as the weather lookup, complete.
    await setImmediate();
  }
  await services.context.database.destroy();
}
