import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SEGMENT_GAITS } from '@/domain/gait/gait';
import type { GaitSegment, Ride } from '@/domain/ride/ride';
import { getGaitLabel, getGaitShares } from '@/ui/gait/gaitLabels';
import { buildTimelinePaths } from '@/ui/gait/timelinePaths';
import { createTimelineScale } from '@/ui/gait/timelineScale';

import { isGpsExpected } from '../common/rides/rideLabels';
import { CONTENT_WIDTH, PICTURE_COLORS } from './pictureStyle';
import { PictureText } from './PictureText';

const TIMELINE_HEIGHT = 46;
const DOT_SIZE = 7;

interface PictureGaitsProps {
  ride: Ride;
  segments: readonly GaitSegment[];
  scale: number;
}

/** The gait timeline and its legend. */
export function PictureGaits({ ride, segments, scale }: PictureGaitsProps): ReactNode {
  const paths = buildTimelinePaths(segments, createTimelineScale(segments, CONTENT_WIDTH), TIMELINE_HEIGHT);
  const shares = getGaitShares(ride.totals.durationSecByGait).filter(({ percent }) => percent > 0);
  const dotSize = DOT_SIZE * scale;
  return (
    <View style={{ gap: 8 * scale }}>
      <Svg
        width={CONTENT_WIDTH * scale}
        height={TIMELINE_HEIGHT * scale}
        viewBox={`0 0 ${CONTENT_WIDTH} ${TIMELINE_HEIGHT}`}
      >
        {SEGMENT_GAITS.map((gait) => (
          <Path key={gait} d={paths[gait]} fill={PICTURE_COLORS.gaits[gait]} />
        ))}
      </Svg>
      <View style={[styles.legend, { columnGap: 10 * scale }]}>
        {shares.map(({ gait, percent }) => (
          <View key={gait} style={[styles.share, { gap: 4 * scale }]}>
            <View
              style={{
                width: dotSize,
                height: dotSize,
                borderRadius: dotSize,
                backgroundColor: PICTURE_COLORS.gaits[gait],
              }}
            />
            <PictureText fontSize={11 * scale}>
              {`${getGaitLabel(gait, isGpsExpected(ride))} ${percent}%`}
            </PictureText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexDirection: 'row', alignItems: 'center' },
});
