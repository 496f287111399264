import type { ReactNode } from 'react';

import { getRideMoment } from '@/domain/ride/rideMoment';
import { findHeartRateBpm } from '@/domain/watch/heartRate';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Metric, MetricRow } from '@/ui/metric/Metric';
import { Text } from '@/ui/Text';

import { RetryBanner } from '../../common/feedback/RetryBanner';
import type { RideTimelineProps } from '../timeline/RideTimeline';
import { HeartRateChart } from './HeartRateChart';
import { useHeartRateSamples } from './useHeartRateSamples';

/** Renders nothing for a ride without the watch's figures. It needs no premium, since the data is the rider's. */
export function HeartRateCard({
  ride,
  track,
  cursorTimestampMs,
  onCursorChange,
}: RideTimelineProps): ReactNode {
  const { formatNumber, formatStopwatch } = useFormatter();
  const samplesQuery = useHeartRateSamples(ride);
  if (ride.averageHeartRateBpm === null && ride.maxHeartRateBpm === null && ride.energyKcal === null)
    return null;
  const samples = samplesQuery.data ?? [];

  function renderMetric(label: string, value: number | null, unit: string): ReactNode {
    return <Metric label={label} value={[{ value: value === null ? '–' : formatNumber(value), unit }]} />;
  }

  function describeCursor(): string | null {
    if (!track || cursorTimestampMs === null || samples.length === 0) return null;
    const moment = getRideMoment(track.analysis, cursorTimestampMs);
    const heartRateBpm = findHeartRateBpm(samples, cursorTimestampMs);
    const reading = heartRateBpm === null ? 'No reading' : `${heartRateBpm} bpm`;
    return moment && `${reading} · ${formatStopwatch(moment.rideTimeSec)}`;
  }

  const cursorText = describeCursor();
  const readout = cursorText && (
    <Text aria-hidden variant="secondaryStrong" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {cursorText}
    </Text>
  );
  return (
    <Card title="Heart rate" accessory={readout}>
      <MetricRow>
        {renderMetric('Average', ride.averageHeartRateBpm, 'bpm')}
        {renderMetric('Max', ride.maxHeartRateBpm, 'bpm')}
        {renderMetric('Calories', ride.energyKcal, 'kcal')}
      </MetricRow>
      {track && (
        <HeartRateChart
          samples={samples}
          segments={track.analysis.segments}
          cursorTimestampMs={cursorTimestampMs}
          cursorText={cursorText ?? 'Start of the ride'}
          onCursorChange={onCursorChange}
        />
      )}
      {samplesQuery.isError && (
        <RetryBanner
          message="The chart didn’t load. Your heart rate is still saved."
          onRetry={samplesQuery.refetch}
        />
      )}
    </Card>
  );
}
