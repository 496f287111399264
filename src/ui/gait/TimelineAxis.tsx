import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time/duration';

import { formatDuration } from '../format/durations';
import { Text } from '../Text';
import type { TimelineScale } from './timelineScale';
import { getTimelineTicks } from './timelineTicks';

const TICK_LABEL_WIDTH = 48;

/** The ride-time labels under a chart that uses `scale`. */
export function TimelineAxis({ scale }: { scale: TimelineScale }): ReactElement {
  const rideDurationSec = scale.rideDurationMs / MS_PER_SECOND;
  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="caption" color="textSecondary">
        0
      </Text>
      {getTimelineTicks(rideDurationSec, scale.width).map(({ x, label }) => (
        <Text
          key={label}
          variant="caption"
          color="textSecondary"
          align="center"
          style={[styles.tick, { left: x - TICK_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
      <Text variant="caption" color="textSecondary">
        {formatDuration(rideDurationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH },
});
