import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.sm + THUMB_INSET, backgroundColor: colors.track },
  segment: { minWidth: TOUCH_TARGET.compact, minHeight: TOUCH_TARGET.compact, padding: THUMB_INSET },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  selectedThumb: { backgroundColor: colors.thumb },
  label: { fontSize: 15, lineHeight: 20 },
}));
