import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { downloadFile, uploadFiles } from '../support/fileTransfers';
import { test } from '../support/fixtures';
import type { PanelDriver } from '../support/PanelDriver';
import { finishRide } from '../support/rideSteps';

const MIN_PER_DAY = 24 * 60;
const LESSON_DURATION_MIN = 45;
const RESTORE_TIMEOUT_MS = 60_000;

async function startLessonFromReminder(app: AppDriver, panel: PanelDriver) {
  await panel.pressButton('Notifications', 'Tap “Lesson at 10:30”');
  await expect(app.getByText('Lesson · Today, 10:30')).toBeVisible();
  await expect(app.getByRole('radio', 'Otto')).toBeChecked();
}

async function rideIndoorLesson(app: AppDriver, panel: PanelDriver) {
  await app.pressButton('Start');
  await app.getByRole('radio', 'Trot').click();
  await panel.backgroundApp(LESSON_DURATION_MIN);
  await finishRide(app);
}

test('a month of riding reaches a new phone whole', async ({ app, page, panel }) => {
  test.slow();
  // With the clock stopped, each duration is exact at any machine speed.
  await panel.chooseOption('Time', 'Speed', 'Stopped');

  await test.step('add three horses', async () => {
    await app.openTab('Settings');
    await app.pressButton(/^Horses/);
    for (const name of ['Biscuit', 'Juniper', 'Otto']) {
      await app.pressButton('Add new horse');
      await app.fillField('Name', name);
      await app.pressButton('Save');
      await expect(app.getByRole('button', new RegExp(`^${name}`))).toBeVisible();
    }
    await app.pressButton('Back');
  });

  await test.step('add a weekly lesson', async () => {
    await app.openTab('Lessons');
    await app.pressButton('Add lesson');
    await app.fillField('Date', '2027-06-10');
    await app.fillField('Time', '10:30');
    await app.getByRole('radio', 'Weekly').click();
    await app.getByRole('radio', 'Otto').click();
    await app.pressButton('Save');
    await expect(app.getByRole('button', /^Next lesson, Today, 10:30/)).toBeVisible();
  });

  await test.step('ride it indoors, from its reminder', async () => {
    await panel.restartApp(40);
    await startLessonFromReminder(app, panel);
    await app.getByRole('switch', /Indoor arena/).click();
    await rideIndoorLesson(app, panel);
    await app.fillField('Work on next time', 'Softer hands');
    await app.pressButton('Done');
    await expect(app.getByRole('group', /^Trot, .*45:00, 100%$/)).toBeVisible();
  });

  await test.step('hack out, lose the signal and forget to stop', async () => {
    await panel.restartApp(2 * MIN_PER_DAY - LESSON_DURATION_MIN);
    await app.pressButton('Start ride');
    await app.getByRole('radio', 'Biscuit').click();
    await expect(app.getByRole('switch', /Indoor arena/)).not.toBeChecked();
    await app.pressButton('Start');
    await expect(app.getByRole('button', 'Pause')).toBeVisible();
    await panel.backgroundApp(10);
    await panel.chooseOption('Simulated ride', 'GPS signal', 'Lost');
    await panel.backgroundApp(5);
    await panel.chooseOption('Simulated ride', 'GPS signal', 'Good');
    await panel.backgroundApp(5);
    await panel.chooseOption('Simulated ride', 'Horse', 'Standing still');
    await panel.backgroundApp(20);
    await panel.chooseOption('Simulated ride', 'Horse', 'Moving');
    await finishRide(app);
  });

  await test.step('trim the hack and label the time without GPS', async () => {
    await app.pressButton('Trim the last 20 min');
    await app.getByRole('radio', 'Relabel').click();
    await expect(async () => {
      await app.pressButton('Next part');
      await expect(app.getByText(/^No GPS · /)).toBeVisible({ timeout: 1000 });
    }).toPass({ intervals: [0] });
    await app.getByRole('radio', 'Walk').click();
    await app.pressButton('Save');
    await app.pressButton('Done');
    await expect(app.getByRole('group', 'Ride time, 20 min')).toBeVisible();
    await expect(app.getByRole('group', /^No GPS/)).toBeHidden();
  });

  await test.step("ride the next week's lesson", async () => {
    await panel.restartApp(5 * MIN_PER_DAY - 40);
    await startLessonFromReminder(app, panel);
    await expect(app.getByText('Softer hands')).toBeVisible();
    await expect(app.getByRole('switch', /Indoor arena/)).toBeChecked();
    await rideIndoorLesson(app, panel);
  });

  await test.step('link the watch and ride from the wrist', async () => {
    await panel.restartApp(9 * MIN_PER_DAY);
    await app.openTab('Settings');
    await app.pressButton(/^Link watch/);
    await app.pressButton('Unlock Premium');
    await app.pressButton('Link watch');
    await expect(app.getByText('Your watch is linked')).toBeVisible();
    await app.pressButton('Back');
    await panel.pressButton('Watch', 'Start ride');
    await app.pressButton(/^Return to your ride/);
    await panel.backgroundApp(10);
    await panel.pressButton('Watch', 'Stop');
    await app.pressButton('Done');
    await expect(app.getByRole('img', /^Heart rate chart/)).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('read the month in miles', async () => {
    await app.getByRole('radio', 'mi').click();
    await app.openTab('Stats');
    await expect(app.getByRole('group', /^Ride time, 2 h\b/)).toBeVisible();
    await expect(app.getByRole('group', /^Distance, [\d.]+ mi/)).toBeVisible();
  });

  await test.step('lock the log', async () => {
    await app.openTab('Settings');
    await app.getByRole('switch', /App lock/).click();
    await expect(app.getByRole('switch', /App lock/)).toBeChecked();
    await panel.chooseOption('Lock', 'Scan', 'Fails');
    await panel.backgroundApp(2);
    await expect(app.getByText('Your log is locked')).toBeVisible();
    await panel.chooseOption('Lock', 'Scan', 'Succeeds');
    await app.pressButton('Unlock');
  });

  await test.step('move to a new phone', async () => {
    await app.pressButton(/^Back up, import and export/);
    const backup = await downloadFile(page, () => app.pressButton('Back up now'));
    await expect(app.getByText('Backup made')).toBeVisible();
    await expect(app.getByText('No backup yet')).toBeHidden();
    await panel.reinstallApp();
    await panel.restartApp(17 * MIN_PER_DAY);
    await app.pressButton('Restore or import rides');
    await uploadFiles(page, () => app.pressButton('Restore a backup'), backup);
    await app.pressButton('Restore');
    await expect(app.getByText('Your log is back')).toBeVisible({ timeout: RESTORE_TIMEOUT_MS });
    await app.pressButton('See your rides');

    await app.openTab('Stats');
    await expect(app.getByRole('group', /^Ride time, 2 h\b/)).toBeVisible();
    await expect(app.getByRole('group', /^Distance, [\d.]+ mi/)).toBeVisible();
    await app.openTab('Lessons');
    await expect(app.getByRole('button', /^Next lesson, .*1 July, 10:30, .*Otto/)).toBeVisible();
  });
});
