import type { TourContext } from './ScreenTour';

export async function visitLessons({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await app.openTab('Lessons');
  await inspectScreen('lessons-empty', 'No lessons yet');
  await app.pressButton('Add lesson');
  await app.getByRole('radio', 'Weekly').click();
  await app.fillField('Date', '2027-06-01');
  await app.pressButton('Save');
  await inspectScreen('lesson-invalid', /^Not saved yet/);
  await app.pressButton('Cancel');
  await app.pressButton('Discard changes');

  await panel.chooseOption('Notifications', 'Permission', 'Allowed');
  await panel.pressButton('Sample data', 'Load ten years of lessons');
  await inspectScreen('lessons', 'Today, 17:30');
  await app.pressButton(/^Next lesson/);
  await inspectScreen('lesson-sheet', 'Every week');
  await app.pressButton('Edit lesson');
  await app.fillField('Time', '18:00');
  await inspectScreen('lesson-edit', 'Delete lesson');
  await app.pressButton('Save');
  await inspectScreen('lesson-save-series', 'Save your changes');
  await app.getByRole('dialog', 'Save your changes').getByRole('button', { name: 'Cancel' }).click();
  await app.getByRole('radio', '2 weeks').click();
  await app.pressButton('Save');
  await inspectScreen('lesson-change-repeat', 'Change the following lessons?');
  await app
    .getByRole('dialog', /^Change/)
    .getByRole('button', { name: 'Cancel' })
    .click();
  await app.pressButton('Delete lesson');
  await inspectScreen('lesson-delete', /^Delete .*\?$/);
  await app.openRoute('/');
  await inspectScreen('rides-with-lesson', 'Jumping on Biscuit');
}

export async function visitStats({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await app.openTab('Stats');
  await inspectScreen('stats-empty', 'No rides to count yet');
  await panel.loadSampleRides();
  await inspectScreen('stats-month', 'By horse');
  await app.getByRole('radio', 'Week').click();
  await inspectScreen('stats-week', '7 Jun – 13 Jun');
  await app.getByRole('radio', 'Year').click();
  await inspectScreen('stats-year', '2027');
}
