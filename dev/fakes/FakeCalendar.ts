import type { TimeRange } from '@/domain/time/duration';
import type { Calendar, CalendarEventContent, StoredCalendarEvent } from '@/ports/Calendar';
import type { PermissionStatus } from '@/ports/PermissionStatus';

export type FakeCalendarEvent = CalendarEventContent & { id: string };

export class FakeCalendar implements Calendar {
  permission: PermissionStatus = 'undetermined';
  /** The rider's answer to the permission dialog. */
  permissionAnswer: PermissionStatus = 'granted';
  hasWritableCalendar = true;
  /** Makes every read and write of events reject. */
  isFailing = false;
  events: FakeCalendarEvent[] = [];
  /** Ids are row numbers, as on Android. */
  lastEventNumber = 0;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  async getWritableCalendarId(): Promise<string | null> {
    this.assertAccess();
    return this.hasWritableCalendar ? 'default' : null;
  }

  async getEvent(eventId: string): Promise<StoredCalendarEvent | null> {
    this.assertAccess();
    return this.events.find(({ id }) => id === eventId) ?? null;
  }

  async findEvents(range: TimeRange): Promise<StoredCalendarEvent[]> {
    this.assertAccess();
    return this.events.filter(
      (event) =>
        event.startTimestampMs >= range.startTimestampMs && event.endTimestampMs <= range.endTimestampMs,
    );
  }

  async createEvent(_calendarId: string, content: CalendarEventContent): Promise<string> {
    this.assertAccess();
    this.lastEventNumber += 1;
    const id = String(this.lastEventNumber);
    this.events.push({ ...content, id });
    return id;
  }

  async updateEvent(eventId: string, content: CalendarEventContent): Promise<string> {
    this.events[this.getEventIndex(eventId)] = { ...content, id: eventId };
    return eventId;
  }

  async deleteEvent(eventId: string): Promise<void> {
    this.events.splice(this.getEventIndex(eventId), 1);
  }

  private getEventIndex(eventId: string): number {
    this.assertAccess();
    const index = this.events.findIndex(({ id }) => id === eventId);
    if (index === -1) throw new Error(`No event has eventId=${eventId}`);
    return index;
  }

  private assertAccess(): void {
    if (this.permission !== 'granted' || this.isFailing) {
      throw new Error(`Calendar is unavailable: permission=${this.permission}, isFailing=${this.isFailing}`);
    }
  }
}
