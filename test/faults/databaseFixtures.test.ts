import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';

import { SCHEMA_VERSION } from '@/database/migrate';
import { INITIAL_SCHEMA_SQL } from '@/database/migrations/001-initial-schema';

import { createBackupBytes, readAllRows, restoreBackupBytes } from '../builders/buildBackup';
import { getSavedRides } from '../builders/createWatchPhone';
import { createTestAdapters, createTestServices, type TestServices } from '../createTestServices';

const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

/** The first query migrates the copy. */
function openFixture(schemaVersion: number) {
  const adapters = createTestAdapters();
  copyFileSync(join(__dirname, `fixtures/schema-${schemaVersion}.db`), adapters.sqliteDriver.databasePath);
  return createTestServices(adapters);
}

async function readSchema({ context }: TestServices) {
  return (await sql`SELECT type, name, sql FROM sqlite_schema ORDER BY name`.execute(context.database)).rows;
}

test('migration 001 is never edited', () => {
  expect(createHash('sha256').update(INITIAL_SCHEMA_SQL).digest('hex')).toBe(
    '47902e1dd398fa9da8a9b72095187a4d6226bd9f084cfef7f2578d748a0f03e0',
  );
});

test('the fixture of the current version has a row in every table', () => {
  const rowsByTable = readAllRows(openFixture(SCHEMA_VERSION));

  expect(Object.keys(rowsByTable).filter((name) => rowsByTable[name].length === 0)).toEqual([]);
});

describe.each(SCHEMA_VERSIONS)('a database from schema version %d', (schemaVersion) => {
  test('migrates to the schema of a new installation', async () => {
    expect(await readSchema(openFixture(schemaVersion))).toEqual(await readSchema(createTestServices()));
  });

  test('keeps its row count in every table', async () => {
    const phone = openFixture(schemaVersion);
    const initialRows = readAllRows(phone);

    await phone.settings.getSettings();

    const migratedRows = readAllRows(phone);
    for (const [name, rows] of Object.entries(initialRows))
      expect(migratedRows[name]).toHaveLength(rows.length);
  });

  test('keeps its settings', async () => {
    const settings = await openFixture(schemaVersion).settings.getSettings();

    expect(settings).toMatchObject({ distanceUnit: 'mi', isPremium: true, isWatchLinked: true });
  });

  test('keeps its stable lists and the photo', async () => {
    const { stable } = openFixture(schemaVersion);

    const lists = await stable.getStable();

    expect(lists).toMatchObject({
      horses: [
        { name: 'Biscuit', breed: 'Connemara', notes: 'Née 2015', thresholds: { trotMaxSpeedMps: 4.5 } },
      ],
      instructors: [{ name: 'Coach A', notes: 'Tuesdays' }],
      disciplines: [{ name: 'Jumping' }],
    });
    expect(await stable.getHorsePhoto(lists.horses[0].id)).toBe('cGhvdG8=');
  });

  test('keeps its lessons', async () => {
    expect(await openFixture(schemaVersion).lessons.getLesson('lesson')).toMatchObject({
      startTimestampMs: Date.UTC(2027, 5, 9, 9),
      durationMin: 45,
      reminderMin: 30,
      repeatIntervalWeeks: 1,
      notes: 'Bring spurs',
    });
  });

  test('keeps its rides', async () => {
    expect(await getSavedRides(openFixture(schemaVersion))).toMatchObject([
      {
        source: 'recorded',
        localDate: '2027-06-08',
        lessonId: 'lesson',
        rating: 4,
        notes: 'Relaxed, très bien',
        nextRideGoal: 'Look up',
        energyKcal: 12,
        totals: { rideDurationSec: 90, durationSecByGait: { halt: 10, canter: 30 } },
      },
      { source: 'manual', localDate: '2027-06-07', totals: { rideDurationSec: 3600, distanceM: 5000 } },
    ]);
  });

  test('keeps the track, heart rate and weather of a ride', async () => {
    const phone = openFixture(schemaVersion);
    const { id } = (await getSavedRides(phone))[0]!;

    const { inputs, analysis } = (await phone.rides.getRideTrack(id))!;

    expect(inputs.points).toHaveLength(90);
    expect(analysis.segments.map(({ gait }) => gait)).toEqual(['halt', 'walk', 'trot', 'canter']);
    expect(await phone.watch.getHeartRateSamples(id)).toMatchObject([{ heartRateBpm: 120 }]);
    expect(await phone.rides.getWeather(id)).toMatchObject({ condition: 'Clouds', temperatureC: 18 });
  });

  test('lists its rides with their routes', async () => {
    const page = await openFixture(schemaVersion).rides.listRides();

    expect(page.rides.map(({ thumbnailLines }) => thumbnailLines.length > 0)).toEqual([true, false]);
  });

  test('finishes the ride that was open', async () => {
    const { recorder, rides } = openFixture(schemaVersion);

    const rideId = await recorder.finishRide();

    expect((await rides.getRide(rideId))?.totals.rideDurationSec).toBe(20);
  });

  test('is backed up and restored', async () => {
    const phone = openFixture(schemaVersion);
    const newPhone = createTestServices();

    await restoreBackupBytes(newPhone, await createBackupBytes(phone));

    expect(await getSavedRides(newPhone)).toEqual(await getSavedRides(phone));
  });
});
