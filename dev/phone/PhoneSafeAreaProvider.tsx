import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext, type Metrics } from 'react-native-safe-area-context';

export const PhoneMetricsContext = createContext<Metrics | null>(null);

/** Provides the simulated phone's size and insets, where the library would measure the browser window. */
export function PhoneSafeAreaProvider({ children }: { children?: ReactNode }): ReactElement {
  const metrics = useContext(PhoneMetricsContext);
  if (!metrics) throw new Error('PhoneSafeAreaProvider must be rendered inside PhoneFrame');
  return (
    <SafeAreaFrameContext value={metrics.frame}>
      <SafeAreaInsetsContext value={metrics.insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
