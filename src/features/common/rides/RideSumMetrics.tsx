import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RideSums } from '@/domain/stats/stats';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Metric, MetricRow } from '@/ui/metric/Metric';

interface RideSumMetricsProps {
  sums: RideSums;
  /** Returns what goes under one figure. */
  renderFootnote?: (name: keyof RideSums) => ReactNode;
}

/** Ride time, distance and ride count over many rides. Distance is omitted when none was recorded. */
export function RideSumMetrics({ sums, renderFootnote }: RideSumMetricsProps): ReactNode {
  const { getDurationParts, getDistanceParts, formatNumber } = useFormatter();
  return (
    <MetricRow>
      <View>
        <Metric label="Ride time" value={getDurationParts(sums.rideDurationSec)} />
        {renderFootnote?.('rideDurationSec')}
      </View>
      {sums.distanceM > 0 && (
        <View>
          <Metric label="Distance" value={getDistanceParts(sums.distanceM)} />
          {renderFootnote?.('distanceM')}
        </View>
      )}
      <View>
        <Metric label="Rides" value={formatNumber(sums.rideCount)} />
        {renderFootnote?.('rideCount')}
      </View>
    </MetricRow>
  );
}
