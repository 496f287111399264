import { useScrollToTop } from 'expo-router';
import { useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { findNextLesson, isLessonUpcoming, type LessonWithRide } from '@/domain/lesson/lesson';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ScreenScrollContext } from '@/ui/layout/ScreenScrollContext';
import { Section } from '@/ui/layout/Section';
import { SPACING } from '@/ui/theme/tokens';

import { ScheduleProblemBanners } from '../common/lessons/ScheduleProblemBanners';
import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { buildLessonSections, type LessonSection } from './buildLessonSections';
import { LessonRow } from './LessonRow';
import { LessonSheet } from './LessonSheet';
import { NextLessonCard } from './NextLessonCard';
import { NoUpcomingLessonCard } from './NoUpcomingLessonCard';

/** Keeps the past lessons within reach under a long series. */
const COLLAPSED_UPCOMING_COUNT = 3;
const INITIAL_CELL_COUNT = 20;

export function LessonList({ lessons }: { lessons: readonly LessonWithRide[] }): ReactNode {
  const formatter = useFormatter();
  const timeMs = useCurrentTimeMs();
  const listRef = useRef<SectionList<LessonWithRide, LessonSection>>(null);
  useScrollToTop(listRef);
  const handleScroll = useContext(ScreenScrollContext);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedLesson = lessons.find((lesson) => lesson.id === selectedId);
  const nextLesson = findNextLesson(lessons, timeMs);

  const { upcomingSections, pastSections, collapsedCount } = useMemo(() => {
    const upcoming = lessons.filter((lesson) => isLessonUpcoming(lesson, timeMs) && lesson !== nextLesson);
    const past = lessons.filter((lesson) => !isLessonUpcoming(lesson, timeMs)).reverse();
    const shownUpcoming = isExpanded ? upcoming : upcoming.slice(0, COLLAPSED_UPCOMING_COUNT);
    return {
      upcomingSections: buildLessonSections(shownUpcoming, 'Upcoming', timeMs, formatter),
      pastSections: buildLessonSections(past, 'Past', timeMs, formatter),
      collapsedCount: upcoming.length - COLLAPSED_UPCOMING_COUNT,
    };
  }, [formatter, isExpanded, lessons, nextLesson, timeMs]);

  const header = (
    <View style={styles.header}>
      <ScheduleProblemBanners />
      {nextLesson ? (
        <NextLessonCard lesson={nextLesson} timeMs={timeMs} onSelect={setSelectedId} />
      ) : (
        <NoUpcomingLessonCard />
      )}
    </View>
  );
  const expandButton = (
    <Button
      variant="text"
      label={isExpanded ? 'Show fewer' : `Show ${formatter.formatCount(collapsedCount, 'more lesson')}`}
      style={styles.expandButton}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <>
      <SectionList
        ref={listRef}
        aria-label="Lesson list"
        windowSize={7}
        onScroll={handleScroll}
        sections={[...upcomingSections, ...pastSections]}
        keyExtractor={(lesson) => lesson.id}
        initialNumToRender={INITIAL_CELL_COUNT}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section label={section.label} />
          </View>
        )}
        renderSectionFooter={({ section }) =>
          collapsedCount > 0 && section.key === upcomingSections.at(-1)?.key ? expandButton : null
        }
        renderItem={({ item, index, section }) => (
          <LessonRow
            lesson={item}
            isUpcoming={section.isUpcoming}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onSelect={setSelectedId}
          />
        )}
      />
      {selectedLesson && (
        <LessonSheet lesson={selectedLesson} timeMs={timeMs} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
  sectionHeader: { paddingVertical: SPACING.md },
  expandButton: { marginBottom: -SPACING.md },
});
