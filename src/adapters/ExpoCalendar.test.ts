import * as LegacyCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { ExpoCalendar } from './ExpoCalendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const library = LegacyCalendar as unknown as Record<keyof typeof LegacyCalendar, jest.Mock>;
const calendar = new ExpoCalendar();
const RANGE = { startTimestampMs: 1_000_000, endTimestampMs: 4_600_000 };
const CONTENT = { ...RANGE, title: 'Jumping', notes: 'marker', alarmMin: 30 };
const EXPECTED_DETAILS = {
  title: 'Jumping',
  notes: 'marker',
  startDate: new Date(1_000_000),
  endDate: new Date(4_600_000),
  allDay: false,
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j', async (response, expectedStatus) => {
  library.getCalendarPermissionsAsync.mockResolvedValue(response);

  expect(await calendar.getPermission()).toBe(expectedStatus);
});

test('reports a refused dialog as denied', async () => {
  library.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await calendar.requestPermission()).toBe('denied');
});

test('creates an event with a negative alarm offset', async () => {
  await calendar.createEvent('work', CONTENT);

  expect(library.createEventAsync.mock.calls).toEqual([
    ['work', { ...EXPECTED_DETAILS, alarms: [{ relativeOffset: -30, method: 'alert' }] }],
  ]);
});

test('clears the alarms in an update with alarmMin=null', async () => {
  await calendar.updateEvent('7', { ...CONTENT, alarmMin: null });

  expect(library.updateEventAsync.mock.calls).toEqual([['7', { ...EXPECTED_DETAILS, alarms: [] }]]);
});

test('deletes an event by id', async () => {
  await calendar.deleteEvent('7');

  expect(library.deleteEventAsync.mock.calls).toEqual([['7']]);
});

test('reads missing notes as empty text', async () => {
  library.getEventAsync.mockResolvedValue({ id: '7', notes: null });

  expect(await calendar.getEvent('7')).toEqual({ id: '7', notes: '' });
});

test.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])('resolves to null for code=%s', async (code) => {
  library.getEventAsync.mockRejectedValue(Object.assign(new Error('Not found'), { code }));

  expect(await calendar.getEvent('7')).toBeNull();
});

test('rejects for any other read error', async () => {
  library.getEventAsync.mockRejectedValue(new Error('Missing permission'));

  await expect(calendar.getEvent('7')).rejects.toThrow('Missing permission');
});

test('searches the writable event calendars only', async () => {
  library.getCalendarsAsync.mockResolvedValue([
    { id: 'holidays' },
    { id: 'home', allowsModifications: true },
  ]);
  library.getEventsAsync.mockResolvedValue([]);

  await calendar.findEvents(RANGE);

  expect(library.getCalendarsAsync.mock.calls).toEqual([['event']]);
  expect(library.getEventsAsync.mock.calls).toEqual([[['home'], new Date(1_000_000), new Date(4_600_000)]]);
});

describe('getWritableCalendarId', () => {
  test('uses the default calendar on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    library.getCalendarsAsync.mockResolvedValue([{ id: 'work', allowsModifications: true }]);
    library.getDefaultCalendarAsync.mockResolvedValue({ id: 'home' });

    expect(await calendar.getWritableCalendarId()).toBe('home');
  });

  test('prefers the visible primary calendar on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.getCalendarsAsync.mockResolvedValue([
      { id: 'hidden', allowsModifications: true, isPrimary: true },
      { id: 'shared', allowsModifications: true, isVisible: true },
      { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true },
    ]);

    expect(await calendar.getWritableCalendarId()).toBe('primary');
  });

  test('resolves to null when every calendar is read-only', async () => {
    library.getCalendarsAsync.mockResolvedValue([{ id: 'holidays', allowsModifications: false }]);

    expect(await calendar.getWritableCalendarId()).toBeNull();
  });
});
