import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/time/duration';

import { saveTestLesson } from '../builders/saveTestLesson';
import { pressButton, pressByRole, renderApp, runOutsideUi } from '../renderApp';
import { createFaultyPhone, type FaultMode } from './createFaultyPhone';
import { PORT_SCENARIOS, SYNCHRONOUS_METHOD_NAMES, type PortScenario } from './portScenarios';
import { readPortMethods } from './readPortMethods';
import { expectUsableScreen } from './screenState';

const LONGEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

function listCases(key: 'methodNames' | 'dialogMethodNames') {
  return PORT_SCENARIOS.flatMap((scenario) =>
    (scenario[key] ?? []).map((methodName) => [methodName, scenario.url, scenario] as const),
  );
}

const TIMEOUT_CASES = listCases('methodNames');
const DIALOG_CASES = listCases('dialogMethodNames');

async function runScenario({ arrange, act, url }: PortScenario, methodName: string, mode: FaultMode) {
  const phone = createFaultyPhone();
  await arrange?.(phone);
  phone.faults.startFault(methodName, mode);
  const app = await renderApp(phone, { initialUrl: url });
  await act?.(phone);
  expect([...phone.faults.calledMethodNames]).toContain(methodName);
  return app;
}

test('every method of every port has a case', () => {
  const asynchronousNames = [...TIMEOUT_CASES, ...DIALOG_CASES].map(([methodName]) => methodName);

  const missingMethods = readPortMethods().filter(
    ({ name, isAsynchronous }) =>
      !(isAsynchronous ? asynchronousNames : SYNCHRONOUS_METHOD_NAMES).includes(name),
  );

  expect(missingMethods).toEqual([]);
});

test.each([...TIMEOUT_CASES, ...DIALOG_CASES])(
  'a rejection of %s leaves %s usable',
  async (methodName, _url, scenario) => {
    await runScenario(scenario, methodName, 'rejects');

    expectUsableScreen();
  },
);

test.each(TIMEOUT_CASES)(
  'a hang of %s leaves %s usable after a timeout',
  async (methodName, _url, scenario) => {
    const { clock } = await runScenario(scenario, methodName, 'hangs');

    // A second call can be queued behind the first.
    await runOutsideUi(() => clock.advanceTimeMs(LONGEST_TIMEOUT_MS));
    await runOutsideUi(() => clock.advanceTimeMs(LONGEST_TIMEOUT_MS));

    expectUsableScreen();
  },
);

test.each(DIALOG_CASES)('a hang of %s leaves a way out of %s', async (methodName, _url, scenario) => {
  const { getPathname } = await runScenario(scenario, methodName, 'hangs');

  for (const buttonName of scenario.exitButtonNames!) await pressButton(buttonName);

  expect(getPathname()).toBe('/');
});

test('a lesson is listed although its permission dialog never closes', async () => {
  const phone = createFaultyPhone();
  await renderApp(phone, { initialUrl: '/lessons' });
  phone.faults.startFault('calendar.requestPermission', 'hangs');

  await runOutsideUi(() => void saveTestLesson(phone));

  expect(screen.getByRole('button', { name: /^Next lesson/ })).toBeOnTheScreen();
});

test('the lock asks the rider to open the phone’s settings when it cannot', async () => {
  const phone = createFaultyPhone();
  phone.authenticator.enrollment = 'passcode';
  phone.faults.startFault('systemSettings.openAppSettings', 'rejects');
  await renderApp(phone, { initialUrl: '/settings' });
  await pressByRole('switch', /App lock/);

  await pressButton('Open phone settings');

  expect(screen.getByRole('alert', { name: /open your phone’s Settings yourself/ })).toBeOnTheScreen();
});
