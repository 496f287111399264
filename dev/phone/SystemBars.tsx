import { format } from 'date-fns';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';

import type { Clock } from '@/ports/Clock';
import { FONT_FAMILY } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

import { subscribeToPolling } from '../preview/subscribeToPolling';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];

export function SystemBars({ clock, insets }: { clock: Clock; insets: EdgeInsets }): ReactElement {
  const color = useTheme().colors.textPrimary;
  const timeText = useSyncExternalStore(subscribeToPolling, () => format(clock.getTimeMs(), 'H:mm'));
  const hasHomeBar = insets.bottom > 0;

  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, hasHomeBar && styles.tallStatusBar, { height: insets.top }]}>
        <Text style={[styles.time, { color, fontSize: hasHomeBar ? 16 : 12 }]}>{timeText}</Text>
        <Svg width={hasHomeBar ? 54 : 45} height={13} viewBox="0 0 54 13">
          {SIGNAL_BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={index * 4.8}
              y={12 - height}
              width={3.2}
              height={height}
              rx={1}
              fill={color}
            />
          ))}
          <Rect x={26.5} y={0.5} width={24} height={12} rx={3.8} fill="none" stroke={color} opacity={0.4} />
          <Rect x={28.5} y={2.5} width={17} height={8} rx={2} fill={color} />
          <Rect x={52} y={4.5} width={1.5} height={4} rx={0.75} fill={color} opacity={0.4} />
        </Svg>
      </View>
      {hasHomeBar && <View testID="home-bar" style={[styles.homeBar, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  tallStatusBar: { paddingTop: 6, paddingLeft: 36, paddingRight: 28 },
  time: { fontFamily: FONT_FAMILY.semibold },
  homeBar: { alignSelf: 'center', width: 134, height: 5, marginBottom: 8, borderRadius: 3 },
});
