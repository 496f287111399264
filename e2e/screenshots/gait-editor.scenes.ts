import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { dragHandle, finishAndOpenEditor, finishRide, recordRide } from '../support/rideSteps';

test('relabel, speeds and trim', async ({ app, panel, scenes }) => {
  await recordRide(app, panel, 47);
  await finishAndOpenEditor(app);
  for (let step = 0; step < 3; step++) await app.pressButton('Next part');
  await scenes.captureScene('relabel', { includeSmall: true });

  await app.getByRole('radio', 'Canter').click();
  await app.pressButton('Zoom in');
  await dragHandle(app.getByRole('slider', 'End'), { x: 30 });
  await scenes.captureScene('zoomed');

  await app.pressButton('Learn from your corrections');
  await scenes.captureScene('learn', { includeSmall: true });
  await app.pressButton('Not now');
  await app.pressButton('Reset to detected');
  await scenes.captureScene('reset');
  await app.pressButton('Reset');

  await app.getByRole('radio', 'Speeds').click();
  await scenes.captureScene('speeds', { includeSmall: true });
  await dragHandle(app.getByRole('slider', 'Canter from'), { y: 18 });
  await app.getByRole('switch', /Remember for Biscuit/).click();
  await app.scrollScreen(600);
  await scenes.captureScene('speeds-changed');

  await app.getByRole('radio', 'Trim').click();
  await dragHandle(app.getByRole('slider', 'Start'), { x: 30 });
  await dragHandle(app.getByRole('slider', 'End'), { x: -60 });
  await scenes.captureScene('trim', { includeSmall: true });
});

test('a long ride that ends in a halt', async ({ app, panel, scenes }) => {
  await recordRide(app, panel, 180);
  await panel.chooseOption('Simulated ride', 'Horse', 'Standing still');
  await panel.backgroundApp(25);
  await finishRide(app);
  await expect(app.getByText('Forgot to stop?')).toBeVisible();
  await scenes.captureScene('trim-suggestion');

  await app.pressButton(/^Trim the last/);
  await expect(app.getByRole('slider', 'End')).toBeVisible();
  await scenes.captureScene('trim-suggested');
  await app.getByRole('radio', 'Relabel').click();
  await app.getByRole('img', /^Gait timeline/).click();
  await scenes.captureScene('long-relabel');
  await app.pressButton('Zoom in');
  await scenes.captureScene('long-zoomed');
  await app.getByRole('radio', 'Speeds').click();
  await scenes.captureScene('long-speeds');
});

test('an indoor ride', async ({ app, panel, scenes }) => {
  await app.pressButton('Start ride');
  await app.getByRole('switch', /Indoor/).click();
  await app.pressButton('Start');
  await expect(app.getByRole('button', 'Pause')).toBeVisible();
  await panel.skipMinutes(40);
  await finishAndOpenEditor(app);
  await dragHandle(app.getByRole('slider', 'End'), { x: -220 });
  await app.getByRole('radio', 'Walk').click();
  await scenes.captureScene('indoor');

  await app.openRoute('/ride/unknown/gaits');
  await expect(app.getByText('No gaits to edit')).toBeVisible();
  await scenes.captureScene('not-found');
});
