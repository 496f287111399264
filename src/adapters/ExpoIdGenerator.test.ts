import { ExpoIdGenerator } from './ExpoIdGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

test('returns the UUID from expo-crypto', () => {
  expect(new ExpoIdGenerator().generateId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
