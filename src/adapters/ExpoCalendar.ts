import * as LegacyCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { TimeRange } from '@/domain/time/duration';
import type { Calendar, CalendarEventContent, StoredCalendarEvent } from '@/ports/Calendar';
import type { PermissionStatus } from '@/ports/PermissionStatus';

import { getPermissionStatus } from './getPermissionStatus';

const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

/** An update replaces every field on iOS, so both writes send all of them. */
function createEventDetails(content: CalendarEventContent): Partial<LegacyCalendar.Event> {
  const { title, notes, startTimestampMs, endTimestampMs, alarmMin } = content;
  return {
    title,
    notes,
    startDate: new Date(startTimestampMs),
    endDate: new Date(endTimestampMs),
    allDay: false,
    alarms:
      alarmMin === null ? [] : [{ relativeOffset: -alarmMin, method: LegacyCalendar.AlarmMethod.ALERT }],
  };
}

function readStoredEvent({ id, notes }: LegacyCalendar.Event): StoredCalendarEvent {
  return { id, notes: notes ?? '' };
}

function isEventNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && EVENT_NOT_FOUND_CODES.includes(String(error.code));
}

async function getWritableCalendars(): Promise<LegacyCalendar.Calendar[]> {
  // Without the entity type, iOS also demands the Reminders permission.
  const calendars = await LegacyCalendar.getCalendarsAsync(LegacyCalendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications);
}

export class ExpoCalendar implements Calendar {
  async getPermission(): Promise<PermissionStatus> {
    return getPermissionStatus(await LegacyCalendar.getCalendarPermissionsAsync());
  }

  async requestPermission(): Promise<PermissionStatus> {
    const { granted } = await LegacyCalendar.requestCalendarPermissionsAsync();
    return granted ? 'granted' : 'denied';
  }

  async getWritableCalendarId(): Promise<string | null> {
    const calendars = await getWritableCalendars();
    const [firstCalendar] = calendars;
    if (!firstCalendar) return null;
    if (Platform.OS === 'ios') return (await LegacyCalendar.getDefaultCalendarAsync()).id;

    // Android has no default calendar.
    const visibleCalendars = calendars.filter((calendar) => calendar.isVisible);
    return (visibleCalendars.find((calendar) => calendar.isPrimary) ?? visibleCalendars[0] ?? firstCalendar)
      .id;
  }

  async getEvent(eventId: string): Promise<StoredCalendarEvent | null> {
    try {
      return readStoredEvent(await LegacyCalendar.getEventAsync(eventId));
    } catch (error) {
      if (isEventNotFoundError(error)) return null;
      throw error;
    }
  }

  async findEvents({ startTimestampMs, endTimestampMs }: TimeRange): Promise<StoredCalendarEvent[]> {
    const calendarIds = (await getWritableCalendars()).map((calendar) => calendar.id);
    if (calendarIds.length === 0) return [];
    const events = await LegacyCalendar.getEventsAsync(
      calendarIds,
      new Date(startTimestampMs),
      new Date(endTimestampMs),
    );
    return events.map(readStoredEvent);
  }

  createEvent(calendarId: string, content: CalendarEventContent): Promise<string> {
    return LegacyCalendar.createEventAsync(calendarId, createEventDetails(content));
  }

  updateEvent(eventId: string, content: CalendarEventContent): Promise<string> {
    return LegacyCalendar.updateEventAsync(eventId, createEventDetails(content));
  }

  deleteEvent(eventId: string): Promise<void> {
    return LegacyCalendar.deleteEventAsync(eventId);
  }
}
