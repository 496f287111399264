import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { LessonWithRide } from '@/domain/lesson/lesson';
import { toLocalDate } from '@/domain/time/localDate';
import type { Formatter } from '@/ui/format/createFormatter';

export interface LessonSection {
  key: string;
  label: string;
  isUpcoming: boolean;
  data: LessonWithRide[];
}

/** One section a month, in the order of `lessons`. The first label says whether they are upcoming or past. */
export function buildLessonSections(
  lessons: readonly LessonWithRide[],
  period: 'Upcoming' | 'Past',
  timeMs: number,
  { formatDate }: Formatter,
): LessonSection[] {
  const sections: LessonSection[] = [];
  for (const lesson of lessons) {
    const { startTimestampMs } = lesson;
    const lastSection = sections.at(-1);
    if (lastSection?.data[0] && isSameMonth(lastSection.data[0].startTimestampMs, startTimestampMs)) {
      lastSection.data.push(lesson);
      continue;
    }
    const date = toLocalDate(startTimestampMs);
    const monthName = formatDate(date, isSameYear(startTimestampMs, timeMs) ? 'month' : 'monthYear');
    sections.push({
      key: `${period}-${date.slice(0, 7)}`,
      label: lastSection ? monthName : `${period} · ${monthName}`,
      isUpcoming: period === 'Upcoming',
      data: [lesson],
    });
  }
  return sections;
}
