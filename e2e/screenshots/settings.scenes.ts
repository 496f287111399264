import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('settings', async ({ app, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openTab('Settings');
  await scenes.captureScene('list', { includeSmall: true });
  await app.scrollScreen(2000);
  await scenes.captureScene('list-end', { includeSmall: true });

  await app.pressButton('Your privacy');
  await scenes.captureScene('privacy');
  await app.pressButton('Back');
  await app.pressButton(/About/);
  await scenes.captureScene('about');
  await app.pressButton('Back');

  await app.pressButton(/Gait speeds/);
  await scenes.captureScene('gait-speeds', { includeSmall: true });
  await app.fillField('Walk from', '0');
  await app.fillField('Trot from', '17');
  await app.pressButton('Save');
  await expect(app.getByText('Canter must start at a higher speed than trot.')).toBeVisible();
  await scenes.captureScene('gait-speeds-invalid');
});

test('delete all data', async ({ app, panel, scenes }) => {
  await panel.loadSampleRides();
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await expect(app.getByText(/^\d+ rides$/)).toBeVisible();
  await scenes.captureScene('delete-all', { includeSmall: true });
  await app.fillField('Type “DELETE” to confirm', 'DELETE');
  await scenes.captureScene('delete-all-confirmed');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All your data has been deleted')).toBeVisible();
  await scenes.captureScene('deleted');

  await app.openRoute('/start');
  await app.pressButton(/^Start/);
  await expect(app.getByRole('button', 'Pause')).toBeVisible();
  await app.openRoute('/settings/delete-all');
  await expect(app.getByText('Finish your ride first')).toBeVisible();
  await scenes.captureScene('delete-all-during-ride');
});

test.describe('without calendar access', () => {
  test.use({ expectedErrorPattern: /Calendar is unavailable/ });

  test('calendar events that cannot be deleted', async ({ app, panel, scenes }) => {
    await panel.chooseOption('Calendar', 'Permission', 'Allowed');
    await panel.pressButton('Sample data', 'Load ten years of lessons');
    await panel.restartApp();
    await panel.operatePanel((controls) => expect(controls.getByText(/^[1-9]\d* upcoming$/)).toBeVisible());
    await panel.chooseOption('Calendar', 'Permission', 'Denied');
    await app.openRoute('/settings/delete-all');
    await app.fillField('Type “DELETE” to confirm', 'DELETE');
    await app.pressButton('Delete everything');
    await expect(app.getByText('Your log has been deleted')).toBeVisible();
    await scenes.captureScene('leftover-events');
  });
});
