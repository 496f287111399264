import {
  deleteCalendarEventLink,
  selectLinksToReconcile,
  upsertCalendarEventLink,
  type CalendarEventLink,
} from '@/database/lessons/calendarEventRepository';
import { TimeoutError } from '@/domain/errors';
import { isLessonUpcoming, type Lesson } from '@/domain/lesson/lesson';
import type { Stable } from '@/domain/stable/stable';
import { MS_PER_DAY } from '@/domain/time/duration';
import type { CalendarEventContent } from '@/ports/Calendar';

import { applyTimeout } from '../concurrency/applyTimeout';
import type { ServiceContext } from '../ServiceContext';
import { buildEventContent, getEventMarker, hashEventContent } from './eventContent';
import type { CalendarProblem } from './scheduleProblems';

const CALENDAR_TIMEOUT_MS = 10_000;

type EventLocation = Pick<CalendarEventLink, 'lessonId' | 'eventId' | 'startTimestampMs'>;

/** Makes the phone's calendar match the lessons. It is safe to interrupt at any step and run again. */
export class CalendarReconciler {
  constructor(private readonly context: ServiceContext) {}

  /** The events of `savedLessonIds` are written even if unchanged, which restores one that the rider deleted. */
  async reconcileEvents(
    lessons: readonly Lesson[],
    stable: Stable,
    savedLessonIds: ReadonlySet<string>,
  ): Promise<CalendarProblem | null> {
    const { calendar, database } = this.context;
    const links = await selectLinksToReconcile(
      database,
      lessons.map((lesson) => lesson.id),
    );
    const linksByLessonId = new Map(links.map((link) => [link.lessonId, link]));
    const enabledLessons = lessons.filter((lesson) => lesson.isCalendarEnabled);
    const enabledIds = new Set(enabledLessons.map((lesson) => lesson.id));
    const orphanedLinks = links.filter((link) => !enabledIds.has(link.lessonId));
    const staleLessons = enabledLessons.filter(
      (lesson) =>
        savedLessonIds.has(lesson.id) || this.isEventStale(lesson, stable, linksByLessonId.get(lesson.id)),
    );
    if (orphanedLinks.length === 0 && staleLessons.length === 0) return null;
    if ((await this.awaitWithTimeout(calendar.getPermission())) !== 'granted') return 'permissionMissing';

    const areRemoved = await this.runForEach(orphanedLinks, (link) => this.removeEvent(link));
    if (staleLessons.length === 0) return areRemoved ? null : 'failed';

    const calendarId = await this.awaitWithTimeout(calendar.getWritableCalendarId());
    if (calendarId === null) return 'noWritableCalendar';
    const areWritten = await this.runForEach(staleLessons, (lesson) =>
      this.writeEvent(
        calendarId,
        lesson.id,
        buildEventContent(lesson, stable),
        linksByLessonId.get(lesson.id),
      ),
    );
    return areRemoved && areWritten ? null : 'failed';
  }

  /** A past lesson keeps the event that it had, unless it was moved. */
  private isEventStale(lesson: Lesson, stable: Stable, link: CalendarEventLink | undefined): boolean {
    if (isLessonUpcoming(lesson, this.context.clock.getTimeMs())) {
      return link?.contentHash !== hashEventContent(buildEventContent(lesson, stable));
    }
    return link !== undefined && link.startTimestampMs !== lesson.startTimestampMs;
  }

  private async writeEvent(
    calendarId: string,
    lessonId: string,
    content: CalendarEventContent,
    link: CalendarEventLink | undefined,
  ): Promise<void> {
    const { calendar, database } = this.context;
    const pendingLink = {
      lessonId,
      eventId: null,
      startTimestampMs: content.startTimestampMs,
      contentHash: null,
    };
    let eventId = await this.findEventId(link ?? pendingLink);
    if (eventId === null) {
      // Stored first, so that the event is found again if the process ends before its id is stored.
      await upsertCalendarEventLink(database, pendingLink);
      eventId = await this.awaitWithTimeout(calendar.createEvent(calendarId, content));
    } else {
      eventId = await this.awaitWithTimeout(calendar.updateEvent(eventId, content));
    }
    await upsertCalendarEventLink(database, {
      ...pendingLink,
      eventId,
      contentHash: hashEventContent(content),
    });
  }

  private async removeEvent(link: CalendarEventLink): Promise<void> {
    const eventId = await this.findEventId(link);
    if (eventId !== null) await this.awaitWithTimeout(this.context.calendar.deleteEvent(eventId));
    await deleteCalendarEventLink(this.context.database, link.lessonId);
  }

  /** Only the marker proves ownership: on Android an id can name another event after a restore. */
  private async findEventId({ lessonId, eventId, startTimestampMs }: EventLocation): Promise<string | null> {
    const { calendar } = this.context;
    const marker = getEventMarker(lessonId);
    const linkedEvent = eventId === null ? null : await this.awaitWithTimeout(calendar.getEvent(eventId));
    if (linkedEvent?.notes.includes(marker)) return eventId;

    const nearbyEvents = await this.awaitWithTimeout(
      calendar.findEvents({
        startTimestampMs: startTimestampMs - MS_PER_DAY,
        endTimestampMs: startTimestampMs + MS_PER_DAY,
      }),
    );
    return nearbyEvents.find((event) => event.notes.includes(marker))?.id ?? null;
  }

  /** Resolves to whether every operation succeeded. Only a timeout stops the remaining ones. */
  private async runForEach<Item>(
    items: readonly Item[],
    operation: (item: Item) => Promise<void>,
  ): Promise<boolean> {
    let hasSucceeded = true;
    for (const item of items) {
      try {
        await operation(item);
      } catch (error) {
        if (error instanceof TimeoutError) throw error;
        this.context.logger.logError('Updating a calendar event failed', error);
        hasSucceeded = false;
      }
    }
    return hasSucceeded;
  }

  private awaitWithTimeout<Result>(call: Promise<Result>): Promise<Result> {
    return applyTimeout(call, CALENDAR_TIMEOUT_MS, this.context.clock);
  }
}
