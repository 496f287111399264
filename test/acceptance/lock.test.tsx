import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, type TestServices } from '../createTestServices';
import { installBackButton } from '../installBackButton';
import { pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

const HORSES_URL = '/stable/horse';
const NOTIFICATION = { id: 'test', title: 'Horses', body: 'Open the list', route: HORSES_URL };
const LOCK_TITLE = 'Your log is locked';

async function createLockedPhone() {
  const phone = createTestServices();
  await phone.stable.addItem('horse', { name: 'Biscuit' });
  await phone.settings.updateSettings({ isLockEnabled: true });
  return phone;
}

/** Passes the launch prompt. Later scans fail unless the test says otherwise. */
async function renderUnlockedApp(initialUrl = HORSES_URL) {
  const app = await renderApp(await createLockedPhone(), { initialUrl });
  app.authenticator.result = 'failed';
  return app;
}

async function backgroundApp({ appLifecycle, clock }: TestServices, durationSec: number) {
  await runOutsideUi(() => appLifecycle.setState('background'));
  await runOutsideUi(() => {
    clock.advanceTimeMs(durationSec * 1000);
    appLifecycle.setState('active');
  });
}

async function unlockApp({ authenticator }: TestServices) {
  authenticator.result = 'success';
  await pressButton('Unlock');
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  test('a successful scan opens the app without a tap', async () => {
    await renderApp(await createLockedPhone(), { initialUrl: HORSES_URL });

    expect(screen.getByText('Biscuit')).toBeVisible();
  });

  test('no record shows while the prompt is open', async () => {
    const phone = await createLockedPhone();
    phone.authenticator.onPrompt = () => new Promise(() => {});

    await renderApp(phone, { initialUrl: HORSES_URL });

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(screen.queryByText('Biscuit')).toBeNull();
  });

  test('nothing is asked while the lock is off', async () => {
    const app = await renderApp();

    expect(app.authenticator.promptCount).toBe(0);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });
});

