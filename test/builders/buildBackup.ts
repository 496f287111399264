import { readFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import { upsertHorsePhoto } from '@/database/stableRepository';

import { createTestServices, TEST_START_TIMESTAMP_MS, type TestServices } from '../createTestServices';
import { insertTestRide } from './buildRide';
import { addTestSelection, saveTestLesson } from './saveTestLesson';

export const TEST_THRESHOLDS = { haltMaxSpeedMps: 0.4, walkMaxSpeedMps: 2, trotMaxSpeedMps: 4.5 };

/** A phone with two rides, a lesson, Biscuit, Coach A and Jumping, and a row in every table that a backup holds. */
export async function createFilledPhone() {
  const phone = createTestServices();
  const { database } = phone.context;
  const startMs = TEST_START_TIMESTAMP_MS - 7_200_000;
  const selection = await addTestSelection(phone);
  await phone.stable.saveItem('horse', selection.horseId, {
    name: 'Biscuit',
    breed: 'Connemara',
    coatColor: '',
    notes: '',
  });
  await upsertHorsePhoto(database, selection.horseId, 'cGhvdG8=');
  await phone.settings.updateSettings({ distanceUnit: 'mi', thresholds: TEST_THRESHOLDS });
  await phone.notifier.requestPermission();
  await phone.calendar.requestPermission();
  const lessonId = await saveTestLesson(phone, { selection });

  await insertTestRide(phone, { id: 'first-ride', startTimestampMs: startMs - 86_400_000, ...selection });
  await insertTestRide(phone, {
    id: 'second-ride',
    startTimestampMs: startMs,
    ...selection,
    lessonId,
    notes: 'Relaxed, "forward" — très bien',
    inputs: {
      pauses: [{ startTimestampMs: startMs + 10_000, endTimestampMs: startMs + 20_000 }],
      buttonPresses: [{ timestampMs: startMs + 150_000, button: 'trot' }],
      relabels: [{ startTimestampMs: startMs + 30_000, endTimestampMs: startMs + 40_000, gait: 'halt' }],
    },
    weather: {
      timestampMs: startMs,
      temperatureC: 18,
      humidityPercent: 64,
      windSpeedMps: 3.1,
      condition: 'Clouds',
      description: 'broken clouds',
      origin: 'typical',
    },
  });
  await database
    .insertInto('heartRateSamples')
    .values({ rideKey: 2, timestampMs: startMs, heartRateBpm: 120 })
    .execute();
  return { ...phone, ...selection, lessonId };
}

/** Returns the bytes that the share sheet receives. */
export async function createBackupBytes(phone: TestServices) {
  await phone.backup.shareBackup();
  return phone.fileExchange.readLastSharedFile();
}

/** Runs `script` on a copy of the SQLite file in `bytes`. */
export function editDatabaseBytes(bytes: Uint8Array, script: string) {
  const path = createTestServices().fileExchange.selectFile('edited.db', bytes);
  const database = new BetterSqlite(path);
  database.exec(script).close();
  return readFileSync(path);
}

export async function openBackupBytes({ fileExchange, restore }: TestServices, bytes: Uint8Array | string) {
  fileExchange.selectFile('backup.ridelog', bytes);
  return restore.openBackup((await restore.pickBackup())!);
}

export async function restoreBackupBytes(phone: TestServices, bytes: Uint8Array) {
  return phone.restore.restoreBackup(await openBackupBytes(phone, bytes));
}

/** Every row of every table, by table name. */
export function readAllRows(source: TestServices | Buffer) {
  const database = new BetterSqlite(Buffer.isBuffer(source) ? source : source.sqliteDriver.databasePath);
  const names = database
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  const rowsByTable = Object.fromEntries(
    names.map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]),
  );
  database.close();
  return rowsByTable;
}
