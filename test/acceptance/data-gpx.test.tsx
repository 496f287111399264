import { screen } from '@testing-library/react-native';

import { buildRideGpx } from '../builders/buildGpx';
import { insertTestRide } from '../builders/buildRide';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, runOutsideUi } from '../renderApp';

/** Launches the import screen with `contentByName` waiting in the picker. The files are read from memory. */
function renderImport(contentByName, testServices = createTestServices()) {
  testServices.fileExchange.pickFiles = async () =>
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      sizeBytes: 1,
      readText: async () => content,
    }));
  return renderApp(testServices, { initialUrl: '/import' });
}

test('opens from Your data', async () => {
  const app = await renderApp(createTestServices(), { initialUrl: '/data' });

  await pressButton(/^Import GPX files/);

  expect(app.getPathname()).toBe('/import');
});

test('lists an imported ride in the report', async () => {
  await renderImport({ 'hack.gpx': buildRideGpx() });

  await pressButton('Choose GPX files');

  expect(screen.getByRole('button', { name: 'Morning ride, 9 Jun 2027, 3 min, 0.6 km' })).toBeOnTheScreen();
});

test('assigns the chosen horse', async () => {
  const testServices = createTestServices();
  await testServices.stable.addItem('horse', { name: 'Biscuit' });
  await renderImport({ 'hack.gpx': buildRideGpx() }, testServices);
  await pressByRole('radio', 'Biscuit');

  await pressButton('Choose GPX files');

  expect(screen.getByRole('button', { name: /^Biscuit, 9 Jun 2027/ })).toBeOnTheScreen();
});

test('says that a ride was already in the log', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices);
  await renderImport({ 'hack.gpx': buildRideGpx() }, testServices);

  await pressButton('Choose GPX files');

  expect(screen.getByText('1 ride was already in your log.\nNothing has changed.')).toBeOnTheScreen();
});

test.each([
  ['', /is empty/],
  ['name,date', /isn’t a GPX file/],
  [buildRideGpx().slice(0, 500), /is cut short/],
  [buildRideGpx().replace(/<time>.*?<\/time>/g, ''), /planned route/],
])('names the cause for refused file %#', async (content, expectedMessage) => {
  await renderImport({ 'bad.gpx': content });

  await pressButton('Choose GPX files');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('stays on the first step when the picker is cancelled', async () => {
  await renderImport({});

  await pressButton('Choose GPX files');

  expect(screen.getByRole('button', { name: 'Choose GPX files' })).toBeOnTheScreen();
});

test('shows which file is being read', async () => {
  await renderImport({ 'first.gpx': buildRideGpx(), 'slow.gpx': new Promise(() => {}) });

  await pressButton('Choose GPX files');

  expect(screen.getByRole('progressbar', { name: 'File 2 of 2' })).toBeOnTheScreen();
});

test('stops after the current file', async () => {
  let finishRead;
  const slowContent = new Promise((resolve) => (finishRead = resolve));
  await renderImport({ 'slow.gpx': slowContent, 'second.gpx': '' });
  await pressButton('Choose GPX files');

  await pressButton('Stop');
  await runOutsideUi(() => finishRead(buildRideGpx()));

  expect(screen.getByText('The import stopped with 1 file left.')).toBeOnTheScreen();
});
