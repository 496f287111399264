import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { getRideMoment } from '@/domain/ride/rideMoment';
import type { RideTrack } from '@/services/rides/RideService';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { GaitTimeline } from '@/ui/gait/GaitTimeline';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { isGpsExpected } from '../../common/rides/rideLabels';
import { TimelineCursor } from './TimelineCursor';

/** The height of the loaded timeline, so that the cards under it do not move when it appears. */
const PLACEHOLDER_HEIGHT = 120;

export interface RideTimelineProps {
  ride: Ride;
  /** `null` while it loads. */
  track: RideTrack | null;
  cursorTimestampMs: number | null;
  onCursorChange: (timestampMs: number) => void;
}

/** The gait timeline with a draggable cursor, and the gait, time and speed at that cursor. */
export function RideTimeline({
  ride,
  track,
  cursorTimestampMs,
  onCursorChange,
}: RideTimelineProps): ReactNode {
  const styles = useStyles();
  const { formatSpeed, formatStopwatch } = useFormatter();
  if (!track) return <View style={styles.placeholder} />;

  const { segments } = track.analysis;
  const moment = cursorTimestampMs === null ? null : getRideMoment(track.analysis, cursorTimestampMs);
  const momentText =
    moment &&
    [
      getGaitLabel(moment.gait, isGpsExpected(ride)),
      formatStopwatch(moment.rideTimeSec),
      ...(moment.speedMps === null ? [] : [formatSpeed(moment.speedMps)]),
    ].join(' · ');

  return (
    <View style={styles.timeline}>
      <View aria-hidden style={styles.readout}>
        {moment && <GaitSwatch gait={moment.gait} />}
        <Text
          variant={moment ? 'secondaryStrong' : 'secondary'}
          color={moment ? 'textPrimary' : 'textSecondary'}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {momentText ?? 'Drag along to retrace your ride'}
        </Text>
      </View>
      <GaitTimeline
        segments={segments}
        isGpsExpected={isGpsExpected(ride)}
        renderOverlay={(scale) => (
          <TimelineCursor
            scale={scale}
            segments={segments}
            timestampMs={cursorTimestampMs}
            valueText={momentText ?? 'Start of the ride'}
            onChange={onCursorChange}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: { height: PLACEHOLDER_HEIGHT, borderRadius: RADIUS.sm, backgroundColor: colors.background },
  timeline: { gap: SPACING.md },
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
