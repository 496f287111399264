import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { dragHandle, finishAndOpenEditor, finishRide, recordRide } from '../support/rideSteps';

test('relabels a dragged range, and keeps it across a reload', async ({ app, panel }) => {
  await recordRide(app, panel, 20);
  await finishAndOpenEditor(app);

  await dragHandle(app.getByRole('slider', 'End'), { x: 300 });
  await app.getByRole('radio', 'Trot').click();
  await app.pressButton('Save');
  await expect(app.getByText('Ride updated')).toBeVisible();
  await app.reloadPage();

  await expect(app.getByRole('group', /^Trot, .*100%$/)).toBeVisible();
});

test('selects the segment under a tap', async ({ app, panel }) => {
  await recordRide(app, panel, 20);
  await finishAndOpenEditor(app);

  await app.getByRole('img', /^Gait timeline/).click({ position: { x: 85, y: 40 } });

  await expect(app.getByText(/^Part 2 of/)).toBeVisible();
});

test('undoes a threshold drag in one step', async ({ app, panel }) => {
  await recordRide(app, panel, 20);
  await finishAndOpenEditor(app);
  await app.getByRole('radio', 'Speeds').click();
  await dragHandle(app.getByRole('slider', 'Trot from'), { y: -45 });
  await expect(app.getByText('7.9 km/h')).toBeHidden();

  await app.pressButton('Undo');

  await expect(app.getByText('7.9 km/h')).toBeVisible();
  await expect(app.getByRole('button', 'Undo')).toBeDisabled();
});

test('trims a final halt from the summary', async ({ app, panel }) => {
  await recordRide(app, panel, 20);
  await panel.chooseOption('Simulated ride', 'Horse', 'Standing still');
  await panel.backgroundApp(30);
  await finishRide(app);

  await app.pressButton('Trim the last 30 min');
  await app.pressButton('Save');
  await app.pressButton('Close');

  await expect(app.getByRole('group', 'Ride time, 20 min')).toBeVisible();
  await expect(app.getByText('Forgot to stop?')).toBeHidden();
});
