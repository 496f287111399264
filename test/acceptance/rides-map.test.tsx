import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createTestServices } from '../createTestServices';
import { pressButton, runOutsideUi } from '../renderApp';
import { renderRide } from '../renderRide';
import { stepHandle } from '../screenReader';

const HIDDEN = { includeHiddenElements: true };

function FakeMapView(props) {
  return <View testID="native-map" {...props} />;
}

function renderRideWithMap(providers = ['google', 'apple']) {
  return renderRide({}, createTestServices(), { nativeViews: { map: { providers, MapView: FakeMapView } } });
}

function queryNativeMap() {
  return screen.queryByTestId('native-map', HIDDEN);
}

function queryPlaceholderDistance() {
  return screen.queryByText('0.6 km');
}

async function finishLoading() {
  await runOutsideUi(() => queryNativeMap().props.onLoad());
}

test('shows the placeholder with the distance while the map loads', async () => {
  await renderRideWithMap();

  expect(queryPlaceholderDistance()).toBeOnTheScreen();
});

test('removes the placeholder once the map has loaded', async () => {
  await renderRideWithMap();

  await finishLoading();

  expect(queryPlaceholderDistance()).toBeNull();
});

test('keeps a loaded map past the timeout', async () => {
  const { clock } = await renderRideWithMap();
  await finishLoading();

  await runOutsideUi(() => clock.advanceTimeMs(8000));

  expect(queryNativeMap()).toHaveProp('provider', 'google');
});

test('tries the next provider after 8 s', async () => {
  const { clock } = await renderRideWithMap();

  await runOutsideUi(() => clock.advanceTimeMs(8000));

  expect(queryNativeMap()).toHaveProp('provider', 'apple');
});

test('keeps only the placeholder after the last provider times out', async () => {
  const { clock } = await renderRideWithMap(['google']);

  await runOutsideUi(() => clock.advanceTimeMs(8000));

  expect(queryNativeMap()).toBeNull();
  expect(queryPlaceholderDistance()).toBeOnTheScreen();
});

test('unmounts the map in the background', async () => {
  const { appLifecycle } = await renderRideWithMap();

  await runOutsideUi(() => appLifecycle.setState('background'));

  expect(queryNativeMap()).toBeNull();
});

test('unmounts the map under another screen', async () => {
  await renderRideWithMap();

  await pressButton('Edit ride');

  expect(queryNativeMap()).toBeNull();
});

test('lets the rider pan the full-screen map', async () => {
  await renderRideWithMap();

  await pressButton('Full-screen map');

  expect(queryNativeMap()).toHaveProp('isInteractive', true);
});

test('marks the position of the timeline cursor', async () => {
  await renderRideWithMap();

  await stepHandle('Position in the ride', 1);

  const { chunks, markerCoordinate } = queryNativeMap().props;
  const [walkStart, walkEnd] = chunks[0].lines[0].coordinates;
  const fraction =
    (markerCoordinate.longitude - walkStart.longitude) / (walkEnd.longitude - walkStart.longitude);
  expect(fraction).toBeCloseTo(0.5, 1);
});
