import fc from 'fast-check';

import { createFilledPhone } from '../builders/buildBackup';
import { buildTrack } from '../builders/buildFix';
import { buildGpx, buildGpxSegment } from '../builders/buildGpx';
import { createWatchPhone, flushWatchMessages, getSavedRides } from '../builders/createWatchPhone';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS, type TestServices } from '../createTestServices';

const RUN_COUNT = 100;

/** Every saved ride opens, and its totals are finite, not negative, and the sum of its gaits. */
async function expectConsistentRides(phone: TestServices) {
  for (const ride of await getSavedRides(phone)) {
    const { rideDurationSec, distanceM, durationSecByGait } = ride!.totals;
    expect(rideDurationSec).toBeGreaterThanOrEqual(0);
    expect(distanceM).toBeGreaterThanOrEqual(0);
    expect(distanceM).toBeLessThan(Infinity);
    expect(Object.values(durationSecByGait).reduce((sum, value) => sum + value)).toBeCloseTo(
      rideDurationSec,
      1,
    );
    expect(ride!.localDate).toMatch(/^\d{4}-\d\d-\d\d$/);
    expect(await phone.rides.getRideTrack(ride!.id)).not.toBeNull();
  }
}

describe('a damaged GPX file is imported or refused for its content', () => {
  const replacements = fc.oneof(
    fc.constantFrom(
      '',
      ' ',
      '<',
      '>',
      '"',
      '&',
      '&#x110000;',
      '<![CDATA[',
      '<!--',
      '<?',
      '</trk>',
      '<trkseg>',
      '\0',
    ),
    fc.constantFrom(
      '-1',
      '0',
      '0.5',
      '91',
      '1e308',
      '-1e308',
      '9007199254740993',
      'NaN',
      'Infinity',
      '__proto__',
    ),
    fc.constantFrom(
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '2027-02-30T25:61:00Z',
      '2027-06-09T06:00:00Z',
    ),
    fc.string({ unit: 'binary' }),
  );
  const mutations = fc.array(fc.tuple(fc.noBias(fc.nat()), replacements), { minLength: 1, maxLength: 4 });

  /** Each edit replaces one match of `pattern`. */
  function mutateText(text: string, pattern: RegExp, edits: [number, string][]) {
    let mutatedText = text;
    for (const [position, replacement] of edits) {
      const matches = [...mutatedText.matchAll(pattern)];
      const { index, 0: matchedText } = matches[position % matches.length];
      mutatedText = mutatedText.slice(0, index) + replacement + mutatedText.slice(index + matchedText.length);
    }
    return mutatedText;
  }

  async function createExportedGpx() {
    const { fileExchange, rideExporter } = await createFilledPhone();
    await rideExporter.shareGpx('second-ride', 'Hack');
    let pointCount = 0;
    // Without most points, the mutations reach the ride's own elements too.
    return String(fileExchange.readLastSharedFile()).replace(/<trkpt.*?<\/trkpt>/gs, (point) =>
      pointCount++ % 30 === 0 ? point : '',
    );
  }

  async function createForeignGpx() {
    const fixes = buildTrack([{ speedMps: 3, durationSec: 120 }], { intervalSec: 10 });
    return buildGpx(
      buildGpxSegment(fixes, () => '<speed>3</speed><hdop>1</hdop><extensions><hr>120</hr></extensions>'),
    );
  }

  const VALUE_PATTERN = /(?<==")[^"]*(?=")|(?<=>)[^<\s][^<]*(?=<)/g;
  const MARKUP_PATTERN = /<[^>]*>|["=]/g;

  test.each([
    ['values', 'this app', VALUE_PATTERN, createExportedGpx],
    ['markup', 'this app', MARKUP_PATTERN, createExportedGpx],
    ['values', 'another app', VALUE_PATTERN, createForeignGpx],
    ['markup', 'another app', MARKUP_PATTERN, createForeignGpx],
  ])('with changed %s in a file from %s', async (_part, _origin, pattern, createGpx) => {
    const text = await createGpx();
    const phone = createTestServices();
    const statuses = new Set<string>();

    await fc.assert(
      fc.asyncProperty(mutations, async (edits) => {
        await phone.context.database.deleteFrom('rides').execute();
        phone.fileExchange.selectFile('ride.gpx', mutateText(text, pattern, edits));

        const { entries } = (await phone.gpxImporter.pickAndImportFiles({ horseId: null }))!;

        expect(entries).not.toEqual([]);
        // The importer logs each error that is not a known problem of the file.
        expect(phone.logger.entries.splice(0)).toEqual([]);
        await expectConsistentRides(phone);
        for (const { status } of entries) statuses.add(status);
      }),
      { numRuns: RUN_COUNT },
    );

    // Shows that the mutations reach the code that they are meant for.
    expect(statuses).toContain(pattern === VALUE_PATTERN ? 'imported' : 'refused');
  });
});

test('any watch messages are handled or dropped, and cost a ride none of its points', async () => {
  const timestamps = fc.oneof(
    {
      weight: 12,
      arbitrary: fc
        .double({ min: -60_000, max: 60_000, noNaN: true })
        .map((offsetMs) => TEST_START_TIMESTAMP_MS + offsetMs),
    },
    { weight: 2, arbitrary: fc.constantFrom(0.4, 1, Date.UTC(2199, 0), TEST_START_TIMESTAMP_MS + 0.1) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
  );
  const figures = fc.oneof(
    { weight: 5, arbitrary: fc.integer({ min: -10, max: 300 }) },
    fc.jsonValue({ maxDepth: 1 }),
  );
  const ids = fc.constantFrom('open-ride', 'open-ride', 'unknown', '', undefined, undefined);
  const messages = fc.record({
    type: fc.constantFrom('start', 'stop', 'hr', 'hr', 'summary', 'summary', 'rideStatus'),
    messageId: fc.string({ unit: 'binary', maxLength: 2 }),
    rideId: ids,
    lessonId: fc.constantFrom('unknown', undefined),
    sentAtMs: timestamps,
    timestampMs: timestamps,
    startTimestampMs: timestamps,
    endTimestampMs: timestamps,
    heartRateBpm: figures,
    energyKcal: figures,
    averageHeartRateBpm: figures,
    maxHeartRateBpm: figures,
  });
  const texts = fc.oneof(
    { weight: 8, arbitrary: messages.map((message) => JSON.stringify(message)) },
    fc.json(),
    fc.string(),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(texts, { minLength: 10, maxLength: 20 }), async (messageTexts) => {
      const phone = await createWatchPhone();
      const { rideId } = await startTestRide({}, phone);
      await playSteadyTrack(phone, { speedMps: 1.5, durationSec: 20 });

      for (const text of messageTexts)
        phone.watchLink.sendToPhone(text.replace('open-ride', rideId), 'queued');
      await flushWatchMessages(phone);

      expect(phone.watchLink.inbox).toEqual([]);
      await phone.recorder.finishRide();
      expect((await phone.rides.getRideTrack(rideId))?.inputs.points).toHaveLength(20);
      await expectConsistentRides(phone);
    }),
  );
});
