import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { getFreshHeartRateBpm } from '@/domain/watch/heartRate';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Metric, MetricRow } from '@/ui/metric/Metric';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { useVisibleSnapshot } from './useVisibleSnapshot';

interface LiveFiguresProps {
  status: RecordingStatus;
  hasTrack: boolean;
  isCompact: boolean;
}

export function LiveFigures({ status, hasTrack, isCompact }: LiveFiguresProps): ReactNode {
  const formatter = useFormatter();
  const { rideDurationSec, distanceM, speedMps } = status;
  const stopwatchText = formatter.formatStopwatch(rideDurationSec);
  const isLargeText = useIsLargeText();
  const size = isCompact || isLargeText ? 'small' : 'medium';
  const latestSample = useVisibleSnapshot(useServices().watch.sync.heartRate);
  const heartRateBpm = getFreshHeartRateBpm(latestSample, status.timestampMs);
  const heartMetric =
    heartRateBpm === null ? null : (
      <Metric label="Heart" size={size} value={[{ value: String(heartRateBpm), unit: 'bpm' }]} />
    );

  function renderSpeed(label: string, valueMps: number | null): ReactNode {
    const missingParts = [{ value: '–', unit: formatter.speedUnitLabel }];
    return (
      <Metric
        label={label}
        size={size}
        value={valueMps === null ? missingParts : formatter.getSpeedParts(valueMps)}
      />
    );
  }

  return (
    <View style={styles.figures}>
      <Text
        role="timer"
        aria-label={`Ride time, ${stopwatchText}`}
        variant="liveTimer"
        color={status.phase === 'paused' ? 'textSecondary' : 'textPrimary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {stopwatchText}
      </Text>
      {hasTrack ? (
        <MetricRow>
          <Metric label="Distance" size={size} value={formatter.getDistanceParts(distanceM, 2)} />
          {renderSpeed('Speed', speedMps)}
          {heartMetric ??
            renderSpeed('Average', distanceM > 0 && rideDurationSec > 0 ? distanceM / rideDurationSec : null)}
        </MetricRow>
      ) : (
        <Text color="textSecondary" align="center" style={styles.startTime}>
          Started at {formatter.formatTime(status.startTimestampMs)}
        </Text>
      )}
      {!hasTrack && heartMetric && <View style={styles.soleMetric}>{heartMetric}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  soleMetric: { alignItems: 'center', marginBottom: SPACING.sm },
  startTime: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
