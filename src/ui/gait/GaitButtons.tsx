import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Gait } from '@/domain/gait/gait';

import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { getGaitLabel } from './gaitLabels';

const BUTTON_ORDER: readonly Gait[] = ['walk', 'trot', 'canter', 'halt'];

interface GaitButtonsProps {
  selectedGait: Gait | null;
  onSelect: (gait: Gait) => void;
  isDisabled?: boolean;
}

export function GaitButtons({ selectedGait, onSelect, isDisabled }: GaitButtonsProps): ReactElement {
  const styles = useStyles();
  const { gaitColors, onGaitColors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Gait" style={styles.row}>
      {BUTTON_ORDER.map((gait) => {
        const isSelected = gait === selectedGait;
        return (
          <Touchable
            key={gait}
            role="radio"
            aria-label={getGaitLabel(gait)}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onSelect(gait)}
            style={[
              styles.button,
              isSelected && { backgroundColor: gaitColors[gait], borderColor: gaitColors[gait] },
            ]}
          >
            <View
              style={[styles.mark, { backgroundColor: isSelected ? onGaitColors[gait] : gaitColors[gait] }]}
            />
            <Text
              variant="cardTitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={isSelected && { color: onGaitColors[gait] }}
            >
              {getGaitLabel(gait)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mark: { width: 24, height: 6, borderRadius: RADIUS.pill },
}));
