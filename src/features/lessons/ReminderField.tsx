import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { REMINDER_OFFSETS_MIN } from '@/domain/lesson/lesson';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { Banner } from '@/ui/feedback/Banner';
import { Section } from '@/ui/layout/Section';

import { useServices } from '../common/AppEnvironment';
import { useAction } from '../common/useAction';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import type { LessonFormControl } from './lessonFormControl';
import { hasPendingReminder } from './lessonLabels';

const REMINDER_OPTIONS = REMINDER_OFFSETS_MIN.map((value) => ({
  value,
  label: value === 0 ? 'None' : String(value),
}));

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

export function ReminderField({ control }: { control: LessonFormControl }): ReactNode {
  const { notifier } = useServices().context;
  const timeMs = useCurrentTimeMs();
  const startTimestampMs = useWatch({ control, name: 'startTimestampMs' });
  const {
    field: { value: reminderMin, onChange },
  } = useController({ control, name: 'reminderMin' });
  const isPending = hasPendingReminder({ startTimestampMs, reminderMin }, timeMs);

  return (
    <Section label="Reminder · minutes before">
      <SegmentedControl
        label="Reminder, minutes before"
        options={REMINDER_OPTIONS}
        value={reminderMin}
        onChange={onChange}
      />
      {reminderMin !== 0 && !isPending && startTimestampMs > timeMs && (
        <Banner icon={BellOff} message="That reminder time has passed, so no reminder will sound." />
      )}
      {isPending && notifier.hasExactAlarmSetting() && <ExactAlarmBanner />}
    </Section>
  );
}
