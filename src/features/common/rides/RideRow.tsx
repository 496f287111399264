import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RideListItem } from '@/domain/ride/rideList';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { GaitBar } from '@/ui/gait/GaitBar';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { RouteThumbnail } from '@/ui/route/RouteThumbnail';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useStable } from '../baseQueries';
import { describeRide, hasKnownGait, isGpsExpected } from './rideLabels';

interface RideRowProps {
  ride: RideListItem;
  dateText: string;
  /** A passage from the ride's notes, shown under the row. */
  excerpt?: string | null;
}

/** A ride in a list. Pressing it opens the ride. */
export const RideRow = memo(function RideRow({ ride, dateText, excerpt }: RideRowProps): ReactNode {
  const styles = useStyles();
  const stable = useStable();
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const { title, disciplineName, durationText, distanceText, accessibilityLabel } = describeRide(
    ride,
    dateText,
    stable,
    formatter,
  );
  const lineStyle = !isStacked && styles.line;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={excerpt ?? undefined}
      onPress={() => router.navigate(`/ride/${ride.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <RouteThumbnail lines={ride.thumbnailLines} isIndoor={ride.isIndoor} />
        <View style={styles.details}>
          <View style={lineStyle}>
            <Text variant="cardTitle" numberOfLines={isStacked ? 2 : 1} style={!isStacked && styles.name}>
              {title}
            </Text>
            <Text variant="cardTitle">{durationText}</Text>
          </View>
          <View style={lineStyle}>
            <View style={!isStacked && [styles.subtitle, styles.name]}>
              {disciplineName !== null && (
                <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.discipline}>
                  {disciplineName}
                </Text>
              )}
              <Text variant="secondary" color="textSecondary" style={styles.date}>
                {disciplineName === null || isStacked ? dateText : `\u00a0· ${dateText}`}
              </Text>
            </View>
            <Text variant="secondary" color="textSecondary">
              {distanceText}
            </Text>
          </View>
          {hasKnownGait(ride) && (
            <View style={styles.bar}>
              <GaitBar
                durationSecByGait={ride.totals.durationSecByGait}
                isGpsExpected={isGpsExpected(ride)}
              />
            </View>
          )}
        </View>
      </View>
      {excerpt ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  name: { flex: 1 },
  subtitle: { flexDirection: 'row' },
  discipline: { flexShrink: 1 },
  date: { flexShrink: 0 },
  bar: { marginTop: SPACING.sm },
  excerpt: { paddingHorizontal: 2 },
}));
