import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';

import type { Lesson } from '@/domain/lesson/lesson';
import type { Calendar } from '@/ports/Calendar';
import type { CalendarProblem, ReminderProblem } from '@/services/lessons/scheduleProblems';
import { Banner } from '@/ui/feedback/Banner';
import type { IconComponent } from '@/ui/icons/Icon';

import { useServices } from '../AppEnvironment';
import { OPEN_SETTINGS_FAILURE_MESSAGE } from '../feedback/failureMessages';
import { useAction } from '../useAction';
import { useSnapshot } from '../useSnapshot';
import { useLessons } from './useLessons';

interface ProblemTexts {
  title: string;
  message: string;
  actionLabel: string;
}

const TEXTS_BY_REMINDER_PROBLEM: Record<ReminderProblem, ProblemTexts> = {
  permissionMissing: {
    title: 'Notifications are off',
    message: 'Your lessons are saved, but this app can’t remind you of them.',
    actionLabel: 'Allow notifications',
  },
  failed: {
    title: 'Reminders couldn’t be set',
    message: 'Your lessons are saved. The app tries again each time you open it.',
    actionLabel: 'Try again',
  },
};

const TEXTS_BY_CALENDAR_PROBLEM: Record<CalendarProblem, ProblemTexts> = {
  permissionMissing: {
    title: 'Calendar access is off',
    message: 'Your lessons are saved here, but your calendar can’t be updated.',
    actionLabel: 'Allow calendar access',
  },
  noWritableCalendar: {
    title: 'No calendar to add to',
    message: 'Your lessons are saved here. Set up a calendar on this phone and they’ll be added to it.',
    actionLabel: 'Try again',
  },
  failed: {
    title: 'Your calendar couldn’t be updated',
    message: 'Your lessons are saved here. The app tries again each time you open it.',
    actionLabel: 'Try again',
  },
};

interface ProblemBannerProps extends ProblemTexts {
  icon: IconComponent;
  permissionSource: Pick<Calendar, 'getPermission' | 'requestPermission'>;
}

function ProblemBanner({
  title,
  message,
  actionLabel,
  icon,
  permissionSource,
}: ProblemBannerProps): ReactNode {
  const { context, lessonScheduler } = useServices();
  // A dismissal lasts until the lessons change, so that each save explains itself.
  const { data: lessons } = useLessons();
  const [dismissedLessons, setDismissedLessons] = useState<readonly Lesson[] | undefined | null>(null);
  const resolveProblem = useAction(async () => {
    const permission = await permissionSource.getPermission();
    if (permission === 'denied') return context.systemSettings.openAppSettings();
    if (permission === 'undetermined') await permissionSource.requestPermission();
    await lessonScheduler.reconcileSchedule();
  });

  if (dismissedLessons === lessons) return null;
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message={resolveProblem.error ? `${message} ${OPEN_SETTINGS_FAILURE_MESSAGE}` : message}
      action={{ label: actionLabel, onPress: () => resolveProblem.runAction() }}
      onDismiss={() => setDismissedLessons(lessons)}
    />
  );
}

/** Says why the phone's reminders or calendar are out of date, and offers the remedy. */
export function ScheduleProblemBanners(): ReactNode {
  const { context, lessonScheduler } = useServices();
  const { reminders, calendar } = useSnapshot(lessonScheduler.problems);
  return (
    <>
      {reminders && (
        <ProblemBanner
          {...TEXTS_BY_REMINDER_PROBLEM[reminders]}
          icon={BellOff}
          permissionSource={context.notifier}
        />
      )}
      {calendar && (
        <ProblemBanner
          {...TEXTS_BY_CALENDAR_PROBLEM[calendar]}
          icon={CalendarOff}
          permissionSource={context.calendar}
        />
      )}
    </>
  );
}
