import { finishRide, recordRide } from '../rideSteps';
import type { TourContext } from './ScreenTour';

export async function visitRecording({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await inspectScreen('rides-empty', 'No rides yet');
  await app.pressButton('Start ride');
  await inspectScreen('start-first', 'Start will ask for your location');
  await app.pressButton('Start');
  await app.pressButton('Finish');
  await inspectScreen('too-short', 'Keep riding');
  await app.pressButton('Keep riding');
  await panel.backgroundApp(12);
  await inspectScreen('recording', 'GPS good');
  await app.pressButton('Lock the screen');
  await inspectScreen('touch-lock', 'Hold to unlock');
  await app.holdButton('Unlock the screen', 3000);
  await app.pressButton('Pause');
  await inspectScreen('paused', 'Resume');
  await app.pressButton('Resume');
  await app.pressButton(/^Back/);
  await inspectScreen('open-ride-bar', 'Settings');

  await panel.restartApp(20);
  await inspectScreen('interrupted', 'Your ride was interrupted');
  await app.pressButton('Finish');
  await inspectScreen('finish', 'Save ride');
  await app.pressButton('Save ride');
  await inspectScreen('summary', 'Ride saved');

  await panel.chooseOption('Location', 'Permission', 'Denied');
  await app.openRoute('/start');
  await inspectScreen('start-denied', 'Location isn’t allowed');
  await app.getByRole('switch', /Indoor arena/).click();
  await app.pressButton('Start');
  await inspectScreen('recording-indoor', 'Tap a gait');
}

export async function visitRideLists({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await panel.loadSampleRides();
  await inspectScreen('rides', 'Biscuit');
  await app.pressButton('Start ride');
  await inspectScreen('start', 'Indoor arena');
  await app.pressButton('Cancel');
  await app.pressButton('Add a past ride');
  await inspectScreen('past-ride', 'Ride time');
  await app.fillField('Distance', 'far');
  await app.pressButton('Cancel');
  await inspectScreen('discard-changes', 'Discard your changes?');
  await app.pressButton('Keep editing');
  await app.fillField('Distance', '4');
  await app.pressButton('Save');
  await inspectScreen('past-ride-detail', 'Weather unavailable');
  await app.pressButton('Edit ride');
  await inspectScreen('past-ride-edit', 'Save');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Search rides');
  await inspectScreen('search', /^\d+ rides · /);
  await app.pressButton('Filter by horse, any');
  await inspectScreen('search-filter', 'Otto');
  await app.getByRole('radio', 'Otto').click();
  await app.fillField('Search notes and names', 'polo');
  await inspectScreen('search-empty', 'Nothing found');
  await app.openRoute('/no/such/page');
  await inspectScreen('not-found', 'Off the bridleway');
}

export async function visitRideDetail({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await panel.chooseOption('Location', 'Permission', 'Always');
  await panel.chooseOption('Premium', 'Premium', 'Granted');
  await panel.pressButton('Watch', 'Start ride');
  await panel.backgroundApp(12);
  await app.pressButton(/^Return to your ride/);
  await inspectScreen('recording-heart', 'Heart');
  await panel.pressButton('Watch', 'Stop');
  await app.pressButton('Done');
  await inspectScreen('detail', 'Heart rate');
  await app.pressButton('Full-screen map');
  await inspectScreen('map', 'Walk');
  await app.pressButton('Close map');
  await app.pressButton('Edit ride');
  await inspectScreen('ride-edit', 'Edit ride');
  await app.pressButton('Cancel');
  await app.pressButton('Edit weather');
  await inspectScreen('weather', 'Conditions');
  await app.pressButton('Cancel');
  await app.pressButton('Add notes');
  await inspectScreen('notes', 'Ride notes');
  await app.pressButton('Done');
  await app.pressButton('Share ride');
  await inspectScreen('share', 'Share picture');
  await app.pressButton('Back');
  await app.pressButton('Delete ride');
  await inspectScreen('ride-delete', 'Keep ride');
}

export async function visitGaitEditor({ app, panel, inspectScreen }: TourContext): Promise<void> {
  await recordRide(app, panel, 47);
  await panel.chooseOption('Simulated ride', 'Horse', 'Standing still');
  await panel.backgroundApp(20);
  await finishRide(app);
  await inspectScreen('trim-suggestion', 'Forgot to stop?');
  await app.pressButton(/^Trim the last/);
  await inspectScreen('trim', 'Relabel');
  await app.getByRole('radio', 'Speeds').click();
  await inspectScreen('speeds', 'Remember for Biscuit');
  await app.getByRole('radio', 'Relabel').click();
  for (let step = 0; step < 3; step++) await app.pressButton('Next part');
  await app.getByRole('radio', 'Canter').click();
  await inspectScreen('relabel', 'Learn');
  await app.pressButton('Learn from your corrections');
  await inspectScreen('learn', 'Not now');
  await app.pressButton('Not now');
  await app.pressButton('Reset to detected');
  await inspectScreen('reset-gaits', 'Reset');
}
