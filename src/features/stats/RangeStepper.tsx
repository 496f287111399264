import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

interface RangeStepperProps {
  title: string;
  /** Completes the buttons' labels: "Previous week". */
  stepName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** A card's title between previous and next buttons. The buttons are omitted when neither leads anywhere. */
export function RangeStepper({
  title,
  stepName,
  hasPrevious,
  hasNext,
  onStep,
}: RangeStepperProps): ReactNode {
  const hasButtons = hasPrevious || hasNext;
  return (
    <View style={styles.row}>
      {hasButtons && (
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={`Previous ${stepName}`}
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
      )}
      <Text role="heading" aria-live="polite" variant="cardTitle" align="center" style={styles.title}>
        {title}
      </Text>
      {hasButtons && (
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={`Next ${stepName}`}
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.compact,
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.sm,
  },
  title: { flex: 1 },
});
