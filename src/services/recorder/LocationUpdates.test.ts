import { flushBackgroundWork, startTestRide } from '../../../test/builders/startTestRide';
import { createTestServices } from '../../../test/createTestServices';

const FULL_ACCESS = { permission: 'always', isPrecise: true, areServicesEnabled: true } as const;

test.each([
  [false, true],
  [true, false],
])('with isIndoor=%p, areUpdatesStarted is %p', async (isIndoor, expected) => {
  const { locationSource } = await startTestRide({ isIndoor });

  expect(locationSource.areUpdatesStarted).toBe(expected);
});

test('stops updates on Finish', async () => {
  const { recorder, locationSource } = await startTestRide();

  await recorder.finishRide();
  await flushBackgroundWork();

  expect(locationSource.areUpdatesStarted).toBe(false);
});

test('stops stray updates at launch', async () => {
  const { recorder, locationSource } = createTestServices();
  locationSource.areUpdatesStarted = true;

  await recorder.restoreOpenRide();
  await flushBackgroundWork();

  expect(locationSource.areUpdatesStarted).toBe(false);
});

test.each([
  [{ permission: 'denied' }, 'permissionDenied'],
  [{ permission: 'whileInUse' }, null],
  [{ isPrecise: false }, 'approximate'],
  [{ areServicesEnabled: false }, 'servicesDisabled'],
] as const)('reports access %p as %p', async (access, expectedProblem) => {
  const phone = createTestServices();
  phone.locationSource.access = { ...FULL_ACCESS, ...access };

  await startTestRide({}, phone);

  expect(phone.recorder.status.getSnapshot()?.locationProblem).toBe(expectedProblem);
});

test('starts updates on return to the foreground once access is granted', async () => {
  const phone = createTestServices();
  phone.locationSource.permissionAnswer = 'denied';
  await startTestRide({}, phone);
  phone.locationSource.access = FULL_ACCESS;

  phone.appLifecycle.setState('active');
  await flushBackgroundWork();

  expect(phone.locationSource.areUpdatesStarted).toBe(true);
});

test('asks for the foreground when updates are rejected', async () => {
  const phone = createTestServices();
  phone.locationSource.startUpdates = () => Promise.reject(new Error('The activity is not resumed'));

  await startTestRide({}, phone);

  expect(phone.recorder.status.getSnapshot()?.locationProblem).toBe('needsForeground');
});

test('starts updates although the access check hangs', async () => {
  const phone = createTestServices();
  phone.locationSource.getAccess = () => new Promise(() => {});
  await startTestRide({}, phone);

  phone.clock.advanceTimeMs(5000);
  await flushBackgroundWork();

  expect(phone.locationSource.areUpdatesStarted).toBe(true);
});

test('records and finishes although starting and stopping hang', async () => {
  const phone = createTestServices();
  phone.locationSource.startUpdates = () => new Promise(() => {});
  phone.locationSource.stopUpdates = () => new Promise(() => {});
  const { rideId } = await startTestRide({}, phone);

  expect(await phone.recorder.finishRide()).toBe(rideId);
});
