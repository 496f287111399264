import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GaitThresholds } from '@/domain/gait/gait';
import { GAIT_BOUNDARIES } from '@/domain/editing/moveThreshold';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { SPACING } from '@/ui/theme/tokens';
import Gauge from 'lucide-react-native/icons/gauge';

import { ThresholdBand } from './ThresholdBand';

interface ThresholdsCardProps {
  thresholds: GaitThresholds;
  onPress: () => void;
}

/** A summary of `thresholds` that opens their form. */
export function ThresholdsCard({ thresholds, onPress }: ThresholdsCardProps): ReactNode {
  const { formatSpeed } = useFormatter();
  const speedsText = GAIT_BOUNDARIES.map(
    ({ thresholdName, fasterGait }) => `${fasterGait} from ${formatSpeed(thresholds[thresholdName])}`,
  ).join(', ');
  return (
    <ListCard>
      <Touchable aria-label={`Gait speeds, ${speedsText}`} onPress={onPress}>
        <ListRow
          icon={Gauge}
          title="Gait speeds"
          subtitle={`Canter from ${formatSpeed(thresholds.trotMaxSpeedMps)}`}
          hasChevron
        />
        <View style={styles.band}>
          <ThresholdBand thresholds={thresholds} />
        </View>
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
