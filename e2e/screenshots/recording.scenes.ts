import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('outdoor ride', async ({ app, panel, scenes }) => {
  await app.openRoute('/start');
  await app.pressButton('Add new horse');
  await app.fillField('Name', 'Biscuit');
  await app.pressButton('Save');
  await panel.chooseOption('Simulated ride', 'GPS signal', 'Lost');
  await app.pressButton('Start');
  await expect(app.getByText('Finding GPS')).toBeVisible();
  await scenes.captureScene('searching');

  await app.pressButton('Finish');
  await scenes.captureScene('too-short');
  await app.pressButton('Keep riding');

  await panel.chooseOption('Simulated ride', 'GPS signal', 'Good');
  await panel.skipMinutes(32);
  await scenes.captureScene('auto', { includeSmall: true });

  await app.getByRole('radio', 'Canter').click();
  await scenes.captureScene('manual');
  await app.pressButton('Back to Auto');

  await app.pressButton('Lock the screen');
  await scenes.captureScene('locked');
  await app.holdButton('Unlock the screen', 2000);

  await app.pressButton('Finish');
  await scenes.captureScene('finish', { includeSmall: true });
  await app.pressButton('Keep riding');

  await app.pressButton('Pause');
  await scenes.captureScene('paused');
  await app.pressButton('Resume');

  await app.pressButton(/^Back/);
  await scenes.captureScene('open-ride-bar');

  await panel.restartApp(20);
  await expect(app.getByText('Your ride was interrupted')).toBeVisible();
  await scenes.captureScene('interrupted', { includeSmall: true });
  await app.pressButton('Resume');

  await panel.chooseOption('Simulated ride', 'GPS signal', 'Lost');
  await panel.skipMinutes(1);
  await scenes.captureScene('gps-lost', { includeSmall: true });

  await panel.chooseOption('Location', 'Services', 'Off');
  await expect(app.getByText('Location services are off')).toBeVisible();
  await scenes.captureScene('services-off');
});

test('indoor ride', async ({ app, panel, scenes }) => {
  await app.openRoute('/start');
  await app.getByRole('switch', /Indoor arena/).click();
  await app.pressButton('Start');
  await expect(app.getByText('Tap a gait')).toBeVisible();
  await scenes.captureScene('indoor', { includeSmall: true });

  await app.getByRole('radio', 'Trot').click();
  await panel.skipMinutes(65);
  await scenes.captureScene('indoor-trot');
});

test('time-only ride', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Location', 'Permission', 'Denied');
  await app.openRoute('/start');
  await app.pressButton('Start');
  await expect(app.getByText('No GPS')).toBeVisible();
  await panel.skipMinutes(12);
  await scenes.captureScene('time-only', { includeSmall: true });
});
