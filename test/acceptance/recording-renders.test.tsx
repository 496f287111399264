import { fireEvent, screen } from '@testing-library/react-native';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { renderApp, runOutsideUi } from '../renderApp';

const ONE_FIX = { speedMps: 1.5, durationSec: 1 };

/** Eleven minutes at a walk: two closed chunks and the open one. */
async function openRecordingScreen() {
  const testServices = await startTestRide();
  await playSteadyTrack(testServices, { speedMps: 1.5, durationSec: 660 });
  await renderApp(testServices, { initialUrl: '/recording' });
  const [measuredView] = screen
    .getByLabelText('Route, coloured by gait')
    .findAll(({ props }) => props.onLayout);
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 358, height: 240 } } });
  return testServices;
}

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/** React gives an element a new props object each time that it renders it. */
async function listRenderedElements(operation: () => unknown) {
  const earlierProps = new Set(listHostElements().map((element) => element.props));
  await runOutsideUi(operation);
  return listHostElements().filter((element) => !earlierProps.has(element.props));
}

test('a fix renders the outline and the line of the open chunk, and no other path', async () => {
  const testServices = await openRecordingScreen();

  const elements = await listRenderedElements(() => playSteadyTrack(testServices, ONE_FIX));

  expect(elements.filter((element) => element.type === 'RNSVGPath')).toHaveLength(2);
});

test('a fix renders no control', async () => {
  const testServices = await openRecordingScreen();

  const elements = await listRenderedElements(() => playSteadyTrack(testServices, ONE_FIX));

  const roles = elements.map(({ props }) => props.role ?? props.accessibilityRole);
  expect(roles.filter((role) => role === 'button' || role === 'radio')).toEqual([]);
});

test('a fix renders no text but the live figures', async () => {
  const testServices = await openRecordingScreen();

  const elements = await listRenderedElements(() => playSteadyTrack(testServices, ONE_FIX));

  const texts = elements.flatMap((element) => element.children).filter((child) => typeof child === 'string');
  expect(texts).toEqual([
    '11:01',
    'Distance',
    '0.99',
    'km',
    'Speed',
    '5.4',
    'km/h',
    'Average',
    '5.4',
    'km/h',
  ]);
});

test('fixes render nothing while the app is in the background', async () => {
  const testServices = await openRecordingScreen();
  await runOutsideUi(() => testServices.appLifecycle.setState('background'));

  const elements = await listRenderedElements(() =>
    playSteadyTrack(testServices, { ...ONE_FIX, durationSec: 30 }),
  );

  expect(elements.map((element) => element.type)).toEqual([]);
});
