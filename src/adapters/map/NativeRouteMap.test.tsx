import { act, render, screen } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { NativeRouteMap } from './NativeRouteMap';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    fitToCoordinates = mockFitToCoordinates;
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: jest.fn(() => null),
    Polyline: jest.fn(() => null),
    PROVIDER_GOOGLE: 'google',
  };
});

const PADDING = { top: 40, right: 0, bottom: 60, left: 0 };
const [WALK_COLOR, TROT_COLOR, CANTER_COLOR, UNKNOWN_COLOR] = ['#0B6FB8', '#C77800', '#9C1247', '#A39D91'];

/** Line `n` runs north from latitude `n * lengthDeg`. */
function buildLines(gaits, lengthDeg = 1) {
  return gaits.map((gait, index) => ({
    gait,
    coordinates: [
      { latitude: index * lengthDeg, longitude: 0 },
      { latitude: (index + 1) * lengthDeg, longitude: lengthDeg },
    ],
  }));
}

function buildChunks(gaits, lengthDeg = 1) {
  return [{ chunkIndex: 0, lines: buildLines(gaits, lengthDeg) }];
}

function renderMap(overrides = {}) {
  const props = {
    provider: 'google',
    chunks: buildChunks(['walk', 'trot']),
    isInteractive: false,
    padding: PADDING,
    onLoad: jest.fn(),
    ...overrides,
  };
  render(<NativeRouteMap {...props} />);
  const updateProps = (changes) => screen.rerender(<NativeRouteMap {...props} {...changes} />);
  return { onLoad: props.onLoad, updateProps };
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const listPolylineProps = () => screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props);
const listLineProps = () => listPolylineProps().filter((_props, index) => index % 2 === 1);
const listLineColors = () => listLineProps().map(({ strokeColor }) => strokeColor);
const getMarkerProps = (identifier) =>
  screen.UNSAFE_getAllByType(Marker).find(({ props }) => props.identifier === identifier).props;

function loadMap(layout = { width: 320, height: 300 }) {
  act(() => getMap().props.onLayout({ nativeEvent: { layout } }));
  act(() => getMap().props.onMapReady());
  act(() => getMap().props.onMapLoaded());
}

beforeEach(() => jest.clearAllMocks());

describe('lines', () => {
  test('draws each line in its gait color over a surface-colored outline', () => {
    renderMap();

    expect(listPolylineProps()).toMatchObject([
      { strokeColor: '#FFFFFF', strokeWidth: 9, zIndex: 1 },
      { strokeColor: WALK_COLOR, strokeWidth: 5, zIndex: 2 },
      { strokeColor: '#FFFFFF', strokeWidth: 9, zIndex: 3 },
      { strokeColor: TROT_COLOR, strokeWidth: 5, zIndex: 4 },
    ]);
  });

  test('dashes only an unknown line', () => {
    renderMap({ chunks: buildChunks(['walk', 'unknown']) });

    expect(listLineProps().map(({ lineDashPattern }) => lineDashPattern)).toEqual([undefined, [6, 6]]);
  });

  test('draws an arena with thin lines', () => {
    renderMap({ chunks: buildChunks(['walk'], 0.0001) });

    expect(listPolylineProps()).toMatchObject([{ strokeColor: 'transparent' }, { strokeWidth: 2.5 }]);
  });

  test('draws faster gaits on top in an arena, without moving an unknown line', () => {
    renderMap({ chunks: buildChunks(['canter', 'unknown', 'walk', 'trot'], 0.0001) });

    expect(listLineColors()).toEqual([WALK_COLOR, UNKNOWN_COLOR, TROT_COLOR, CANTER_COLOR]);
  });

  test('draws a highlight over the dimmed route', () => {
    renderMap({ highlightedLines: buildLines(['walk']) });

    expect(listLineColors()).toEqual(['#0B6FB84D', '#C778004D', WALK_COLOR]);
  });

  test('renders only the open chunk after a fix', () => {
    const [closedChunk] = buildChunks(['walk', 'trot']);
    const buildOpenChunk = () => ({ chunkIndex: 1, lines: buildLines(['canter']) });
    const { updateProps } = renderMap({ chunks: [closedChunk, buildOpenChunk()] });
    jest.mocked(Polyline).mockClear();

    updateProps({ chunks: [closedChunk, buildOpenChunk()] });

    expect(jest.mocked(Polyline).mock.calls.map(([{ zIndex }]) => zIndex)).toEqual([5, 6]);
  });
});

