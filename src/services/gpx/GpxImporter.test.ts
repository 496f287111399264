import { MAX_GPX_FILE_SIZE_BYTES } from '@/domain/gpx/importReport';

import {
  buildGpx,
  buildGpxSegment,
  buildRideGpx,
  buildThreeGaitFixes,
} from '../../../test/builders/buildGpx';
import { insertTestRide } from '../../../test/builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';

const EARLIER_RIDE = { startTimestampMs: Date.UTC(2027, 4, 1, 9) };

function importFiles({ fileExchange, gpxImporter }, contents, options = {}) {
  contents.forEach((content, index) => fileExchange.selectFile(`${index}.gpx`, content));
  return gpxImporter.pickAndImportFiles({ horseId: null, ...options });
}

function getResults({ entries }) {
  return entries.map((entry) => entry.problem ?? entry.status);
}

async function listRides({ rides }) {
  return (await rides.listRides()).rides;
}

test('imports the files after a refused one', async () => {
  const report = await importFiles(createTestServices(), ['', buildRideGpx()]);

  expect(getResults(report)).toEqual(['empty', 'imported']);
});

test('reports each track of a file', async () => {
  const report = await importFiles(createTestServices(), [
    buildGpx(buildGpxSegment(buildThreeGaitFixes()), ''),
  ]);

  expect(report.entries).toMatchObject([
    { trackNumber: 1, status: 'imported' },
    { trackNumber: 2, problem: 'tooFewPoints' },
  ]);
});

test('stores the average and maximum heart rate', async () => {
  const testServices = createTestServices();
  const segment = buildGpxSegment(buildThreeGaitFixes(), (fix) => `<hr>${100 + fix.speedMps * 10}</hr>`);

  await importFiles(testServices, [buildGpx(segment)]);

  expect(await listRides(testServices)).toMatchObject([{ averageHeartRateBpm: 132, maxHeartRateBpm: 150 }]);
});

test('applies the thresholds of the chosen horse', async () => {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const thresholds = { haltMaxSpeedMps: 0.3, walkMaxSpeedMps: 1.2, trotMaxSpeedMps: 2.5 };
  await testServices.stable.setHorseThresholds(horseId, thresholds);

  await importFiles(testServices, [buildRideGpx()], { horseId });

  expect(await listRides(testServices)).toMatchObject([{ horseId, thresholds }]);
});

describe('duplicates', () => {
  test('skips the second copy of a file', async () => {
    const report = await importFiles(createTestServices(), [buildRideGpx(), buildRideGpx()]);

    expect(getResults(report)).toEqual(['imported', 'duplicate']);
  });

  test('skips the second copy of a track whose positions end before half of its time', async () => {
    const fixes = buildThreeGaitFixes().map((fix, index) =>
      index < 30 ? fix : { ...fix, latitude: 0, longitude: 0 },
    );
    const text = buildGpx(buildGpxSegment(fixes));

    const report = await importFiles(createTestServices(), [text, text]);

    expect(getResults(report)).toEqual(['imported', 'duplicate']);
  });

  test('skips another device’s recording of a stored ride', async () => {
    const testServices = createTestServices();
    await insertTestRide(testServices);

    const report = await importFiles(testServices, [
      buildRideGpx({ startTimestampMs: TEST_START_TIMESTAMP_MS + 12_000, intervalSec: 5 }),
    ]);

    expect(getResults(report)).toEqual(['duplicate']);
  });

  test('imports a ride at the same time in another place', async () => {
    const otherPlace = { origin: { latitude: 52, longitude: -1 } };

    const report = await importFiles(createTestServices(), [buildRideGpx(), buildRideGpx(otherPlace)]);

    expect(getResults(report)).toEqual(['imported', 'imported']);
  });

  test('skips an export of a stored ride without a track', async () => {
    const testServices = createTestServices();
    await testServices.rideExporter.shareGpx(await insertTestRide(testServices, { isIndoor: true }), 'Ride');

    const report = await importFiles(testServices, [testServices.fileExchange.readLastSharedFile()]);

    expect(getResults(report)).toEqual(['duplicate']);
  });
});

test('reproduces an exported ride on a fresh install', async () => {
  const source = createTestServices();
  const rideId = await insertTestRide(source, {
    utcOffsetMin: -300,
    rating: 4,
    notes: 'Relaxed',
    nextRideGoal: 'Look up',
    averageHeartRateBpm: 120,
    maxHeartRateBpm: 150,
    energyKcal: 31,
  });
  await source.rideExporter.shareGpx(rideId, 'Ride');
  const destination = createTestServices();

  await importFiles(destination, [source.fileExchange.readLastSharedFile()]);

  expect(await destination.rides.getRide(rideId)).toEqual({
    ...(await source.rides.getRide(rideId)),
    source: 'imported',
  });
});

test('refuses a file over the limit without reading it', async () => {
  const testServices = createTestServices();

  const report = await importFiles(testServices, [new Uint8Array(MAX_GPX_FILE_SIZE_BYTES + 1)]);

  expect([getResults(report), testServices.fileExchange.readFileNames]).toEqual([['tooLarge'], []]);
});

test('stops between files when cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const report = await importFiles(
    createTestServices(),
    [buildRideGpx(), buildRideGpx(EARLIER_RIDE)],
    options,
  );

  expect(report).toMatchObject({ entries: [{ status: 'imported' }], unreadFileCount: 1 });
});

describe('on a full disk', () => {
  async function importOnFullDisk(testServices) {
    testServices.sqliteDriver.shouldFail = (sql) => sql.includes('insert into "routeThumbnails"');
    return importFiles(testServices, [buildRideGpx(), buildRideGpx(EARLIER_RIDE)]);
  }

  test('stops at the first file', async () => {
    expect(await importOnFullDisk(createTestServices())).toMatchObject({
      entries: [{ problem: 'storageFull' }],
      unreadFileCount: 1,
    });
  });

  test('stores nothing of that file', async () => {
    const testServices = createTestServices();

    await importOnFullDisk(testServices);

    expect(await listRides(testServices)).toEqual([]);
  });
});

test('deletes the picker’s copies', async () => {
  const testServices = createTestServices();

  await importFiles(testServices, [buildRideGpx()]);

  expect(testServices.fileExchange.hasPickedCopies).toBe(false);
});
