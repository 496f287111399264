import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import { createBackupBytes, createFilledPhone } from '../builders/buildBackup';
import { insertTestRide } from '../builders/buildRide';
import { saveTestLesson } from '../builders/saveTestLesson';
import { startTestRide } from '../builders/startTestRide';
import { TEST_START_TIMESTAMP_MS, type TestServices } from '../createTestServices';
import { pressButton, pressByRole, typeText } from '../renderApp';

export interface SavingButton {
  url: string;
  arrange?: (phone: TestServices) => unknown;
  /** The steps on the screen that precede the button. */
  prepare?: () => Promise<unknown>;
  name: string | RegExp;
  /** Matches one statement of a save. */
  writePattern: RegExp;
  /** By default the button closes its screen. */
  expectedPath?: string | RegExp;
}

const HORSE_ID = '00000000-0000-4000-8000-000000000001';

function insertRide(phone: TestServices) {
  return insertTestRide(phone, { id: 'ride' });
}

function insertHorse({ stable }: TestServices) {
  return stable.saveItem('horse', HORSE_ID, { name: 'Biscuit', breed: '', coatColor: '', notes: '' });
}

async function recordIndoorRide(phone: TestServices, durationSec: number) {
  await startTestRide({ isIndoor: true }, phone);
  phone.clock.advanceTimeMs(durationSec * 1000);
}

export const SAVING_BUTTONS: Record<string, SavingButton> = {
  'on Start': { url: '/start', name: 'Start', writePattern: /into "openRide"/, expectedPath: '/recording' },
  'on Save ride': {
    url: '/recording',
    arrange: (phone) => recordIndoorRide(phone, 120),
    prepare: () => pressButton('Finish'),
    name: 'Save ride',
    writePattern: /delete from "openRide"/,
    expectedPath: /\/summary$/,
  },
  'on Discard': {
    url: '/recording',
    arrange: (phone) => recordIndoorRide(phone, 10),
    prepare: () => pressButton('Finish'),
    name: 'Discard',
    writePattern: /delete from "rides"/,
  },
  'when saving notes': {
    url: '/ride/ride/notes',
    arrange: insertRide,
    prepare: () => typeText('Notes', 'Windy'),
    name: 'Done',
    writePattern: /update "rides" set .*"notes"/,
  },
  'when saving a ride’s details': {
    url: '/ride/ride/edit',
    arrange: (phone) => Promise.all([insertRide(phone), insertHorse(phone)]),
    prepare: () => pressByRole('radio', 'Biscuit'),
    name: 'Save',
    writePattern: /update "rides" set .*"horseId"/,
  },
  'when saving gaits': {
    url: '/ride/ride/gaits',
    arrange: insertRide,
    prepare: async () => {
      await pressButton('Next part');
      await pressByRole('radio', 'Halt');
    },
    name: 'Save',
    writePattern: /into "gaitRelabels"/,
  },
  'when saving the weather': {
    url: '/ride/ride/weather',
    arrange: insertRide,
    prepare: async () => {
      await typeText('Temperature', '21');
      await typeText('Wind', '0');
      await typeText('Humidity', '40');
    },
    name: 'Save',
    writePattern: /into "weatherSnapshots"/,
  },
  'when deleting a ride': {
    url: '/ride/ride',
    arrange: insertRide,
    prepare: () => pressButton('Delete ride'),
    name: 'Delete',
    writePattern: /delete from "rides"/,
  },
  'when adding a past ride': {
    url: '/ride/new',
    name: 'Save',
    writePattern: /into "rides"/,
    expectedPath: /^\/ride\/[\da-f-]+$/,
  },
  'when editing a past ride': {
    url: '/ride/ride/edit-past',
    arrange: ({ pastRides }) =>
      pastRides.savePastRide('ride', {
        ...EMPTY_STABLE_SELECTION,
        startTimestampMs: TEST_START_TIMESTAMP_MS - 86_400_000,
        utcOffsetMin: 60,
        durationMin: 45,
        distanceM: 0,
        notes: null,
        lessonId: null,
      }),
    prepare: () => typeText('Ride time', '40'),
    name: 'Save',
    writePattern: /into "gaitSegments"/,
  },
  'when booking a lesson': { url: '/lesson/new', name: 'Save', writePattern: /into "lessons"/ },
  'when deleting a lesson': {
    url: '/lesson/lesson',
    arrange: (phone) => saveTestLesson(phone, { id: 'lesson' }),
    prepare: () => pressButton('Delete lesson'),
    name: 'Delete',
    writePattern: /delete from "lessons"/,
  },
  'when saving a horse': {
    url: `/stable/horse/${HORSE_ID}`,
    arrange: insertHorse,
    prepare: () => typeText('Name', 'Juniper'),
    name: 'Save',
    writePattern: /into "horses"/,
  },
  'when deleting a horse': {
    url: `/stable/horse/${HORSE_ID}`,
    arrange: insertHorse,
    prepare: () => pressButton('Delete horse'),
    name: 'Delete',
    writePattern: /delete from "horses"/,
  },
  'when adding a suggested discipline': {
    url: '/stable/discipline',
    name: 'Add Dressage',
    writePattern: /into "disciplines"/,
    expectedPath: '/stable/discipline',
  },
  'when saving a horse’s speeds': {
    url: `/horse/${HORSE_ID}/speeds`,
    arrange: insertHorse,
    prepare: () => typeText('Canter from', '14'),
    name: 'Save',
    writePattern: /update "horses"/,
  },
  'when saving the standard speeds': {
    url: '/settings/gait-speeds',
    prepare: () => typeText('Canter from', '14'),
    name: 'Save',
    writePattern: /into "settings"/,
  },
  'on Link watch': {
    url: '/settings/watch',
    arrange: ({ settings }) => settings.updateSettings({ isPremium: true }),
    name: 'Link watch',
    writePattern: /into "settings"/,
    expectedPath: '/settings/watch',
  },
  'on Unlink watch': {
    url: '/settings/watch',
    arrange: ({ settings }) => settings.updateSettings({ isPremium: true, isWatchLinked: true }),
    name: 'Unlink watch',
    writePattern: /into "settings"/,
    expectedPath: '/settings/watch',
  },
  'when dismissing a suggested trim': {
    url: '/ride/ride/summary',
    arrange: (phone) =>
      insertTestRide(phone, {
        id: 'ride',
        legs: [
          { speedMps: 1.5, durationSec: 120 },
          { speedMps: 0, durationSec: 1200 },
        ],
      }),
    name: 'Dismiss',
    writePattern: /update "rides" set "isTrimDismissed"/,
    expectedPath: '/ride/ride/summary',
  },
  'on Unlock Premium': {
    url: '/settings/watch',
    prepare: () => pressButton('Link watch'),
    name: 'Unlock Premium',
    writePattern: /into "settings"/,
    expectedPath: '/settings/watch',
  },
  'on Delete everything': {
    url: '/settings/delete-all',
    prepare: () => typeText(/to confirm/, 'DELETE'),
    name: 'Delete everything',
    writePattern: /into "pendingDeletion"/,
  },
  'on Restore': {
    url: '/data',
    arrange: async ({ fileExchange }) =>
      fileExchange.selectFile('log.ridelog', await createBackupBytes(await createFilledPhone())),
    prepare: () => pressButton(/^Restore a backup/),
    name: 'Restore',
    writePattern: /^COMMIT/,
    // A late tap lands on "See your rides", which has replaced the button.
    expectedPath: /^\/(data)?$/,
  },
};
