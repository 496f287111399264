import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { getItemName } from '@/domain/stable/stable';
import { Touchable } from '@/ui/controls/Touchable';
import { StatusPill } from '@/ui/feedback/StatusPill';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Metric, MetricRow } from '@/ui/metric/Metric';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { getMissingTrackLabel, getRideSubtitle, getRideTitle, hasDistance } from '../common/rides/rideLabels';
import { StableHorseAvatar } from '../common/stable/StableHorseAvatar';

const AVATAR_SIZE = 48;
/** A longer name is set smaller, so that its words fit the width. */
const MAX_LARGE_TITLE_LENGTH = 16;

/** Who, what and when, and the ride's main figures. */
export function RideHeading({ ride }: { ride: Ride }): ReactNode {
  const stable = useStable();
  const formatter = useFormatter();
  const horse = stable.horses.find(({ id }) => id === ride.horseId);
  const nowMs = useCurrentTimeMs();
  const title = getRideTitle(ride, stable);
  // Without a distance, the start and finish times take the place of distance and speed.
  const dateText = hasDistance(ride)
    ? formatter.formatDateTime(ride.startTimestampMs, nowMs, ride.utcOffsetMin)
    : formatter.formatRelativeDate(ride.localDate, nowMs);
  const instructorName = getItemName(stable.instructors, ride.instructorId);
  const missingTrackLabel = getMissingTrackLabel(ride);
  const { rideDurationSec, distanceM } = ride.totals;
  return (
    <View style={styles.heading}>
      {missingTrackLabel !== null && (
        <View style={styles.pill}>
          <StatusPill label={missingTrackLabel} tone="neutral" />
        </View>
      )}
      <View style={styles.titleRow}>
        <View style={styles.names}>
          <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'title'}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {getRideSubtitle(ride, stable, dateText)}
          </Text>
          {instructorName !== null && (
            <Text variant="secondary" color="textSecondary">
              With {instructorName}
            </Text>
          )}
        </View>
        {horse && (
          <Touchable
            aria-label={`Open ${horse.name}’s page`}
            onPress={() => router.navigate(`/horse/${horse.id}`)}
          >
            <StableHorseAvatar horseId={horse.id} size={AVATAR_SIZE} />
          </Touchable>
        )}
      </View>
      <MetricRow>
        <Metric label="Ride time" size="medium" value={formatter.getDurationParts(rideDurationSec)} />
        {hasDistance(ride) ? (
          <>
            <Metric label="Distance" size="medium" value={formatter.getDistanceParts(distanceM)} />
            <Metric
              label="Avg speed"
              size="medium"
              value={formatter.getSpeedParts(rideDurationSec > 0 ? distanceM / rideDurationSec : 0)}
            />
          </>
        ) : (
          <>
            <Metric
              label="Started"
              size="medium"
              value={formatter.formatTime(ride.startTimestampMs, ride.utcOffsetMin)}
            />
            <Metric
              label="Ended"
              size="medium"
              value={formatter.formatTime(ride.endTimestampMs, ride.utcOffsetMin)}
            />
          </>
        )}
      </MetricRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingBottom: SPACING.xs },
  pill: { flexDirection: 'row', marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  names: { flex: 1 },
});
