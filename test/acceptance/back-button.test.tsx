import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertTestRide } from '../builders/buildRide';
import { startTestRide } from '../builders/startTestRide';
import { createTestServices } from '../createTestServices';
import { installBackButton } from '../installBackButton';
import { pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

afterEach(() => jest.restoreAllMocks());

describe('during a ride', () => {
  async function renderRecording() {
    const pressBackButton = installBackButton();
    return { ...(await renderApp(await startTestRide())), pressBackButton };
  }

  test('leaves the screen and keeps recording', async () => {
    const { getPathname, pressBackButton, recorder } = await renderRecording();

    await pressBackButton();

    expect(getPathname()).toBe('/');
    expect(recorder.status.getSnapshot().phase).toBe('recording');
  });

  test('closes the finish sheet and stays on the ride', async () => {
    const { pressBackButton } = await renderRecording();
    await pressButton('Finish');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('does nothing under the touch lock', async () => {
    const { pressBackButton } = await renderRecording();
    await pressButton('Lock the screen');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Unlock the screen' })).toBeOnTheScreen();
  });
});

describe('in a form', () => {
  /** `:ride` and `:horse` in `route` stand for the IDs of stored records. */
  async function renderForm(route: string) {
    const pressBackButton = installBackButton();
    const testServices = createTestServices();
    const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
    const rideId = await insertTestRide(testServices);
    const app = await renderApp(testServices);
    await runOutsideUi(() => router.push(route.replace(':ride', rideId).replace(':horse', horseId)));
    return { ...app, pressBackButton };
  }

  test.each([
    ['/lesson/new', () => typeText('Notes', 'Poles')],
    ['/ride/new', () => typeText('Distance', '4')],
    ['/ride/:ride/edit', () => pressByRole('radio', 'Biscuit')],
    ['/ride/:ride/gaits', () => pressByRole('radio', 'Halt')],
    ['/ride/:ride/weather', () => typeText('Temperature', '3')],
    ['/settings/gait-speeds', () => typeText('Trot from', '9')],
    ['/horse/:horse/speeds', () => typeText('Trot from', '9')],
    ['/stable/horse/:horse', () => typeText('Name', 'Otto')],
  ])('asks before dropping a change to %s', async (route, changeForm) => {
    const { pressBackButton } = await renderForm(route);
    await changeForm();

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('keeps the change after a second press', async () => {
    const { pressBackButton } = await renderForm('/lesson/new');
    await typeText('Notes', 'Poles');
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Poles');
  });

  test('leaves without asking when nothing changed', async () => {
    const { getPathname, pressBackButton } = await renderForm('/lesson/new');

    await pressBackButton();

    expect(getPathname()).toBe('/');
  });
});
