import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/domain/lesson/lesson';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';

/** Names the lesson that the ride will be linked to. */
export function LessonCaption({ lesson }: { lesson: Lesson }): ReactNode {
  const { formatDateTime } = useFormatter();
  const timeMs = useCurrentTimeMs();
  return (
    <View style={styles.caption}>
      <Icon icon={CalendarDays} size={18} color="accent" />
      <Text variant="bodyStrong" color="accent" style={styles.text}>
        Lesson · {formatDateTime(lesson.startTimestampMs, timeMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.sm },
  text: { flex: 1 },
});
