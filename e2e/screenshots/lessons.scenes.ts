import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('first lesson', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Notifications', 'If asked', 'Deny');
  await panel.chooseOption('Notifications', 'Exact alarms', 'Android setting');
  await panel.chooseOption('Calendar', 'If asked', 'Deny');
  await app.openTab('Lessons');
  await expect(app.getByText('No lessons yet')).toBeVisible();
  await scenes.captureScene('empty');

  await app.pressButton('Add lesson');
  await expect(app.getByText('New lesson')).toBeVisible();
  await scenes.captureScene('form-new', { includeSmall: true });

  await app.getByRole('radio', 'Weekly').click();
  await scenes.captureScene('form-repeat-count');
  await app.getByRole('radio', 'On a date').click();
  await scenes.captureScene('form-repeat-date');
  await app.scrollScreen(2000);
  await scenes.captureScene('form-end', { includeSmall: true });

  await app.getByRole('radio', 'Never').click();
  await app.fillField('Date', '2027-06-01');
  await app.pressButton('Save');
  await expect(app.getByText(/^Not saved yet/)).toBeVisible();
  await scenes.captureScene('form-past');

  await app.fillField('Date', '2027-06-11');
  await app.pressButton('Save');
  await expect(app.getByText('Calendar access is off')).toBeVisible();
  await scenes.captureScene('permissions-denied', { includeSmall: true });

  await panel.restartApp(26 * 60);
  await app.openTab('Lessons');
  await expect(app.getByText('Add your next lesson')).toBeVisible();
  await scenes.captureScene('nothing-upcoming');
});

test('ten years of lessons', async ({ app, panel, scenes }) => {
  await panel.chooseOption('Notifications', 'Permission', 'Allowed');
  await panel.chooseOption('Calendar', 'Permission', 'Allowed');
  await panel.pressButton('Sample data', 'Load ten years of lessons');
  await expect(app.getByText('Jumping on Biscuit')).toBeVisible();
  await scenes.captureScene('today-on-rides', { includeSmall: true });

  await app.pressButton('Start today’s lesson');
  await expect(app.getByText('Lesson · Today, 17:30')).toBeVisible();
  await scenes.captureScene('start');
  await app.pressButton('Cancel');

  await app.openTab('Lessons');
  await app.pressButton(/^Log ride for Tue,? 8 June 2027/);
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getByRole('button', /^View ride/)).toBeVisible();
  await app.scrollScreen(-2000);
  await scenes.captureScene('list', { includeSmall: true });

  await app.pressButton(/^Thu,? 3 June 2027/);
  await scenes.captureScene('sheet-past', { includeSmall: true });
  await app.pressButton('Close');

  await app.pressButton(/^Next lesson/);
  await scenes.captureScene('sheet-upcoming');
  await app.pressButton('Edit lesson');
  await expect(app.getByText('Edit lesson')).toBeVisible();
  await scenes.captureScene('form-edit');

  await app.fillField('Time', '18:00');
  await app.pressButton('Save');
  await scenes.captureScene('save-series');
  await app.getByRole('dialog', 'Save your changes').getByRole('button', { name: 'Cancel' }).click();

  await app.getByRole('radio', '2 weeks').click();
  await scenes.captureScene('form-new-repeat', { includeSmall: true });
  await app.pressButton('Save');
  await scenes.captureScene('save-new-repeat');
  await app
    .getByRole('dialog', 'Change the following lessons?')
    .getByRole('button', { name: 'Cancel' })
    .click();

  await app.pressButton('Delete lesson');
  await scenes.captureScene('delete-series', { includeSmall: true });
});

test('long names', async ({ app, scenes }) => {
  await app.openRoute('/lesson/new');
  await app.pressButton('Add new horse');
  await app.fillField('Name', 'Ballinamurra Midnight Serenade the Third');
  await app.pressButton('Save');
  await app.pressButton('Add new discipline');
  await app.fillField('Name', 'Working equitation over poles');
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'Working equitation over poles')).toBeChecked();
  await app.getByRole('radio', 'Weekly').click();
  await app.pressButton('Save');
  await app.openTab('Lessons');
  await expect(app.getByText('Show 6 more lessons')).toBeVisible();
  await scenes.captureScene('long-names', { includeSmall: true });
});
