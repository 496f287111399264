import { screen, within, fireEvent } from '@testing-library/react-native';

import { createWatchPhone } from '../builders/createWatchPhone';
import { flushUpdates, pressButton, renderApp, runOutsideUi } from '../renderApp';

async function openSettings(settings = { isPremium: false, isWatchLinked: false }) {
  const phone = await createWatchPhone(settings);
  await renderApp(phone, { initialUrl: '/settings' });
  return phone;
}

async function openUpgradeSheet() {
  const phone = await openSettings();
  await pressButton(/^Link watch/);
  return phone;
}

async function pressRestoreInSheet() {
  const sheet = within(screen.getByLabelText('Get Premium'));
  fireEvent.press(sheet.getByRole('button', { name: 'Restore purchase' }));
  await flushUpdates();
}

describe('without premium', () => {
  test('Link watch opens the upgrade sheet', async () => {
    await openUpgradeSheet();

    expect(screen.getByRole('heading', { name: 'Get Premium' })).toBeOnTheScreen();
  });

  test('Link watch starts no watch session', async () => {
    const { fakeWatch, settings } = await openUpgradeSheet();

    expect([fakeWatch.workout, (await settings.getSettings()).isWatchLinked]).toEqual([null, false]);
  });

  test('the sheet says on Android that the watch needs an iPhone', async () => {
    const { watchLink } = await openUpgradeSheet();

    await runOutsideUi(() => watchLink.setState('unsupported'));

    expect(screen.getByText(/which needs an iPhone/)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('unlocks premium', async () => {
    const { settings } = await openUpgradeSheet();

    await pressButton('Unlock Premium');

    expect(screen.getByRole('heading', { name: 'Premium is unlocked' })).toBeOnTheScreen();
    expect((await settings.getSettings()).isPremium).toBe(true);
  });

  test('shows that it is working', async () => {
    const { premiumStore } = await openUpgradeSheet();
    premiumStore.behavior = 'pending';

    await pressButton('Unlock Premium');

    expect(screen.getByRole('button', { name: 'Unlock Premium' })).toBeBusy();
  });

  test('reports a store that never answers', async () => {
    const { clock, premiumStore } = await openUpgradeSheet();
    premiumStore.behavior = 'pending';
    await pressButton('Unlock Premium');

    await runOutsideUi(() => clock.advanceTimeMs(30_000));

    expect(screen.getByText('Premium wasn’t unlocked')).toBeOnTheScreen();
  });

  test('reports a failure and unlocks nothing', async () => {
    const { premiumStore, settings } = await openUpgradeSheet();
    premiumStore.behavior = 'failing';

    await pressButton('Unlock Premium');

    expect(screen.getByText('Premium wasn’t unlocked')).toBeOnTheScreen();
    expect((await settings.getSettings()).isPremium).toBe(false);
  });

  test('leads on to linking the watch', async () => {
    await openUpgradeSheet();
    await pressButton('Unlock Premium');

    await pressButton('Link watch');

    expect(screen.getByRole('heading', { name: 'Your watch is linked' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('unlocks premium for an entitled rider', async () => {
    const { premiumStore } = await openSettings();
    premiumStore.isEntitled = true;

    await pressButton('Restore purchase');

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openUpgradeSheet();

    await pressRestoreInSheet();

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('keeps premium when the store fails', async () => {
    const { premiumStore } = await openSettings({ isPremium: true, isWatchLinked: false });
    premiumStore.behavior = 'failing';

    await pressButton('Restore purchase');

    expect(screen.getByText('Premium couldn’t be checked')).toBeOnTheScreen();
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });
});

describe('the watch status', () => {
  test.each([
    ['unsupported', 'Link watch, Needs an iPhone'],
    ['notPaired', 'Link watch, No watch found'],
    ['appNotInstalled', 'Link watch, Watch app not installed'],
    ['unreachable', 'Apple Watch, Out of reach'],
    ['reachable', 'Apple Watch, Linked'],
  ])('for %s reads "%s"', async (state, expectedName) => {
    const { watchLink } = await openSettings({ isPremium: true, isWatchLinked: true });

    await runOutsideUi(() => watchLink.setState(state));

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('says how to install a missing watch app', async () => {
    const { watchLink } = await openSettings({ isPremium: true, isWatchLinked: false });
    await runOutsideUi(() => watchLink.setState('appNotInstalled'));

    await pressButton(/^Link watch/);

    expect(screen.getByRole('heading', { name: 'Install the watch app' })).toBeOnTheScreen();
  });

  test('offers Link watch again after Unlink watch', async () => {
    await openSettings({ isPremium: true, isWatchLinked: true });
    await pressButton(/^Apple Watch/);

    await pressButton('Unlink watch');

    expect(screen.getByRole('button', { name: 'Link watch' })).toBeOnTheScreen();
  });
});
