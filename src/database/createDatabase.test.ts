import { readFileSync, writeFileSync } from 'node:fs';

import { NewerSchemaError } from '@/domain/errors';

import { createTestAdapters, createTestServices } from '../../test/createTestServices';
import { migrateDatabase } from './migrate';

test('keeps stored data across a restart', async () => {
  const { stable, adapters } = createTestServices();
  await stable.addItem('horse', { name: 'Biscuit' });

  const { horses } = await createTestServices(adapters).stable.getStable();

  expect(horses).toMatchObject([{ name: 'Biscuit' }]);
});

test('rejects a database from a newer version without modifying it', async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.sqliteDriver.openConnection();
  await connection.executeScript('PRAGMA user_version = 999');
  await connection.closeConnection();
  const bytesBefore = readFileSync(adapters.sqliteDriver.databasePath);

  await expect(createTestServices(adapters).stable.getStable()).rejects.toThrow(NewerSchemaError);

  expect(readFileSync(adapters.sqliteDriver.databasePath)).toEqual(bytesBefore);
});

test('leaves a file that is not a database unmodified', async () => {
  const { stable, sqliteDriver } = createTestServices();
  writeFileSync(sqliteDriver.databasePath, 'not a database file');

  await expect(stable.getStable()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

  expect(readFileSync(sqliteDriver.databasePath, 'utf8')).toBe('not a database file');
});

test('opens on the next query after a failed attempt', async () => {
  const { stable, sqliteDriver } = createTestServices();
  sqliteDriver.shouldFail = (sql) => sql.includes('CREATE TABLE');
  await expect(stable.getStable()).rejects.toThrow('disk is full');
  sqliteDriver.stopFailing();

  expect(await stable.getStable()).toEqual({ horses: [], instructors: [], disciplines: [] });
});

test('rolls a failed migration back to the previous version', async () => {
  const connection = await createTestAdapters().sqliteDriver.openConnection();
  const scripts = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INSERT INTO missing VALUES (1)'];

  await expect(migrateDatabase(connection, scripts)).rejects.toMatchObject({
    message: 'no such table: missing',
  });

  expect(await connection.executeQuery('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'first' }]);
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
  await connection.closeConnection();
});
