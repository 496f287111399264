import type { TimeRange } from '@/domain/time/duration';

import type { PermissionStatus } from './PermissionStatus';

export interface CalendarEventContent extends TimeRange {
  title: string;
  notes: string;
  /** Minutes before the start, or `null` for no alarm. */
  alarmMin: number | null;
}

export interface StoredCalendarEvent {
  id: string;
  notes: string;
}

export interface Calendar {
  getPermission(): Promise<PermissionStatus>;
  /** Asks for full access, since write-only access can neither update nor delete an event. */
  requestPermission(): Promise<PermissionStatus>;
  /** The calendar for new events, or `null` when the phone has none that is writable. */
  getWritableCalendarId(): Promise<string | null>;
  /** Resolves to `null` for an event that no longer exists. */
  getEvent(eventId: string): Promise<StoredCalendarEvent | null>;
  /** The events of all writable calendars that lie within `range`. */
  findEvents(range: TimeRange): Promise<StoredCalendarEvent[]>;
  /** Resolves to the id of the new event. */
  createEvent(calendarId: string, content: CalendarEventContent): Promise<string>;
  /** Resolves to the id of the event, which an update can change on iOS. */
  updateEvent(eventId: string, content: CalendarEventContent): Promise<string>;
  deleteEvent(eventId: string): Promise<void>;
}
