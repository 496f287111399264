import { openDatabaseAsync } from 'expo-sqlite';

import { ExpoSqliteDriver } from './ExpoSqliteDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openTestConnection() {
  const database = { getAllAsync: jest.fn(), execAsync: jest.fn(), closeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, connection: await new ExpoSqliteDriver('rides.db').openConnection() };
}

test('opens the file without the shared connection cache', async () => {
  await openTestConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('rides.db', { useNewConnection: true }, undefined);
});

test('binds the parameters of a query and returns its rows', async () => {
  const { database, connection } = await openTestConnection();
  database.getAllAsync.mockResolvedValue([{ name: 'Bramble' }]);

  const rows = await connection.executeQuery('SELECT ?, ?, ?', ['Bramble', 7, null]);

  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?, ?', ['Bramble', 7, null]);
  expect(rows).toEqual([{ name: 'Bramble' }]);
});

test('runs a script of several statements in one call', async () => {
  const { database, connection } = await openTestConnection();

  await connection.executeScript('BEGIN; COMMIT');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

test('closes the database', async () => {
  const { database, connection } = await openTestConnection();

  await connection.closeConnection();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
