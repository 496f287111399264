import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { HorseAndRiderIcon } from '@/ui/icons/HorseIcons';
import { Icon } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { SPACING } from '@/ui/theme/tokens';
import { FONT_FAMILY } from '@/ui/theme/typography';

export const TABS = [
  { routeName: 'index', label: 'Rides', icon: HorseAndRiderIcon },
  { routeName: 'lessons', label: 'Lessons', icon: CalendarDays },
  { routeName: 'stats', label: 'Stats', icon: ChartColumn },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function openTab(tabIndex: number): void {
    const route = state.routes[tabIndex];
    if (!route) return;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, 0) }]}>
      {TABS.map(({ routeName, label, icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(tabIndex)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="caption" color={color} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  label: { fontFamily: FONT_FAMILY.semibold },
}));
