export type ReminderProblem = 'permissionMissing' | 'failed';
export type CalendarProblem = 'permissionMissing' | 'noWritableCalendar' | 'failed';

/** Why the phone's reminders or calendar differ from the stored lessons. */
export interface ScheduleProblems {
  reminders: ReminderProblem | null;
  calendar: CalendarProblem | null;
}
