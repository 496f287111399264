import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import type { OpenedBackup } from '@/services/backup/RestoreService';

import { createBackupBytes, openBackupBytes, TEST_THRESHOLDS } from '../builders/buildBackup';
import { buildFix } from '../builders/buildFix';
import { buildRideGpx } from '../builders/buildGpx';
import { buildLessonInput } from '../builders/saveTestLesson';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { TEST_START_TIMESTAMP_MS, type TestServices } from '../createTestServices';

export interface WriteOperation<Arranged = unknown> {
  /** Runs before any write fails. */
  arrange?: (phone: TestServices) => Promise<Arranged>;
  /** Rejects whenever the rider would be told of a failure. A second call is the retry. */
  run: (phone: TestServices, arranged: Arranged) => Promise<unknown>;
}

const LESSON_SERIES = buildLessonInput({
  isCalendarEnabled: false,
  repeatIntervalWeeks: 1,
  repeatCountText: '3',
});
const HORSE = { name: 'Juniper', breed: '', coatColor: '', notes: '' };
const PAST_RIDE = {
  ...EMPTY_STABLE_SELECTION,
  startTimestampMs: TEST_START_TIMESTAMP_MS - 5 * 86_400_000,
  utcOffsetMin: 60,
  durationMin: 45,
  distanceM: 5000,
  notes: 'Hack',
  lessonId: null,
};

async function recordRide(phone: TestServices) {
  const ride = await startTestRide({}, phone);
  await playSteadyTrack(ride, { speedMps: 1.5, durationSec: 5 });
  phone.clock.advanceTimeMs(1000);
}

async function rejectIfUnsaved({ recorder }: TestServices, operation: Promise<void>) {
  await operation;
  if (recorder.status.getSnapshot()?.hasUnsavedData) throw new Error('hasUnsavedData=true');
}

async function addHorse(phone: TestServices) {
  await phone.stable.saveItem('horse', 'juniper', HORSE);
  phone.photoPicker.result = 'cGhvdG8=';
  await phone.stable.chooseHorsePhoto('juniper');
}

function addLessonSeries({ lessons }: TestServices) {
  return lessons.saveLesson('series', LESSON_SERIES);
}

/** Each runs on the rows of `createFilledPhone`. */
export const WRITE_OPERATIONS: Record<string, WriteOperation> = {
  'starting a ride': {
    run: ({ recorder }) => recorder.startRide({ ...EMPTY_STABLE_SELECTION, lessonId: null, isIndoor: true }),
  },
  'recording a batch': {
    arrange: recordRide,
    run: (phone) => {
      const fix = buildFix({ timestampMs: phone.clock.getTimeMs(), offsetEastM: 9 });
      return rejectIfUnsaved(phone, phone.recorder.recordLocations([fix]));
    },
  },
  'pressing a gait button': {
    arrange: recordRide,
    run: (phone) => rejectIfUnsaved(phone, phone.recorder.pressGaitButton('trot')),
  },
  pausing: { arrange: recordRide, run: (phone) => rejectIfUnsaved(phone, phone.recorder.pauseRide()) },
  finishing: { arrange: recordRide, run: ({ recorder }) => recorder.finishRide() },
  discarding: { arrange: recordRide, run: ({ recorder }) => recorder.discardRide() },
  'editing gaits, speeds and trim': {
    run: async ({ rideEditor }) => {
      const { recordingRange } = (await rideEditor.getEditableRide('second-ride'))!.inputs;
      const trimRange = { ...recordingRange, startTimestampMs: recordingRange.startTimestampMs + 5000 };
      await rideEditor.saveEdits(
        'second-ride',
        { thresholds: TEST_THRESHOLDS, trimRange, relabels: [{ ...trimRange, gait: 'canter' }] },
        { shouldRememberThresholds: true },
      );
    },
  },
  'editing a ride’s details': {
    run: ({ rides }) => rides.updateRide('second-ride', { horseId: null, notes: 'Windy', rating: 4 }),
  },
  'correcting the weather': {
    run: ({ rides }) =>
      rides.correctWeather('second-ride', {
        condition: 'Snow',
        temperatureC: -2,
        humidityPercent: 80,
        windSpeedMps: 4,
      }),
  },
  'deleting a ride': { run: ({ rides }) => rides.deleteRide('second-ride') },
  'adding a past ride': { run: ({ pastRides }) => pastRides.savePastRide('past-ride', PAST_RIDE) },
  'editing a past ride': {
    arrange: ({ pastRides }) => pastRides.savePastRide('past-ride', PAST_RIDE),
    run: ({ pastRides }) => pastRides.savePastRide('past-ride', { ...PAST_RIDE, durationMin: 90 }),
  },
  'booking a lesson series': { run: addLessonSeries },
  'changing a series to fortnightly': {
    arrange: addLessonSeries,
    run: ({ lessons }) =>
      lessons.saveLesson(
        'series',
        { ...LESSON_SERIES, repeatIntervalWeeks: 2, repeatCountText: '2' },
        'following',
      ),
  },
  'deleting a lesson series': {
    arrange: addLessonSeries,
    run: ({ lessons }) => lessons.deleteLesson('series', 'following'),
  },
  'adding a horse': { run: ({ stable }) => stable.saveItem('horse', 'juniper', HORSE) },
  'adding an instructor': {
    run: ({ stable }) => stable.saveItem('instructor', 'coach', { ...HORSE, name: 'Coach B' }),
  },
  'adding a discipline': {
    run: ({ stable }) => stable.saveItem('discipline', 'polo', { ...HORSE, name: 'Polo' }),
  },
  'removing a horse’s photo': { arrange: addHorse, run: ({ stable }) => stable.removeHorsePhoto('juniper') },
  'deleting a horse': { arrange: addHorse, run: ({ stable }) => stable.deleteItem('horse', 'juniper') },
  'changing settings': {
    run: ({ settings }) => settings.updateSettings({ distanceUnit: 'km', temperatureUnit: 'fahrenheit' }),
  },
  'importing a GPX file': {
    run: async ({ fileExchange, gpxImporter }) => {
      fileExchange.selectFile('hack.gpx', buildRideGpx());
      const [entry] = (await gpxImporter.pickAndImportFiles({ horseId: null }))!.entries;
      if (entry.status === 'refused') throw new Error(`problem=${entry.problem}`);
    },
  },
  'restoring a backup': {
    arrange: async (phone) => {
      const bytes = await createBackupBytes(phone);
      await phone.dataEraser.deleteAllData();
      return openBackupBytes(phone, bytes);
    },
    run: ({ restore }, backup) => restore.restoreBackup(backup as OpenedBackup),
  },
  'storing a watch workout as a ride': {
    arrange: async ({ settings, watchLink }) => {
      await settings.updateSettings({ isPremium: true, isWatchLinked: true });
      const summary = {
        type: 'summary',
        messageId: 'summary-1',
        sentAtMs: TEST_START_TIMESTAMP_MS,
        startTimestampMs: TEST_START_TIMESTAMP_MS - 1_800_000,
        endTimestampMs: TEST_START_TIMESTAMP_MS,
        energyKcal: 210,
      };
      watchLink.sendToPhone(JSON.stringify(summary), 'queued');
    },
    // Nobody is told: the message stays in the inbox until it is stored.
    run: async ({ watch, watchLink }) => {
      await watch.sync.synchronize();
      if (watchLink.inbox.length > 0) throw new Error('The inbox is not empty');
    },
  },
};
