import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import type { IconComponent } from '@/ui/icons/Icon';
import { ListRow } from '@/ui/layout/ListRow';
import { useFontScale } from '@/ui/layout/useFontScale';
import { SPACING } from '@/ui/theme/tokens';

/** The narrowest window, divided by the font scale, in which the title fits beside the control. */
const MIN_INLINE_WIDTH = 320;

interface UnitRowProps<Unit> {
  icon: IconComponent;
  title: string;
  options: readonly { value: Unit; label: string }[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitRow<Unit extends string>({
  icon,
  title,
  ...controlProps
}: UnitRowProps<Unit>): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const control = (
    <SegmentedControl
      label={`${title} unit`}
      style={isInline ? styles.inlineControl : styles.stackedControl}
      {...controlProps}
    />
  );
  return (
    <View>
      <ListRow icon={icon} title={title} trailing={isInline && control} />
      {!isInline && control}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineControl: { width: 96, marginVertical: -SPACING.xs },
  stackedControl: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