describe('markers', () => {
  test('marks the start and the end', () => {
    renderMap();

    expect(getMarkerProps('start').coordinate).toEqual({ latitude: 0, longitude: 0 });
    expect(getMarkerProps('end').coordinate).toEqual({ latitude: 2, longitude: 1 });
  });

  test('marks markerCoordinate', () => {
    renderMap({ markerCoordinate: { latitude: 1, longitude: 1 } });

    expect(getMarkerProps('selection')).toMatchObject({
      coordinate: { latitude: 1, longitude: 1 },
      opacity: 1,
    });
  });

  test('keeps every marker mounted and transparent before the first fix', () => {
    renderMap({ chunks: [] });

    expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.opacity)).toEqual([0, 0, 0]);
  });
});

describe('the native view', () => {
  test('is kept when a line is appended', () => {
    const { updateProps } = renderMap();
    const { instance } = getMap();

    updateProps({ chunks: buildChunks(['walk', 'trot', 'canter']) });

    expect(getMap().instance === instance).toBe(true);
  });

  test.each([
    ['a relabel', { chunks: buildChunks(['canter', 'trot']) }],
    ['a change of provider', { provider: 'apple' }],
  ])('is replaced after %s', (_description, changes) => {
    const { updateProps } = renderMap();
    const { instance } = getMap();

    updateProps(changes);

    expect(getMap().instance === instance).toBe(false);
  });

  test('is dark in dark mode', () => {
    const useColorScheme = jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');

    renderMap();
    useColorScheme.mockReturnValue('light');

    expect(getMap().props.userInterfaceStyle).toBe('dark');
  });

  test('receives no padding before it is ready', () => {
    renderMap();

    expect(getMap().props.mapPadding).toBeUndefined();
  });

  test('receives the padding when it is ready', () => {
    renderMap();

    act(() => getMap().props.onMapReady());

    expect(getMap().props.mapPadding).toEqual(PADDING);
  });
});

describe('onLoad', () => {
  test.each([
    ['apple', 1],
    ['google', 0],
  ])('when a map of %s is ready, is called %d times', (provider, expectedCallCount) => {
    const { onLoad } = renderMap({ provider });

    act(() => getMap().props.onMapReady());

    expect(onLoad).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('is called once although Google Maps draws tiles repeatedly', () => {
    const { onLoad } = renderMap();
    loadMap();

    act(() => getMap().props.onMapLoaded());

    expect(onLoad).toHaveBeenCalledTimes(1);
  });
});

describe('the camera', () => {
  test('follows a growing route', () => {
    const { updateProps } = renderMap();
    loadMap();

    updateProps({ chunks: buildChunks(['walk', 'trot', 'canter']) });

    expect(mockFitToCoordinates).toHaveBeenLastCalledWith(
      [
        { latitude: 0, longitude: 0 },
        { latitude: expect.closeTo(3, 4), longitude: expect.closeTo(1, 4) },
      ],
      { edgePadding: { top: 24, right: 24, bottom: 24, left: 24 }, animated: false },
    );
  });

  test('stays where the rider left it on an interactive map', () => {
    const { updateProps } = renderMap({ isInteractive: true });
    loadMap();
    mockFitToCoordinates.mockClear();

    updateProps({ chunks: buildChunks(['walk', 'trot', 'canter']) });

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });

  test('is fitted again when an interactive map is resized', () => {
    renderMap({ isInteractive: true });
    loadMap();
    mockFitToCoordinates.mockClear();

    act(() => getMap().props.onLayout({ nativeEvent: { layout: { width: 320, height: 568 } } }));

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('is not fitted when the padding covers the map', () => {
    renderMap();

    loadMap({ width: 320, height: 120 });

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });
});
