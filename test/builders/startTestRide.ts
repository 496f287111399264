import { setImmediate } from 'node:timers/promises';

import type { RideChoices } from '@/domain/ride/live/OpenRide';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import { createTestServices, type TestServices } from '../createTestServices';
import { buildFix, type TrackLeg } from './buildFix';

const offsetEastMByClock = new WeakMap<object, number>();

/** Lets the work that the recorder does not await complete: location updates and the weather lookup. */
export async function flushBackgroundWork() {
  await setImmediate();
}

/** Grants location permission and starts a ride. */
export async function startTestRide(choices: Partial<RideChoices> = {}, testServices = createTestServices()) {
  await testServices.locationSource.requestAccess();
  const rideId = await testServices.recorder.startRide({
    ...EMPTY_STABLE_SELECTION,
    lessonId: null,
    isIndoor: false,
    ...choices,
  });
  await flushBackgroundWork();
  return { ...testServices, rideId };
}

/** Advances the clock and records one fix a second, going east from where the last call on this phone ended. */
export async function playSteadyTrack(
  { recorder, clock }: Pick<TestServices, 'recorder' | 'clock'>,
  { speedMps, durationSec, hasSignal = true, fixOffsetMs = 0 }: TrackLeg & { fixOffsetMs?: number },
) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    clock.advanceTimeMs(1000);
    const offsetEastM = (offsetEastMByClock.get(clock) ?? 0) + speedMps;
    offsetEastMByClock.set(clock, offsetEastM);
    if (!hasSignal) continue;
    await recorder.recordLocations([
      buildFix({ timestampMs: clock.getTimeMs() + fixOffsetMs, offsetEastM, speedMps }),
    ]);
  }
  await flushBackgroundWork();
}
