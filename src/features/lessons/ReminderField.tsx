import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { REMINDER_OFFSETS_MIN, type Lesson } from '@/domain/lesson/lesson';
import { isReminderOnPastLesson } from '@/domain/lesson/lessonSchema';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { Banner } from '@/ui/feedback/Banner';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Section } from '@/ui/layout/Section';

import { useServices } from '../common/AppEnvironment';
import { useAction } from '../common/useAction';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import type { LessonFormControl } from './lessonFormControl';
import { hasPendingReminder } from './lessonLabels';

const EXACT_ALARM_MESSAGE =
  'Android can hold a reminder back for up to an hour, unless you allow “Alarms & reminders” for this app.';

function ExactAlarmBanner(): ReactNode {
  const { notifier } = useServices().context;
  const openSettings = useAction(() => notifier.openExactAlarmSettings());
  return (
    <Banner
      icon={AlarmClock}
      message={
        openSettings.error
          ? `${EXACT_ALARM_MESSAGE} Please open your phone’s Settings yourself.`
          : EXACT_ALARM_MESSAGE
      }
      action={{ label: 'Check the setting', onPress: () => openSettings.runAction() }}
    />
  );
}

export function ReminderField({
  control,
  original,
}: {
  control: LessonFormControl;
  original: Lesson | null;
}): ReactNode {
  const { clock, notifier } = useServices().context;
  const { formatDuration } = useFormatter();
  const timeMs = useCurrentTimeMs();
  const startTimestampMs = useWatch({ control, name: 'startTimestampMs' });
  const {
    field: { value: reminderMin, onChange },
  } = useController({ control, name: 'reminderMin' });
  const timing = { startTimestampMs, reminderMin };
  const isPending = hasPendingReminder(timing, timeMs);
  const options = REMINDER_OFFSETS_MIN.map((value) => ({
    value,
    label: value === 0 ? 'None' : formatDuration(value * 60),
  }));

  return (
    <Section label="Remind me before">
      <SegmentedControl label="Reminder" options={options} value={reminderMin} onChange={onChange} />
      {isReminderOnPastLesson(timing, { clock, original }) && (
        <Banner
          tone="warning"
          icon={BellOff}
          message="This start time has passed, so the lesson can’t have a reminder."
          action={{ label: 'Clear the reminder', onPress: () => onChange(0) }}
        />
      )}
      {reminderMin !== 0 && !isPending && startTimestampMs > timeMs && (
        <Banner icon={BellOff} message="That reminder time has passed, so no reminder will sound." />
      )}
      {isPending && notifier.hasExactAlarmSetting() && <ExactAlarmBanner />}
    </Section>
  );
}
