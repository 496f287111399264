import { randomUUID } from 'node:crypto';

import { ClimateWeatherSource } from '@/adapters/climate/ClimateWeatherSource';
import type { Adapters } from '@/ports/Adapters';

import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { FakeClock } from '../fakes/FakeClock';
import { NodeFileExchange } from './NodeFileExchange';
import { NodeSqliteDriver } from './NodeSqliteDriver';

export type NodeAdapters = Adapters &
  FakeDevice & { clock: FakeClock; fileExchange: NodeFileExchange; sqliteDriver: NodeSqliteDriver };

/** A fake phone with real SQLite at `databasePath`, whose clock stands at `timeMs`. */
export function createNodeAdapters(databasePath: string, timeMs: number): NodeAdapters {
  const clock = new FakeClock(timeMs);
  return {
    ...createFakeDevice(),
    clock,
    fileExchange: new NodeFileExchange(`${databasePath}-files`),
    idGenerator: { generateId: () => randomUUID() },
    logger: { logError: (message, error) => console.error(message, error) },
    sqliteDriver: new NodeSqliteDriver(databasePath),
    weatherSource: new ClimateWeatherSource(clock),
  };
}
