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
