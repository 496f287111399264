import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Metric } from '@/ui/metric/Metric';
import { SPACING } from '@/ui/theme/tokens';

export function HighlightsCard({ ride }: { ride: Ride }): ReactNode {
  const { formatNumber, formatStopwatch, getSpeedParts } = useFormatter();
  const { transitionCount, longestTrotSec, longestCanterSec, topSpeedMps } = ride.totals;

  function formatLongest(durationSec: number): string {
    return durationSec > 0 ? formatStopwatch(Math.round(durationSec)) : 'None';
  }

  const metrics = [
    { label: 'Longest trot', value: formatLongest(longestTrotSec) },
    { label: 'Longest canter', value: formatLongest(longestCanterSec) },
    { label: 'Transitions', value: formatNumber(transitionCount) },
    ...(ride.hasTrack ? [{ label: 'Top speed', value: getSpeedParts(topSpeedMps) }] : []),
  ];
  return (
    <Card title="Highlights">
      <View style={styles.grid}>
        {metrics.map((metric) => (
          <View key={metric.label} style={styles.cell}>
            <Metric {...metric} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { minWidth: '50%' },
});
