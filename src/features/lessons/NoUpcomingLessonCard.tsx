import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

import { openNewLesson } from './lessonNavigation';

export function NoUpcomingLessonCard(): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon={CalendarPlus}
        title="Add your next lesson"
        subtitle="Nothing is coming up"
        onPress={openNewLesson}
      />
    </ListCard>
  );
}
