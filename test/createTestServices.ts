import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServices, type Services } from '@/services/createServices';

import { createNodeAdapters } from '../dev/node/createNodeAdapters';
import { FakeLogger } from './fakes/FakeLogger';
import { FakeWeatherSource } from './fakes/FakeWeatherSource';
import { FaultySqliteDriver } from './fakes/FaultySqliteDriver';

/** Wednesday 9 June 2027, 10:00 in London. */
export const TEST_START_TIMESTAMP_MS = Date.UTC(2027, 5, 9, 9);

const temporaryDirectories: string[] = [];
const createdServices: Services[] = [];

afterEach(async () => {
  for (const services of createdServices.splice(0)) await services.context.database.destroy();
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** A fake phone with a fresh database file. */
export function createTestAdapters() {
  const directory = mkdtempSync(join(tmpdir(), 'riding-log-test-'));
  temporaryDirectories.push(directory);
  const databasePath = join(directory, 'test.db');
  return {
    ...createNodeAdapters(databasePath, TEST_START_TIMESTAMP_MS),
    logger: new FakeLogger(),
    sqliteDriver: new FaultySqliteDriver(databasePath),
    weatherSource: new FakeWeatherSource(),
  };
}

/** The real services on a fake phone. Passing the `adapters` of an earlier call simulates a process restart. */
export function createTestServices(adapters = createTestAdapters()) {
  const services = createServices(adapters);
  createdServices.push(services);
  return { ...adapters, ...services, adapters, services };
}

export type TestServices = ReturnType<typeof createTestServices>;
