import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.describe('with a store that fails', () => {
  test.use({ expectedErrorPattern: /FakePremiumStore/ });

  test('upgrade', async ({ app, panel, scenes }) => {
    await app.openTab('Settings');
    await app.getByText('Restore purchase').scrollIntoViewIfNeeded();
    await scenes.captureScene('settings-free', { includeSmall: true });

    await app.pressButton(/^Link watch/);
    await scenes.captureScene('upgrade', { includeSmall: true });

    await app
      .getByRole('dialog', /Premium/)
      .getByRole('button', { name: 'Restore purchase' })
      .click();
    await expect(app.getByText('Nothing to restore')).toBeVisible();
    await scenes.captureScene('nothing-to-restore', { includeSmall: true });

    await panel.chooseOption('Premium', 'Store', 'Fails');
    await app.pressButton('Unlock Premium');
    await expect(app.getByText('Premium wasn’t unlocked')).toBeVisible();
    await scenes.captureScene('upgrade-failed');

    await panel.chooseOption('Watch', 'Link', 'Android');
    await panel.chooseOption('Premium', 'Store', 'No answer');
    await app.pressButton('Unlock Premium');
    await scenes.captureScene('upgrade-working-android');
  });
});

test('link', async ({ app, panel, scenes }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Link watch/);
  await app.pressButton('Unlock Premium');
  await expect(app.getByText('Premium is unlocked')).toBeVisible();
  await scenes.captureScene('unlocked');

  await app.pressButton('Link watch');
  await expect(app.getByText('Your watch is linked')).toBeVisible();
  await scenes.captureScene('linked', { includeSmall: true });

  for (const [option, sceneName, title] of [
    ['Disconnected', 'out-of-reach', 'Your watch is out of reach'],
    ['No app', 'app-not-installed', 'Install the watch app'],
    ['No watch', 'no-watch', 'No watch found'],
    ['Android', 'android', 'The watch needs an iPhone'],
  ] as const) {
    await panel.chooseOption('Watch', 'Link', option);
    await expect(app.getByRole('heading', title)).toBeVisible();
    await scenes.captureScene(sceneName);
  }

  await panel.chooseOption('Watch', 'Link', 'Connected');
  await app.pressButton('Back');
  await scenes.captureScene('settings-linked');

  await app.pressButton(/^Apple Watch/);
  await app.pressButton('Unlink watch');
  await expect(app.getByText('Ride with your watch')).toBeVisible();
  await scenes.captureScene('not-linked');
});

test('ride', async ({ app, panel, page, scenes }) => {
  await panel.chooseOption('Location', 'Permission', 'Always');
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await app.openRoute('/start');
  await panel.pressButton('Watch', 'Start ride');
  await panel.skipMinutes(10);
  await expect(app.getByRole('group', /^Heart, /)).toBeVisible();
  await scenes.captureScene('recording', { includeSmall: true });

  await panel.operatePanel(async () => {
    await page.getByRole('group', { name: 'Watch face' }).scrollIntoViewIfNeeded();
    await scenes.captureScene('control-panel');
  });

  await panel.chooseOption('Watch', 'Link', 'Disconnected');
  await panel.skipMinutes(2);
  await panel.chooseOption('Watch', 'Link', 'Connected');
  await panel.skipMinutes(8);
  await panel.pressButton('Watch', 'Stop');
  await app.pressButton('Done');
  await app.getByRole('button', 'Delete ride').scrollIntoViewIfNeeded();
  await scenes.captureScene('heart-rate');

  await app.getByRole('slider', 'Position in the heart rate chart').click({ position: { x: 110, y: 40 } });
  await expect(app.getByText(/^\d+ bpm · /)).toBeVisible();
  await scenes.captureScene('heart-rate-cursor', { includeSmall: true });
});

test('late stop', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Location', 'Permission', 'Always');
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await app.openRoute('/start');
  await panel.pressButton('Watch', 'Start ride');
  await panel.skipMinutes(10);
  await panel.chooseOption('Watch', 'Link', 'Disconnected');
  await panel.pressButton('Watch', 'Stop');
  await panel.skipMinutes(5);
  await panel.chooseOption('Watch', 'Link', 'Connected');
  await expect(app.getByText('5 min trimmed')).toBeVisible();
  await scenes.captureScene('late-stop-summary', { includeSmall: true });

  await app.pressButton('Done');
  await expect(app.getByRole('button', 'Edit ride')).toBeVisible();
  await scenes.captureScene('late-stop-detail');
});

test('indoor ride', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await app.openTab('Settings');
  await app.pressButton(/^Link watch/);
  await expect(app.getByText('Your watch is linked')).toBeVisible();
  await app.openRoute('/start');
  await app.getByRole('switch', /Indoor arena/).click();
  await app.pressButton('Start');
  await expect(app.getByRole('timer', /^Ride time/)).toBeVisible();
  await panel.skipMinutes(2);
  await expect(app.getByRole('group', /^Heart, /)).toBeVisible();
  await scenes.captureScene('recording-indoor', { includeSmall: true });
});
