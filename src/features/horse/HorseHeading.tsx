import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Horse } from '@/domain/stable/stable';
import type { LocalDate } from '@/domain/time/localDate';
import { StatusPill } from '@/ui/feedback/StatusPill';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { describeHorse } from '../common/stable/stableLabels';
import { HorsePhotoButton } from './HorsePhotoButton';

export function HorseHeading({ horse, lastRideDate }: { horse: Horse; lastRideDate?: LocalDate }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const description = describeHorse(horse);
  return (
    <View style={styles.heading}>
      <HorsePhotoButton horse={horse} />
      <View>
        <Text role="heading" variant="title" align="center">
          {horse.name}
        </Text>
        {description !== '' && (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {(horse.isArchived || lastRideDate !== undefined) && (
        <View style={styles.pills}>
          {horse.isArchived && <StatusPill label="Archived" tone="neutral" icon={Archive} />}
          {lastRideDate !== undefined && (
            <StatusPill label={`Last ridden: ${formatRelativeDate(lastRideDate, nowMs)}`} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingBottom: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
