import { expect } from '@playwright/test';

import { MAX_NOTES_LENGTH } from '../../src/domain/text/optionalTextSchema';
import { test } from '../support/fixtures';
import { finishRide } from '../support/rideSteps';

const LONG_NAMES = {
  horse: 'Ballyhooley Midnight Thunderstorm Second',
  discipline: 'Cross-country schooling clinic',
  instructor: 'Coach A from the Wednesday evening class',
};
const SENTENCE = 'Keep the inside leg on through the corner, and half-halt before every transition. ';
const LONGEST_TEXT = SENTENCE.repeat(MAX_NOTES_LENGTH / SENTENCE.length + 1).slice(0, MAX_NOTES_LENGTH);

test('an arena ride with the longest names and notes', async ({ app, panel, scenes }) => {
  test.slow();
  await panel.chooseOption('Simulated ride', 'Route', 'Arena lesson');
  await app.pressButton('Start ride');
  for (const [kind, name] of Object.entries(LONG_NAMES)) {
    await app.pressButton(`Add new ${kind}`);
    await app.fillField('Name', name);
    await app.pressButton('Save');
    await expect(app.getByRole('radio', name)).toBeChecked();
  }
  await app.pressButton('Start');
  await expect(app.getByText('GPS good')).toBeVisible();
  await panel.backgroundApp(65);
  await app.getByRole('radio', 'Canter').click();
  await scenes.captureScene('recording', { includeSmall: true });

  await finishRide(app);
  await scenes.captureScene('summary', { includeSmall: true });
  await app.fillField('Notes', LONGEST_TEXT);
  await app.fillField('Work on next time', LONGEST_TEXT.slice(0, 200));
  await scenes.captureScene('summary-notes');
  await app.pressButton('Done');
  await expect(app.getByRole('slider', 'Position in the ride')).toBeVisible();
  await scenes.captureScene('detail', { includeSmall: true });
  await app.scrollScreen(600);
  await scenes.captureScene('detail-notes');

  await app.pressButton(/^Open Ballyhooley/);
  await expect(app.getByText(/^Last ridden/)).toBeVisible();
  await scenes.captureScene('horse', { includeSmall: true });

  await app.openRoute('/start');
  await expect(app.getByText('Work on today')).toBeVisible();
  await scenes.captureScene('start', { includeSmall: true });
});
