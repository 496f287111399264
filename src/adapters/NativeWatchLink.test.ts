import { requireOptionalNativeModule } from 'expo';

import { NativeWatchLink } from './NativeWatchLink';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createLink(nativeModule) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return new NativeWatchLink();
}

test('is unsupported without the native module', () => {
  expect(createLink(null).getState()).toBe('unsupported');
});

test('has an empty inbox without the native module', async () => {
  expect(await createLink(null).readInbox()).toEqual([]);
});

test.each([
  ['start', ['sendIfReachable']],
  ['stop', ['sendIfReachable', 'transferUserInfo']],
  ['rideStatus', ['sendIfReachable', 'updateApplicationContext']],
])('sends %s through %j', async (type, expectedTransports) => {
  const calls = [];
  const transports = ['sendIfReachable', 'transferUserInfo', 'updateApplicationContext'];
  const nativeModule = Object.fromEntries(
    transports.map((name) => [name, (json) => calls.push([name, json])]),
  );

  await createLink(nativeModule).sendMessage({ type });

  expect(calls).toEqual(expectedTransports.map((name) => [name, `{"type":"${type}"}`]));
});
