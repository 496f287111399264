import { buildTrack } from '../../../test/builders/buildFix';
import { buildRideInputs } from '../../../test/builders/buildRide';
import { analyzeRide } from './analyzeRide';
import { getRideMoment } from './rideMoment';

test('leaves a pause out of the ride time', () => {
  const fixes = buildTrack([{ speedMps: 3, durationSec: 120 }], { startTimestampMs: 0 });
  const pauses = [{ startTimestampMs: 30_000, endTimestampMs: 70_000 }];

  const moment = getRideMoment(analyzeRide(buildRideInputs(fixes, { pauses })), 100_000);

  expect(moment).toEqual({ gait: 'trot', rideTimeSec: 60, speedMps: 3 });
});

test('has no speed in a GPS gap', () => {
  const trot = { speedMps: 3, durationSec: 30 };
  const fixes = buildTrack([trot, { ...trot, hasSignal: false }, trot], { startTimestampMs: 0 });

  const moment = getRideMoment(analyzeRide(buildRideInputs(fixes)), 35_000);

  expect(moment).toEqual({ gait: 'unknown', rideTimeSec: 35, speedMps: null });
});