describe('on return from the background', () => {
  test('after 2 minutes, a failed scan shows the lock and no data', async () => {
    const app = await renderUnlockedApp();

    await backgroundApp(app, 120);

    expect(screen.getByText(/You weren’t recognised/)).toBeVisible();
    expect(screen.queryByText('Biscuit')).toBeNull();
    expect(screen.getByText('Biscuit', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('after 59 s the app is open', async () => {
    const app = await renderUnlockedApp();

    await backgroundApp(app, 59);

    expect(screen.getByText('Biscuit')).toBeVisible();
  });

  test('after 60 s the app is locked', async () => {
    const app = await renderUnlockedApp();

    await backgroundApp(app, 60);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('the data was covered before the app left', async () => {
    const app = await renderUnlockedApp();

    await runOutsideUi(() => app.appLifecycle.setState('background'));

    expect(screen.queryByText('Biscuit')).toBeNull();
  });

  test('a cancelled scan stays locked, without an error or another prompt', async () => {
    const app = await renderUnlockedApp();
    Object.assign(app.authenticator, { result: 'cancelled', promptCount: 0 });

    await backgroundApp(app, 60);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.authenticator.promptCount).toBe(1);
  });

  test('unlocking returns to the same form with its typed text', async () => {
    const app = await renderUnlockedApp('/settings/gait-speeds');
    await typeText('Trot from', '8,');
    await backgroundApp(app, 120);

    await unlockApp(app);

    expect(screen.getByLabelText('Trot from')).toHaveDisplayValue('8,');
  });
});

describe('while locked', () => {
  test('a deep link shows nothing', async () => {
    const app = await renderUnlockedApp('/settings');
    await backgroundApp(app, 120);

    await runOutsideUi(() => router.navigate(HORSES_URL));

    expect(screen.queryByText('Biscuit')).toBeNull();
  });

  test('a deep link opens after unlocking', async () => {
    const app = await renderUnlockedApp('/settings');
    await backgroundApp(app, 120);
    await runOutsideUi(() => router.navigate(HORSES_URL));

    await unlockApp(app);

    expect(screen.getByText('Biscuit')).toBeVisible();
  });

  test('a notification shows nothing', async () => {
    const app = await renderUnlockedApp('/settings');
    await backgroundApp(app, 120);

    await runOutsideUi(() => app.notifier.openNotification(NOTIFICATION));

    expect(screen.queryByText('Biscuit')).toBeNull();
  });

  test('a notification that launched the app opens after unlocking', async () => {
    const phone = await createLockedPhone();
    phone.authenticator.result = 'cancelled';
    phone.notifier.openNotification(NOTIFICATION);
    const app = await renderApp(phone);

    await unlockApp(app);

    expect(app.getPathname()).toBe(HORSES_URL);
    expect(screen.getByText('Biscuit')).toBeVisible();
  });

  test('a ride keeps recording', async () => {
    const phone = await startTestRide({}, await createLockedPhone());
    phone.authenticator.result = 'cancelled';
    await renderApp(phone);

    await runOutsideUi(() => playSteadyTrack(phone, { speedMps: 3, durationSec: 21 }));

    expect(screen.getByText(/The lock doesn’t interrupt your ride/)).toBeVisible();
    expect(phone.recorder.status.getSnapshot()?.distanceM).toBeCloseTo(60, 0);
  });
});

describe('with a sheet open', () => {
  const SHEET_TITLE = 'Discard your changes?';

  async function lockWithOpenSheet() {
    const app = await renderUnlockedApp('/settings/gait-speeds');
    await typeText('Trot from', '9');
    await pressButton('Cancel');
    await backgroundApp(app, 120);
    return app;
  }

  test('the lock hides the sheet', async () => {
    await lockWithOpenSheet();

    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });

  test('the back button leaves the app and keeps the sheet', async () => {
    const pressBackButton = installBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const app = await lockWithOpenSheet();

    await pressBackButton();
    await unlockApp(app);

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByText(SHEET_TITLE)).toBeVisible();
  });

  test('a sheet that opens behind the lock neither speaks nor takes the back button', async () => {
    const pressBackButton = installBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const app = await renderUnlockedApp('/settings/gait-speeds');
    await typeText('Trot from', '9');
    await backgroundApp(app, 120);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await runOutsideUi(() => router.back());

    await pressBackButton();

    expect(screen.getByText(SHEET_TITLE, { includeHiddenElements: true })).not.toBeVisible();
    expect(announce).not.toHaveBeenCalled();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('with biometrics removed', () => {
  test('a wrong passcode keeps the lock on', async () => {
    const app = await renderUnlockedApp();
    app.authenticator.enrollment = 'passcode';

    await backgroundApp(app, 120);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect((await app.settings.getSettings()).isLockEnabled).toBe(true);
  });

  test('the right passcode turns the lock off and says why', async () => {
    const app = await renderUnlockedApp();
    Object.assign(app.authenticator, { enrollment: 'passcode', result: 'success' });

    await backgroundApp(app, 120);

    expect(screen.getByText('The lock is now off')).toBeVisible();
    expect((await app.settings.getSettings()).isLockEnabled).toBe(false);
  });

  test('a phone without a passcode opens after the message', async () => {
    const app = await renderUnlockedApp();
    app.authenticator.enrollment = 'none';
    await backgroundApp(app, 120);

    await pressButton('Continue');

    expect(screen.getByText('Biscuit')).toBeVisible();
  });
});

describe('the switch', () => {
  const pressSwitch = () => pressByRole('switch', /App lock/);

  test('turns the lock and the app switcher protection on after one scan', async () => {
    const app = await renderApp(createTestServices(), { initialUrl: '/settings' });

    await pressSwitch();

    expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();
    expect(app.authenticator.promptCount).toBe(1);
    expect(app.appSwitcherProtection.isEnabled).toBe(true);
  });

  test('turns both off after a scan', async () => {
    const app = await renderApp(await createLockedPhone(), { initialUrl: '/settings' });

    await pressSwitch();

    expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
    expect(app.appSwitcherProtection.isEnabled).toBe(false);
  });

  test('stays on after a failed scan', async () => {
    await renderUnlockedApp('/settings');

    await pressSwitch();

    expect(screen.getByText('The lock is still on.')).toBeVisible();
  });

  test('explains that biometrics must be set up first', async () => {
    const app = await renderApp(createTestServices(), { initialUrl: '/settings' });
    app.authenticator.enrollment = 'passcode';

    await pressSwitch();

    expect(screen.getByText('Set up your face or fingerprint first')).toBeVisible();
    expect((await app.settings.getSettings()).isLockEnabled).toBe(false);
  });
});
