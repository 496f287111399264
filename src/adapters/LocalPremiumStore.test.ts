import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { LocalPremiumStore } from './LocalPremiumStore';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

beforeEach(() => {
  const items = new Map();
  jest.mocked(getItemAsync).mockImplementation(async (key) => items.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => void items.set(key, value));
});

test('restores nothing before a purchase', async () => {
  expect(await new LocalPremiumStore().restorePremium()).toBe(false);
});

test('restores an earlier purchase', async () => {
  await new LocalPremiumStore().purchasePremium();

  expect(await new LocalPremiumStore().restorePremium()).toBe(true);
});
