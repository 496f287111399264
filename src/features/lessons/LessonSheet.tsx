import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLesson } from '@/domain/lesson/describeLesson';
import { getLessonEndTimestampMs, isLessonUpcoming, type LessonWithRide } from '@/domain/lesson/lesson';
import { SECONDS_PER_MINUTE } from '@/domain/time/duration';
import { Button } from '@/ui/controls/Button';
import { Callout } from '@/ui/feedback/Callout';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon, type IconComponent } from '@/ui/icons/Icon';
import { Sheet } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { formatReminder, formatRepeat } from './lessonLabels';
import { openLessonEditor, openLessonStart, openPastRideForm, openRide } from './lessonNavigation';

interface LessonSheetProps {
  lesson: LessonWithRide;
  timeMs: number;
  onClose: () => void;
}

function DetailLine({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View style={styles.detailLine}>
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text color="textSecondary" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

/** A lesson's details, and everything that can be done with it. */
export function LessonSheet({ lesson, timeMs, onClose }: LessonSheetProps): ReactNode {
  const stable = useStable();
  const formatter = useFormatter();
  const { id, ride, repeatIntervalWeeks, notes } = lesson;
  const isUpcoming = isLessonUpcoming(lesson, timeMs);
  const duration = formatter.formatDuration(lesson.durationMin * SECONDS_PER_MINUTE);
  const endTime = formatter.formatTime(getLessonEndTimestampMs(lesson));

  function closeAndOpen(openScreen: (id: string) => void, recordId: string): void {
    onClose();
    openScreen(recordId);
  }

  const footer = (
    <>
      {ride && <Button label="View ride" onPress={() => closeAndOpen(openRide, ride.id)} />}
      {!ride && !isUpcoming && <Button label="Log ride" onPress={() => closeAndOpen(openPastRideForm, id)} />}
      <View style={styles.buttonRow}>
        <Button
          label="Edit"
          accessibilityLabel="Edit lesson"
          icon={Pencil}
          variant="secondary"
          style={styles.button}
          onPress={() => closeAndOpen(openLessonEditor, id)}
        />
        <Button
          label="Start ride"
          accessibilityLabel="Start ride for this lesson"
          icon={Play}
          variant={isUpcoming && !ride ? 'primary' : 'secondary'}
          style={styles.button}
          onPress={() => closeAndOpen(openLessonStart, id)}
        />
      </View>
    </>
  );
  return (
    <Sheet
      isOpen
      title={formatter.formatDateTime(lesson.startTimestampMs, timeMs)}
      onClose={onClose}
      footer={footer}
    >
      <Text variant="cardTitle">{describeLesson(lesson, stable)}</Text>
      <View style={styles.details}>
        <DetailLine icon={Clock} text={`${duration}, until ${endTime}`} />
        {isUpcoming && <DetailLine icon={Bell} text={formatReminder(lesson.reminderMin, formatter)} />}
        {repeatIntervalWeeks !== null && (
          <DetailLine icon={Repeat} text={formatRepeat(repeatIntervalWeeks)} />
        )}
      </View>
      {notes !== null && <Callout label="Notes" text={notes} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailText: { flex: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
