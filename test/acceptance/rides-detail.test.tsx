import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { insertTestRide } from '../builders/buildRide';
import { saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp } from '../renderApp';
import { renderRide } from '../renderRide';
import { stepHandle } from '../screenReader';

function getRouteColors() {
  const route = screen.getByRole('img', { name: 'Route, coloured by gait' });
  fireEvent(route, 'layout', { nativeEvent: { layout: { width: 390, height: 340 } } });
  const drawnGroups = within(route)
    .UNSAFE_getAllByType(G)
    .filter((group) => group.props.stroke && within(group).UNSAFE_queryAllByType(Path).length > 0);
  // The first group is the outline.
  return drawnGroups.slice(1).map((group) => group.props.stroke);
}

function getLegendColor(gaitLabel) {
  return within(screen.getByLabelText(new RegExp(`^${gaitLabel}, `)))
    .UNSAFE_getAllByType(View)
    .map((view) => StyleSheet.flatten(view.props.style)?.backgroundColor)
    .find(Boolean);
}

describe('a ride with three gaits', () => {
  test('shows ride time, distance and average speed', async () => {
    await renderRide();

    expect(screen.getByLabelText('Ride time, 3 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 0.6 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg speed, 11.4 km/h')).toBeOnTheScreen();
  });

  test('draws the route in the colors of the legend', async () => {
    await renderRide();

    expect(getRouteColors()).toEqual(['#0B6FB8', '#C77800', '#9C1247']);
    expect(['Walk', 'Trot', 'Canter'].map(getLegendColor)).toEqual(['#0B6FB8', '#C77800', '#9C1247']);
  });

  test('shows percentages that total 100', async () => {
    await renderRide();

    const percentages = screen.getAllByText(/^\d+%$/).map((text) => text.props.children[0]);

    expect(percentages).toEqual([35, 33, 32]);
  });

  test('shows the longest trot and canter, the transitions and the top speed', async () => {
    await renderRide();

    expect(screen.getByLabelText('Longest trot, 1:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest canter, 0:57')).toBeOnTheScreen();
    expect(screen.getByLabelText('Transitions, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top speed, 18.0 km/h')).toBeOnTheScreen();
  });

  test('opens a full-screen map with a legend', async () => {
    await renderRide();

    await pressButton('Full-screen map');

    expect(screen.getByLabelText('Legend')).toHaveTextContent('WalkTrotCanter');
  });
});

describe('a ride without a track', () => {
  test('shows no map and no distance', async () => {
    await renderRide({ isIndoor: true });

    expect(screen.queryByLabelText('Route, coloured by gait')).toBeNull();
    expect(screen.queryByText(/km/)).toBeNull();
  });

  test('says "Gait not recorded" indoors', async () => {
    await renderRide({ isIndoor: true });

    expect(screen.getByLabelText('Gait not recorded, 3:00, 100%')).toBeOnTheScreen();
  });

  test('says "Time only" and "No GPS" outdoors', async () => {
    await renderRide({ inputs: { points: [] } });

    expect(screen.getByText('Time only')).toBeOnTheScreen();
    expect(screen.getByLabelText('No GPS, 3:00, 100%')).toBeOnTheScreen();
  });
});

test('shows the time of the zone where the ride took place', async () => {
  await renderRide({ utcOffsetMin: 600 });

  expect(screen.getByText('Today, 19:00')).toBeOnTheScreen();
});

test('shows "(deleted)" for a deleted horse, discipline and instructor', async () => {
  await renderRide({ horseId: randomUUID(), disciplineId: randomUUID(), instructorId: randomUUID() });

  expect(screen.getByRole('heading', { name: '(deleted)' })).toBeOnTheScreen();
  expect(screen.getByText('(deleted) · Today, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('With (deleted)')).toBeOnTheScreen();
});

test('says that an unknown ride was not found', async () => {
  await renderApp(createTestServices(), { initialUrl: '/ride/unknown' });

  expect(screen.getByText('Ride not found')).toBeOnTheScreen();
});

test('keeps the totals when the track fails to load', async () => {
  const testServices = createTestServices();
  const rideId = await insertTestRide(testServices);
  testServices.sqliteDriver.shouldFail = (sql) => sql.includes('trackPoints');

  await renderApp(testServices, { initialUrl: `/ride/${rideId}` });

  expect(screen.getByText(/The route and timeline didn’t load/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 0.6 km')).toBeOnTheScreen();
});

describe('editing', () => {
  async function openEditorAndChooseHorse() {
    const testServices = createTestServices();
    await testServices.stable.addItem('horse', { name: 'Juniper' });
    await renderRide({}, testServices);
    await pressButton('Edit ride');
    await pressByRole('radio', 'Juniper');
    return testServices;
  }

  test('changes the horse', async () => {
    await openEditorAndChooseHorse();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Juniper' })).toBeOnTheScreen();
  });

  test('shows the change in the list', async () => {
    await openEditorAndChooseHorse();

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Juniper, Today/ })).toBeOnTheScreen();
  });

  test('asks before dropping a change', async () => {
    await openEditorAndChooseHorse();

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to the list without the ride', async () => {
    await renderRide();

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(screen.getByText('No rides yet')).toBeOnTheScreen();
  });

  test('keeps the ride on "Keep ride"', async () => {
    const { rides, rideId } = await renderRide();

    await pressButton('Delete ride');
    await pressButton('Keep ride');

    expect(await rides.getRide(rideId)).toMatchObject({ id: rideId });
  });

  test('says when it fails', async () => {
    const { sqliteDriver } = await renderRide();
    sqliteDriver.failAllWrites();

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(screen.getByText(/That couldn’t be deleted/)).toBeOnTheScreen();
  });
});

describe('the timeline with a screen reader', () => {
  const CURSOR_LABEL = 'Position in the ride';

  test('steps to the next segment', async () => {
    await renderRide();

    await stepHandle(CURSOR_LABEL, 2);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Trot · 1:33 · 10.8 km/h' });
  });

  test('steps back to the previous segment', async () => {
    await renderRide();

    await stepHandle(CURSOR_LABEL, 2);
    await stepHandle(CURSOR_LABEL, -1);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Walk · 0:31 · 5.4 km/h' });
  });
});

describe('the lesson of a ride', () => {
  async function renderLessonRide() {
    const testServices = createTestServices();
    const lessonId = await saveTestLesson(testServices, { id: 'lesson-1' });
    return renderRide({ lessonId }, testServices);
  }

  test('opens from the ride', async () => {
    const { getPathname } = await renderLessonRide();

    await pressButton('Lesson, Tomorrow, 10:00 · 1 h');

    expect(getPathname()).toBe('/lesson/lesson-1');
  });

  test('is no longer shown once deleted', async () => {
    await renderLessonRide();
    await pressButton(/^Lesson/);

    await pressButton('Delete lesson');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Edit gaits' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Lesson/ })).toBeNull();
  });
});
