import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '@/ui/controls/IconButton';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { TabScreen } from '@/ui/layout/TabScreen';

import { QueryFallback } from '../common/feedback/QueryFallback';
import { ScheduleProblemBanners } from '../common/lessons/ScheduleProblemBanners';
import { useLessons } from '../common/lessons/useLessons';
import { LessonList } from './LessonList';
import { openNewLesson } from './lessonNavigation';

export function LessonsScreen(): ReactNode {
  const query = useLessons();
  const lessons = query.data;

  if (!lessons) {
    return (
      <TabScreen title="Lessons">
        <QueryFallback
          query={query}
          errorTitle="Your lessons didn’t load"
          loadingLabel="Loading your lessons"
        />
      </TabScreen>
    );
  }
  if (lessons.length === 0) {
    return (
      <TabScreen title="Lessons">
        <ScheduleProblemBanners />
        <EmptyState
          illustration="lessons"
          title="No lessons yet"
          message="Add a lesson once, and be reminded when it’s time to tack up."
          action={{ label: 'Add lesson', icon: Plus, onPress: openNewLesson }}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Lessons"
      isScrollable={false}
      actions={<IconButton icon={Plus} label="Add lesson" onPress={openNewLesson} />}
    >
      <LessonList lessons={lessons} />
    </TabScreen>
  );
}
