import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { ExpoHaptics } from './ExpoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['selection', selectionAsync, []],
  ['impact', impactAsync, ['heavy']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
])('plays %s feedback', (feedback, libraryFunction, expectedArguments) => {
  new ExpoHaptics({ logError: jest.fn() }).playFeedback(feedback);

  expect(libraryFunction.mock.calls).toEqual([expectedArguments]);
});

test('logs a rejection', async () => {
  const logError = jest.fn();
  const error = new Error('No vibrator');
  jest.mocked(impactAsync).mockRejectedValueOnce(error);

  new ExpoHaptics({ logError }).playFeedback('impact');
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(logError).toHaveBeenCalledWith('playFeedback failed for feedback=impact', error);
});
