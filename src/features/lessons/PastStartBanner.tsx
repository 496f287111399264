import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Lesson } from '@/domain/lesson/lesson';
import { isReminderOnPastLesson } from '@/domain/lesson/lessonSchema';
import { Banner } from '@/ui/feedback/Banner';

import { useServices } from '../common/AppEnvironment';
import type { LessonFormControl } from './lessonFormControl';

interface PastStartBannerProps {
  control: LessonFormControl;
  original: Lesson | null;
}

/** Sits beside the date, because the reminder field that it clears is off the screen. */
export function PastStartBanner({ control, original }: PastStartBannerProps): ReactNode {
  const { clock } = useServices().context;
  const startTimestampMs = useWatch({ control, name: 'startTimestampMs' });
  const {
    field: { value: reminderMin, onChange },
  } = useController({ control, name: 'reminderMin' });
  if (!isReminderOnPastLesson({ startTimestampMs, reminderMin }, { clock, original })) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message="This time has passed, so the lesson can’t have a reminder."
      action={{ label: 'Clear the reminder', onPress: () => onChange(0) }}
    />
  );
}
