import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRideGpx } from '../builders/buildGpx';
import { insertTestRide } from '../builders/buildRide';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices } from '../createTestServices';
import { flushUpdates, renderApp, runOutsideUi } from '../renderApp';
import { SAVING_BUTTONS, type SavingButton } from './savingButtons';

const TAP_INTERVAL_MS = 150;
const FAILURE_PATTERN = /couldn’t|wasn’t|aren’t saved|still linked|storage is full/;
const PREVIOUS_PATH = '/settings/about';

/** The screen is two above the Rides tab, so that going back twice shows in the path. */
async function openScreen({ arrange, url, prepare }: SavingButton) {
  const phone = createTestServices();
  await arrange?.(phone);
  const app = await renderApp(phone, { initialUrl: '/settings' });
  await runOutsideUi(() => router.push(PREVIOUS_PATH));
  await runOutsideUi(() => router.push(url));
  await prepare?.();
  app.sqliteDriver.executedSql.length = 0;
  return app;
}

function advanceToNextTap() {
  return act(() => jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS));
}

/** The second tap precedes any render. The third follows the write, which is faster than a finger. */
async function tapRepeatedly(buttonName: string | RegExp) {
  const button = screen.getByRole('button', { name: buttonName });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceToNextTap();
  fireEvent.press(button);
  await flushUpdates();
}

test.each(Object.entries(SAVING_BUTTONS))(
  'repeated taps %s write once and navigate once',
  async (_name, button) => {
    const { getPathname, sqliteDriver } = await openScreen(button);

    await tapRepeatedly(button.name);

    expect(sqliteDriver.executedSql.filter((sql) => button.writePattern.test(sql))).toHaveLength(1);
    expect(getPathname()).toMatch(button.expectedPath ?? PREVIOUS_PATH);
  },
);

test.each(Object.entries(SAVING_BUTTONS))(
  'a failed write %s is shown, and a retry succeeds',
  async (_name, button) => {
    const { getPathname, sqliteDriver } = await openScreen(button);
    sqliteDriver.shouldFail = (sql) => button.writePattern.test(sql);
    fireEvent.press(screen.getByRole('button', { name: button.name }));
    await flushUpdates();
    expect(screen.queryAllByRole('alert', { name: FAILURE_PATTERN })).not.toEqual([]);

    sqliteDriver.stopFailing();
    fireEvent.press(screen.getByRole('button', { name: button.name }));
    await flushUpdates();

    expect(screen.queryAllByRole('alert', { name: FAILURE_PATTERN })).toEqual([]);
    expect(getPathname()).toMatch(button.expectedPath ?? PREVIOUS_PATH);
  },
);

function doubleTap(buttonName: string | RegExp) {
  const button = screen.getByRole('button', { name: buttonName });
  fireEvent.press(button);
  fireEvent.press(button);
  return flushUpdates();
}

test.each([
  ['/data', /^Export a spreadsheet/],
  ['/ride/ride/share', /^Share picture/],
  ['/ride/ride/share', /^Export a GPX file/],
])('a double tap in %s on %s opens one share sheet', async (initialUrl, buttonName) => {
  const phone = createTestServices();
  await insertTestRide(phone, { id: 'ride' });
  await renderApp(phone, { initialUrl });

  await doubleTap(buttonName);

  expect(phone.fileExchange.sharedFiles).toHaveLength(1);
});

test('a double tap on Choose GPX files opens one picker', async () => {
  const { fileExchange } = await renderApp(createTestServices(), { initialUrl: '/import' });
  fileExchange.selectFile('hack.gpx', buildRideGpx());
  const pickFiles = jest.spyOn(fileExchange, 'pickFiles');

  await doubleTap('Choose GPX files');

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

describe('the second tap of a double tap does not undo', () => {
  async function doubleTapPauseButton(firstName: string, secondName: string) {
    fireEvent.press(screen.getByRole('button', { name: firstName }));
    await advanceToNextTap();
    fireEvent.press(screen.getByRole('button', { name: secondName }));
    await flushUpdates();
  }

  test('Pause', async () => {
    const { recorder } = await renderApp(await startTestRide(), { initialUrl: '/recording' });

    await doubleTapPauseButton('Pause', 'Resume');

    expect(recorder.status.getSnapshot()?.phase).toBe('paused');
  });

  test('Resume', async () => {
    const ride = await startTestRide();
    await ride.recorder.pauseRide();
    await renderApp(ride, { initialUrl: '/recording' });

    await doubleTapPauseButton('Resume', 'Pause');

    expect(ride.recorder.status.getSnapshot()?.phase).toBe('recording');
  });

  test('Resume of an interrupted ride', async () => {
    const ride = await startTestRide();
    await playSteadyTrack(ride, { speedMps: 1.5, durationSec: 5 });
    ride.clock.advanceTimeMs(600_000);
    const { recorder } = await renderApp(createTestServices(ride.adapters), { initialUrl: '/recording' });

    await doubleTapPauseButton('Resume', 'Pause');

    expect(recorder.status.getSnapshot()?.phase).toBe('recording');
  });
});
