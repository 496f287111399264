import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/ui/format/FormatterProvider';
import { HorseAndRiderIcon, HorseIcon } from '@/ui/icons/HorseIcons';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useBackupStatus } from '../common/backup/useBackup';
import { useStable } from '../common/baseQueries';

/** Says what "Delete all data" removes and what it keeps. */
export function DeletionSummary({ backupOffer }: { backupOffer: ReactNode }): ReactNode {
  const { formatCount } = useFormatter();
  const { horses, instructors, disciplines } = useStable();
  const counts = useBackupStatus().data?.counts;

  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          This can’t be undone
        </Text>
        <Text color="textSecondary">Your whole log will be deleted from this phone.</Text>
      </View>
      {backupOffer}
      <ListCard>
        <ListRow
          icon={HorseAndRiderIcon}
          title={counts ? formatCount(counts.rideCount, 'ride') : 'Rides'}
          subtitle="Routes and notes too"
        />
        <ListRow
          icon={CalendarDays}
          title={counts ? formatCount(counts.lessonCount, 'lesson') : 'Lessons'}
          subtitle="Reminders and calendar events too"
        />
        <ListRow
          icon={HorseIcon}
          title={formatCount(horses.length, 'horse')}
          subtitle={`${formatCount(instructors.length, 'instructor')} and ${formatCount(disciplines.length, 'discipline')}`}
        />
        <ListRow icon={Settings} title="Your settings" subtitle="Except Premium and the app lock" />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
});
