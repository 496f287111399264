import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  value?: string;
  /** Drawn on a tinted tile. Use `leading` for anything else, such as an avatar. */
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that has `onPress` and no `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a `ListCard`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  isDestructive = false,
  isDisabled,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...roleProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  // Beside a large value, the title would break inside a word.
  const isValueStacked = useIsLargeText();
  const content = (
    <>
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon icon={icon} size={20} color={isDestructive ? 'error' : 'accent'} />
        </View>
      )}
      {leading}
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && isValueStacked ? <Text color="textSecondary">{value}</Text> : null}
      </View>
      {value && !isValueStacked ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={20} color="textSecondary" />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...roleProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  iconTile: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  destructiveIconTile: { backgroundColor: colors.errorTint },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginHorizontal: -SPACING.xs },
}));
