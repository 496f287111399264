import { createTestServices, type TestServices } from '../../test/createTestServices';

async function createUnlockedPhone() {
  const phone = createTestServices();
  await phone.appLock.setLockEnabled(true);
  return phone;
}

function backgroundApp({ appLifecycle, clock }: TestServices, durationMs: number, clockShiftMs = 0) {
  appLifecycle.setState('background');
  clock.advanceTimeMs(durationMs);
  clock.setTimeMs(clock.getTimeMs() + clockShiftMs);
  appLifecycle.setState('active');
}

test.each([
  ['the clock is set back an hour', 10_000, -3_600_000, 'locked'],
  ['the clock is set back to hide the time away', 600_000, -590_000, 'locked'],
  ['the monotonic clock stood still during sleep', 5000, 600_000, 'locked'],
  ['the network corrects the clock by a second', 10_000, -1000, 'unlocked'],
])(
  'when %s, a return after %d ms shifted by %d ms is %s',
  async (_title, durationMs, shiftMs, expectedPhase) => {
    const phone = await createUnlockedPhone();

    backgroundApp(phone, durationMs, shiftMs);

    expect(phone.appLock.state.getSnapshot().phase).toBe(expectedPhase);
  },
);

test('does not count time in the inactive state', async () => {
  const { appLifecycle, appLock, clock } = await createUnlockedPhone();

  appLifecycle.setState('inactive');
  clock.advanceTimeMs(120_000);
  appLifecycle.setState('active');

  expect(appLock.state.getSnapshot().phase).toBe('unlocked');
});

test('does not add up separate absences', async () => {
  const phone = await createUnlockedPhone();

  backgroundApp(phone, 40_000);
  backgroundApp(phone, 40_000);

  expect(phone.appLock.state.getSnapshot().phase).toBe('unlocked');
});

test('unlocks after a prompt that kept the app in the background for 2 minutes', async () => {
  const phone = createTestServices();
  phone.authenticator.onPrompt = () => backgroundApp(phone, 120_000);

  await phone.appLock.unlockApp();

  expect(phone.appLock.state.getSnapshot().phase).toBe('unlocked');
});

test('schedules no second prompt when a cancelled one put the app in the background', async () => {
  const { appLifecycle, appLock, authenticator } = createTestServices();
  authenticator.result = 'cancelled';
  authenticator.onPrompt = () => appLifecycle.setState('background');

  await appLock.unlockApp();
  appLifecycle.setState('active');

  expect(appLock.state.getSnapshot()).toEqual({ phase: 'locked', attempt: 'cancelled' });
});

test('schedules a prompt when the rider leaves the lock screen and returns', async () => {
  const phone = createTestServices();
  phone.authenticator.result = 'cancelled';
  await phone.appLock.unlockApp();

  backgroundApp(phone, 1000);

  expect(phone.appLock.state.getSnapshot()).toEqual({ phase: 'locked', attempt: 'promptPending' });
});

test('locks when the rider leaves for 2 minutes with the prompt of the switch open', async () => {
  const phone = await createUnlockedPhone();
  phone.authenticator.result = 'cancelled';
  phone.authenticator.onPrompt = () => backgroundApp(phone, 120_000);

  await phone.appLock.setLockEnabled(false);

  expect(phone.appLock.state.getSnapshot().phase).toBe('locked');
});

test('opens one prompt for two simultaneous calls', async () => {
  const { appLock, authenticator } = createTestServices();

  await Promise.all([appLock.unlockApp(), appLock.unlockApp()]);

  expect(authenticator.promptCount).toBe(1);
});

test('stays locked when the prompt rejects', async () => {
  const { appLock, authenticator } = createTestServices();
  authenticator.onPrompt = () => Promise.reject(new Error('No activity'));

  await appLock.unlockApp();

  expect(appLock.state.getSnapshot()).toEqual({ phase: 'locked', attempt: 'failed' });
});

test('allows another attempt after a prompt that never answers', async () => {
  const { appLock, authenticator, clock } = createTestServices();
  const promptOpened = new Promise<void>((resolve) => {
    authenticator.onPrompt = () => new Promise(() => resolve());
  });
  const unlocking = appLock.unlockApp();
  await promptOpened;

  clock.advanceTimeMs(180_000);
  await unlocking;

  expect(appLock.state.getSnapshot()).toEqual({ phase: 'locked', attempt: 'failed' });
});

test('unlocks with the passcode when the setting cannot be written', async () => {
  const { appLock, authenticator, sqliteDriver } = createTestServices();
  authenticator.enrollment = 'passcode';
  sqliteDriver.failAllWrites();

  await appLock.unlockApp();

  expect(appLock.state.getSnapshot().phase).toBe('unlocked');
});
