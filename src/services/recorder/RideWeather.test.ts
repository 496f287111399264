import { flushBackgroundWork, playSteadyTrack, startTestRide } from '../../../test/builders/startTestRide';
import { createTestServices } from '../../../test/createTestServices';

const ONE_FIX = { speedMps: 1.5, durationSec: 1 };

async function startRideWithWeather(behavior: 'resolve' | 'reject' | 'hang') {
  const phone = await startTestRide();
  phone.weatherSource.behavior = behavior;
  await playSteadyTrack(phone, ONE_FIX);
  return phone;
}

test('stores the weather at the first good fix', async () => {
  const { rides, rideId } = await startRideWithWeather('resolve');

  expect(await rides.getWeather(rideId)).toMatchObject({ temperatureC: 18, condition: 'Clouds' });
});

test('fetches once, also across a restart', async () => {
  const phone = createTestServices((await startRideWithWeather('resolve')).adapters);
  await phone.recorder.restoreOpenRide();
  phone.clock.advanceTimeMs(600_000);

  await playSteadyTrack(phone, ONE_FIX);
  await phone.recorder.finishRide();

  expect(phone.weatherSource.callCount).toBe(1);
});

test.each([
  [299, 1],
  [300, 2],
])('%d s after a failure, the call count is %d', async (elapsedSec, expectedCount) => {
  const phone = await startRideWithWeather('reject');
  phone.clock.advanceTimeMs((elapsedSec - 1) * 1000);

  await playSteadyTrack(phone, ONE_FIX);

  expect(phone.weatherSource.callCount).toBe(expectedCount);
});

test('retries on Finish', async () => {
  const { recorder, rides, rideId, weatherSource } = await startRideWithWeather('reject');
  weatherSource.behavior = 'resolve';

  await recorder.finishRide();
  await flushBackgroundWork();

  expect((await rides.getWeather(rideId))?.temperatureC).toBe(18);
});

test('finishes without waiting for the weather', async () => {
  const { recorder, rideId } = await startRideWithWeather('hang');

  expect(await recorder.finishRide()).toBe(rideId);
});

test('times out after 8 s', async () => {
  const { clock, logger } = await startRideWithWeather('hang');

  clock.advanceTimeMs(8000);
  await flushBackgroundWork();

  expect(logger.entries).toMatchObject([{ error: { name: 'TimeoutError' } }]);
});
