import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices } from '../createTestServices';
import { pressButton, renderApp, runOutsideUi, typeText } from '../renderApp';

async function renderAppWithLesson(initialUrl: string) {
  const testServices = createTestServices();
  await saveTestLesson(testServices, { id: 'lesson' });
  await renderApp(testServices, { initialUrl });
}

function openStartLink() {
  return runOutsideUi(() => router.navigate('/start?lessonId=lesson'));
}

test.each([
  ['a tab', '/lessons', /^Next lesson/],
  ['a stack screen', '/lesson/lesson', 'Delete lesson'],
])('a sheet of %s does not cover the screen that a link opens', async (_, initialUrl, buttonName) => {
  await renderAppWithLesson(initialUrl);
  await pressButton(buttonName);

  await openStartLink();

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a sheet does not cover another tab', async () => {
  await renderAppWithLesson('/lessons');
  await pressButton(/^Next lesson/);

  await runOutsideUi(() => router.navigate('/stats'));

  expect(screen.getByText('No rides to count yet')).toBeOnTheScreen();
});

test('a sheet returns with its screen', async () => {
  await renderAppWithLesson('/lesson/lesson');
  await pressButton('Delete lesson');
  await openStartLink();

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Delete this lesson?' })).toBeOnTheScreen();
});

describe('the unsaved changes confirmation', () => {
  async function openChangedForm() {
    await renderAppWithLesson('/lessons');
    await pressButton('Add lesson');
    await typeText('Notes', 'Bring spurs');
  }

  test('does not cover the screen that a link opens', async () => {
    await openChangedForm();
    await pressButton('Cancel');

    await openStartLink();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('shows when a screen above the form dismisses both', async () => {
    await openChangedForm();
    await openStartLink();

    await runOutsideUi(() => router.dismissAll());

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
