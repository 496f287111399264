import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { COLORS_BY_TONE } from './tone';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = { info: Info, warning: TriangleAlert, error: CircleAlert };

interface BannerProps {
  tone?: keyof typeof ICON_BY_TONE;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon = ICON_BY_TONE[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = COLORS_BY_TONE[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={20} color={content} />
      <View style={styles.body}>
        <View accessible role={tone === 'info' ? undefined : 'alert'} style={styles.texts}>
          {title !== undefined && <Text variant="secondaryStrong">{title}</Text>}
          <Text variant="secondary">{message}</Text>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="secondaryStrong" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon={X} label="Dismiss" variant="plain" color={content} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.md,
  },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.compact,
    minWidth: TOUCH_TARGET.compact,
    paddingVertical: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -SPACING.md },
});
