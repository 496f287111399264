import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorseAndRiderIcon } from '@/ui/icons/HorseIcons';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import type { GaitPanelContent } from './gaitPanelContent';

const GLYPH_SIZE = 88;

interface GaitPanelProps extends GaitPanelContent {
  isCompact: boolean;
  /** Takes the height of the map, in a ride that has none. */
  isExpanded: boolean;
}

export const GaitPanel = memo(function GaitPanel({
  title,
  caption,
  gait,
  isCompact,
  isExpanded,
}: GaitPanelProps): ReactNode {
  const { colors, gaitColors, onGaitColors } = useTheme();
  const textStyle = { color: gait ? onGaitColors[gait] : colors.textPrimary };
  return (
    <View
      accessible
      role="group"
      aria-label={['Current gait', title, caption].filter(Boolean).join(', ')}
      style={[
        styles.panel,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        { backgroundColor: gait ? gaitColors[gait] : colors.track },
      ]}
    >
      {isExpanded && (
        <View aria-hidden>
          <HorseAndRiderIcon size={GLYPH_SIZE} color={textStyle.color} />
        </View>
      )}
      <Text variant="liveGait" numberOfLines={1} style={[textStyle, isCompact && styles.compactTitle]}>
        {title}
      </Text>
      {caption !== '' && (
        <Text
          variant="bodyStrong"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={[textStyle, styles.caption]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 104,
    paddingHorizontal: 22,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
  compact: { minHeight: 82, paddingHorizontal: SPACING.lg },
  compactTitle: { fontSize: 44, lineHeight: 54 },
  expanded: { flexGrow: 1, flexDirection: 'column', justifyContent: 'center' },
  caption: { flexShrink: 1 },
});
