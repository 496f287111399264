import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { hasPendingReminder, REMINDER_OFFSETS_MIN } from '@/domain/lesson/lesson';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { Banner } from '@/ui/feedback/Banner';
import { Section } from '@/ui/layout/Section';

import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import type { LessonFormControl } from './lessonFormControl';

const REMINDER_OPTIONS = REMINDER_OFFSETS_MIN.map((value) => ({
  value,
  label: value === 0 ? 'None' : String(value),
}));

export function ReminderField({ control }: { control: LessonFormControl }): ReactNode {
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
      {isPending && <ExactAlarmBanner />}
    </Section>
  );
}
