import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clock } from '@/ports/Clock';
import { useTheme } from '@/ui/theme/useTheme';

import { BEZEL_WIDTH, type PhoneLayout } from './phoneLayout';
import { PhoneMetricsContext } from './PhoneSafeAreaProvider';
import { SystemBars } from './SystemBars';

interface PhoneFrameProps {
  layout: PhoneLayout;
  clock: Clock;
  /** True until the app has drawn its first screen. */
  isBusy: boolean;
  children: ReactNode;
}

/** Renders the same elements framed and unframed, so that resizing the window keeps the app's state. */
export function PhoneFrame({ layout, clock, isBusy, children }: PhoneFrameProps): ReactElement {
  const { colors } = useTheme();
  const { isFramed, metrics } = layout;
  const framedRadius = metrics.insets.bottom > 0 ? 46 : 14;
  const borderRadius = isFramed ? framedRadius : 0;
  const { width, height } = metrics.frame;

  return (
    <View style={isFramed && [styles.bezel, { borderRadius: borderRadius + BEZEL_WIDTH }]}>
      <View
        testID="phone-screen"
        aria-busy={isBusy}
        style={[styles.screen, { width, height, borderRadius, backgroundColor: colors.background }]}
      >
        <View style={styles.content}>
          <PhoneMetricsContext value={metrics}>{children}</PhoneMetricsContext>
        </View>
        {layout.hasSimulatedSystemBars && <SystemBars clock={clock} insets={metrics.insets} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH,
    backgroundColor: '#0B0B0A',
    boxShadow: '0 0 0 1.5px #6B675F, 0 24px 60px rgba(0, 0, 0, 0.3)',
  },
  screen: { overflow: 'hidden' },
  content: { flex: 1 },
});
