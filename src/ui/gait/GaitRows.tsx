import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GaitTotals } from '@/domain/gait/gait';

import { useFormatter } from '../format/FormatterProvider';
import { useFontScale } from '../layout/useFontScale';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';
import { getGaitLabel, getGaitShares } from './gaitLabels';
import { GaitSwatch } from './GaitSwatch';

/** A shorter distance would read "0.0". */
const MIN_SHOWN_DISTANCE_M = 81;

interface GaitRowsProps {
  durationSecByGait: GaitTotals;
  /** Omit it for a ride without a track. */
  distanceMByGait?: GaitTotals;
  isGpsExpected?: boolean;
}

/** The legend table. Each row's accessibility label has the form "Walk, 2.5 km, 26:10, 55%". */
export function GaitRows({ durationSecByGait, distanceMByGait, isGpsExpected }: GaitRowsProps): ReactElement {
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const shares = getGaitShares(durationSecByGait);
  const hasHours = shares.some(({ value }) => value >= 3600);
  return (
    <View>
      {shares.map(({ gait, value, percent }) => {
        const label = getGaitLabel(gait, isGpsExpected);
        const distanceM = distanceMByGait?.[gait] ?? 0;
        const distanceText = distanceM >= MIN_SHOWN_DISTANCE_M ? formatter.formatDistance(distanceM) : null;
        const timeText = formatter.formatStopwatch(Math.round(value));
        const summary = [label, distanceText, timeText, `${percent}%`].filter(Boolean).join(', ');
        return (
          <View key={gait} accessible role="group" aria-label={summary} style={styles.row}>
            <View style={styles.name}>
              <GaitSwatch gait={gait} />
              <Text style={styles.label}>{label}</Text>
            </View>
            <View style={styles.figures}>
              {distanceText !== null && (
                <Text variant="secondary" color="textSecondary" isTabular>
                  {distanceText}
                </Text>
              )}
              <Text isTabular align="right" style={{ minWidth: (hasHours ? 68 : 56) * fontScale }}>
                {timeText}
              </Text>
              <Text variant="bodyStrong" isTabular align="right" style={{ minWidth: 48 * fontScale }}>
                {percent}%
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 5 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  label: { flexShrink: 1 },
  figures: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    maxWidth: '100%',
  },
});
