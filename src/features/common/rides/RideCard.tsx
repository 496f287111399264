import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import type { RouteLine } from '@/domain/track/track';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { GaitBar } from '@/ui/gait/GaitBar';
import { Metric } from '@/ui/metric/Metric';
import { RouteSketch } from '@/ui/route/RouteSketch';
import { RouteThumbnail } from '@/ui/route/RouteThumbnail';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useStable } from '../baseQueries';
import {
  getMissingTrackLabel,
  getRideSubtitle,
  getRideTitle,
  hasDistance,
  hasKnownGait,
  isGpsExpected,
} from './rideLabels';

const SKETCH_HEIGHT = 152;
const TILE_SIZE = 112;

interface RideCardProps {
  ride: Ride;
  lines: readonly RouteLine[];
  dateText: string;
}

/** One ride as a large card, with its route as the picture. */
export function RideCard({ ride, lines, dateText }: RideCardProps): ReactNode {
  const styles = useStyles();
  const stable = useStable();
  const { getDistanceParts, getDurationParts } = useFormatter();
  const { rideDurationSec, distanceM, durationSecByGait } = ride.totals;
  return (
    <View style={styles.card}>
      {ride.hasTrack ? (
        <RouteSketch lines={lines} style={styles.sketch} />
      ) : (
        <View style={styles.tile}>
          <RouteThumbnail lines={[]} isIndoor={ride.isIndoor} size={TILE_SIZE} />
          <Text variant="caption" color="textSecondary" style={styles.tileLabel}>
            {getMissingTrackLabel(ride)}
          </Text>
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.names}>
            <Text variant="subheading" numberOfLines={2}>
              {getRideTitle(ride, stable)}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {getRideSubtitle(ride, stable, dateText)}
            </Text>
          </View>
          <View style={styles.metrics}>
            <Metric label="Time" value={getDurationParts(rideDurationSec)} />
            {hasDistance(ride) && <Metric label="Distance" value={getDistanceParts(distanceM)} />}
          </View>
        </View>
        {hasKnownGait(ride) && (
          <GaitBar durationSecByGait={durationSecByGait} isGpsExpected={isGpsExpected(ride)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  sketch: { height: SKETCH_HEIGHT },
  tile: { alignItems: 'center', backgroundColor: colors.mapBackground },
  tileLabel: { position: 'absolute', left: SPACING.lg, bottom: SPACING.md },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  names: { maxWidth: '100%' },
  metrics: { flexDirection: 'row', gap: SPACING.lg },
}));
