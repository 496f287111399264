import { writeFileSync } from 'node:fs';

import { sql } from 'kysely';

import { migrateDatabase } from '@/database/migrate';
import type { SqliteConnection } from '@/ports/SqliteDriver';

import { createFilledPhone, readAllRows } from '../builders/buildBackup';
import { buildLessonInput } from '../builders/saveTestLesson';
import { flushBackgroundWork, playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestAdapters, createTestServices, type TestServices } from '../createTestServices';
import { readDatabaseBytes } from '../readDatabaseBytes';
import { failWriteAt, getOutcome, recordWrites } from './writeFaults';
import { WRITE_OPERATIONS, type WriteOperation } from './writeOperations';

async function createFilledDatabaseBytes() {
  const { context, sqliteDriver } = await createFilledPhone();
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(context.database);
  return readDatabaseBytes(sqliteDriver.databasePath);
}

/** Phones made from the same arguments store the same rows, ids included. */
async function arrangePhone(databaseBytes: Buffer, { arrange, run }: WriteOperation) {
  const adapters = createTestAdapters();
  writeFileSync(adapters.sqliteDriver.databasePath, databaseBytes);
  const phone = createTestServices(adapters);
  let idCount = 0;
  phone.idGenerator.generateId = () => `id-${idCount++}`;
  await phone.settings.getSettings();
  const arranged = await arrange?.(phone);
  await flushBackgroundWork();

  const arrangedIdCount = idCount;
  function runOperation() {
    idCount = arrangedIdCount;
    return run(phone, arranged);
  }
  return { ...phone, runOperation };
}

describe('failing each write in turn', () => {
  test.each(Object.entries(WRITE_OPERATIONS))(
    'of %s stores all or nothing, reports which, and allows a retry',
    async (_name, operation) => {
      const databaseBytes = await createFilledDatabaseBytes();
      const reference = await arrangePhone(databaseBytes, operation);
      const writes = await recordWrites(reference.sqliteDriver, reference.runOperation);
      expect(writes).not.toEqual([]);

      for (const [writeIndex, write] of writes.entries()) {
        const phone = await arrangePhone(databaseBytes, operation);
        const initialRows = readAllRows(phone);
        failWriteAt(phone.sqliteDriver, writeIndex);

        const outcome = await getOutcome(phone.runOperation());

        if (outcome === 'rejected') {
          expect({ write, rows: readAllRows(phone) }).toEqual({ write, rows: initialRows });
          await phone.runOperation();
        } else {
          // A checkpoint follows the commit, so its failure is not that of the operation.
          expect(write).toMatch(/wal_checkpoint/);
        }
        expect({ write, rows: readAllRows(phone) }).toEqual({ write, rows: readAllRows(reference) });
      }
    },
  );

  test('of deleting all data keeps every record or none, reports it, and allows a retry', async () => {
    const databaseBytes = await createFilledDatabaseBytes();
    const operation = { run: ({ dataEraser }: TestServices) => dataEraser.deleteAllData() };
    const reference = await arrangePhone(databaseBytes, operation);
    const initialRows = readAllRows(reference);
    const writes = await recordWrites(reference.sqliteDriver, reference.runOperation);
    const pendingRows = { ...readAllRows(reference), pendingDeletion: [{ singletonKey: 1 }] };

    for (const writeIndex of writes.keys()) {
      const phone = await arrangePhone(databaseBytes, operation);
      failWriteAt(phone.sqliteDriver, writeIndex);

      await expect(phone.runOperation()).rejects.toThrow('disk is full');

      expect(readAllRows(phone)).toEqual(writeIndex <= writes.indexOf('COMMIT') ? initialRows : pendingRows);
      await phone.runOperation();
      expect(readAllRows(phone)).toEqual(readAllRows(reference));
      expect(readDatabaseBytes(phone.sqliteDriver.databasePath).includes('Biscuit')).toBe(false);
    }
  });

  test.each([0, 1])('of a calendar link, at index %d, leaves one event after a retry', async (writeIndex) => {
    const { calendar, lessons, lessonScheduler, sqliteDriver } = createTestServices();
    let linkWriteCount = 0;
    sqliteDriver.shouldFail = (statement) =>
      /into "calendarEvents"/.test(statement) && linkWriteCount++ >= writeIndex;
    await lessons.saveLesson('lesson', buildLessonInput());
    await flushBackgroundWork();
    expect(lessonScheduler.problems.getSnapshot().calendar).toBe('failed');

    sqliteDriver.stopFailing();
    await lessonScheduler.reconcileSchedule();

    expect(calendar.events).toHaveLength(1);
  });

  test('of the migration leaves an empty database, which the next launch migrates', async () => {
    /** The driver sees a migration as one script, so this hands it one statement at a time. */
    function splitScripts(connection: SqliteConnection): SqliteConnection {
      async function executeScript(script: string) {
        for (const statement of script.split(';')) await connection.executeScript(statement);
      }
      return { ...connection, executeScript };
    }
    const referenceDriver = createTestAdapters().sqliteDriver;
    const referenceConnection = splitScripts(await referenceDriver.openConnection());
    const writes = await recordWrites(referenceDriver, () => migrateDatabase(referenceConnection));
    await referenceConnection.closeConnection();
    expect(writes.at(-1)?.trim()).toBe('COMMIT');

    for (const writeIndex of writes.keys()) {
      const phone = createTestServices();
      const connection = splitScripts(await phone.sqliteDriver.openConnection());
      failWriteAt(phone.sqliteDriver, writeIndex);

      await expect(migrateDatabase(connection)).rejects.toThrow('disk is full');

      expect(await connection.executeQuery('SELECT name FROM sqlite_schema', [])).toEqual([]);
      await connection.closeConnection();
      expect(await phone.lessons.getLesson('unknown')).toBeNull();
    }
  });
});

test('a ride loses no point to a real SQLITE_FULL that lasts for minutes', async () => {
  const ride = await startTestRide();
  const { database } = ride.context;
  // SQLite raises a limit below the file's size to that size.
  await sql`PRAGMA max_page_count = 1`.execute(database);
  await playSteadyTrack(ride, { speedMps: 1.5, durationSec: 240 });
  expect(ride.recorder.status.getSnapshot()?.hasUnsavedData).toBe(true);

  await sql`PRAGMA max_page_count = 100000`.execute(database);
  await ride.recorder.finishRide();

  expect((await ride.rides.getRideTrack(ride.rideId))?.inputs.points).toHaveLength(240);
});
