import { simulateGpx } from '../../../dev/simulation/simulateGpx';
import { chooseGpxFiles } from '../chooseGpxFiles';
import { downloadFile, uploadFiles } from '../fileTransfers';
import type { TourContext } from './ScreenTour';

export async function visitStable({ app, page, panel, inspectScreen }: TourContext): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(/^Disciplines/);
  await inspectScreen('disciplines-empty', 'No disciplines yet');
  await app.pressButton('Back');
  await panel.loadSampleRides();
  await app.pressButton(/^Instructors/);
  await app.pressButton('Coach A');
  await app.pressButton('Delete instructor');
  await inspectScreen('instructor-delete', 'Delete Coach A?');

  await app.openRoute('/stable/horse');
  await inspectScreen('horses', 'Biscuit');
  await app.pressButton('Add new horse');
  await app.pressButton('Save');
  await inspectScreen('horse-form', 'Enter a name.');
  await app.pressButton('Cancel');
  await app.pressButton(/^Biscuit/);
  await inspectScreen('horse', /^Last ridden/);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('Add photo')]);
  await fileChooser.setFiles('assets/icon.png');
  await app.pressButton('Change photo');
  await inspectScreen('horse-photo', 'Remove photo');
  await app.pressButton('Remove photo');
  await app.pressButton(/^Gait speeds/);
  await inspectScreen('horse-speeds', 'Canter from');

  await panel.pressButton('Sample data', 'Load 30 horses');
  await app.openRoute('/start');
  await app.pressButton(/^All \d+ horses/);
  await inspectScreen('all-horses', 'Horses');
}

export async function visitSettings({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await app.openTab('Settings');
  await inspectScreen('settings', 'App lock');
  await app.pressButton(/^Gait speeds/);
  await inspectScreen('gait-speeds', 'Canter from');
  await app.pressButton('Cancel');
  await app.pressButton('Your privacy');
  await inspectScreen('privacy', 'Your privacy');
  await app.pressButton('Back');
  await app.pressButton(/^About/);
  await inspectScreen('about', 'Typefaces');
  await app.pressButton('Back');
  await app.pressButton(/^Link watch/);
  await inspectScreen('upgrade', 'Unlock Premium');
  await app.pressButton('Unlock Premium');
  await inspectScreen('premium-unlocked', 'Premium is unlocked');
  await app.pressButton('Link watch');
  await inspectScreen('watch', 'Your watch is linked');
  await app.pressButton('Back');

  await panel.chooseOption('Lock', 'Enrolled', 'Passcode');
  await app.getByRole('switch', /App lock/).click();
  await inspectScreen('lock-not-enrolled', 'Not now');
  await app.pressButton('Not now');
  await panel.chooseOption('Lock', 'Enrolled', 'Biometrics');
  await app.getByRole('switch', /App lock/).click();
  await panel.chooseOption('Lock', 'Scan', 'Fails');
  await panel.backgroundApp(2);
  await inspectScreen('lock', 'Your log is locked');
}

export async function visitData({ app, page, inspectScreen }: TourContext): Promise<void> {
  await app.openRoute('/import');
  await inspectScreen('import', 'Choose GPX files');
  await chooseGpxFiles(page, app, {
    'Hack.gpx': simulateGpx({
      kind: 'hack',
      seed: 1,
      startTimestampMs: Date.UTC(2027, 4, 1),
      durationSec: 600,
    }),
    'Route.gpx': '<gpx><rte/></gpx>',
  });
  await inspectScreen('import-report', 'Import more');

  await app.openRoute('/data');
  await inspectScreen('data', 'No backup yet');
  const backup = await downloadFile(page, () => app.pressButton('Back up now'));
  await app.openRoute('/settings/delete-all');
  await app.fillField('Type “DELETE” to confirm', 'DELETE');
  await inspectScreen('delete-all', '1 ride');
  await app.pressButton('Delete everything');
  await app.pressButton('Restore or import rides');
  await uploadFiles(page, () => app.pressButton('Restore a backup'), backup);
  await inspectScreen('restore-preview', 'Restore this backup?');
  await app.pressButton('Restore');
  await inspectScreen('restored', 'Your log is back');
}
