import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('first ride', async ({ app, panel, scenes }) => {
  await app.openRoute('/start');
  await expect(app.getByText('Start will ask for your location')).toBeVisible();
  await scenes.captureScene('empty');

  await panel.chooseOption('Location', 'Permission', 'Denied');
  await expect(app.getByText('Location isn’t allowed')).toBeVisible();
  await scenes.captureScene('permission-denied', { includeSmall: true });

  await panel.chooseOption('Location', 'Permission', 'Always');
  await panel.chooseOption('Location', 'Accuracy', 'Approximate');
  await expect(app.getByText('Precise location is off')).toBeVisible();
  await scenes.captureScene('approximate');

  await panel.chooseOption('Location', 'Services', 'Off');
  await expect(app.getByText('Location services are off')).toBeVisible();
  await scenes.captureScene('services-off');
});

test('with last choices', async ({ app, panel, scenes }) => {
  await panel.loadSampleRides();
  await panel.chooseOption('Location', 'Permission', 'Always');
  await app.openRoute('/start');
  await expect(app.getByText('GPS ready')).toBeVisible();
  await scenes.captureScene('ready', { includeSmall: true });

  await app.getByRole('radio', 'Juniper').click();
  await app.getByRole('switch', /Indoor arena/).click();
  await scenes.captureScene('indoor');
});

test('thirty horses', async ({ app, panel, scenes }) => {
  await panel.pressButton('Sample data', 'Load 30 horses');
  await app.pressButton('Start ride');
  await expect(app.getByRole('button', 'All 30 horses')).toBeVisible();
  await scenes.captureScene('many-horses', { includeSmall: true });

  await app.pressButton('All 30 horses');
  await scenes.captureScene('all-horses', { includeSmall: true });
  await app.fillField('Search by name', 'zz');
  await scenes.captureScene('no-matching-horse');
});
