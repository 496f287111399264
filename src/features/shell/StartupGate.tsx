import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { FONT_ASSETS } from '@/ui/fonts';
import { FormatterProvider } from '@/ui/format/FormatterProvider';

import { useAppEnvironment } from '../common/AppEnvironment';
import { createSettingsQuery, createStableQuery } from '../common/baseQueries';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

/** Renders `children` once the fonts, the settings, the stable lists and any open ride are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { services, onReady } = useAppEnvironment();
  const [locale] = useState(() => services.context.localeSource.getPreferences());
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settingsQuery = useQuery(createSettingsQuery(services));
  const stableQuery = useQuery(createStableQuery(services));
  // After a failure here, the recorder's next operation tries again.
  const restoreQuery = useQuery({
    queryKey: ['restoreOpenRide'],
    queryFn: () => services.recorder.restoreOpenRide().then(() => null),
  });

  // A failed font falls back to the system's, which is no reason to keep the rider out.
  const isSettled =
    (areFontsLoaded || fontError !== null) &&
    !settingsQuery.isPending &&
    !stableQuery.isPending &&
    !restoreQuery.isPending;
  useEffect(() => {
    if (isSettled) onReady?.();
  }, [isSettled, onReady]);

  function retryQueries(): void {
    void settingsQuery.refetch();
    void stableQuery.refetch();
    void restoreQuery.refetch();
  }

  if (!isSettled) return null;
  if (!settingsQuery.data || !stableQuery.data) {
    return <DatabaseErrorScreen error={settingsQuery.error ?? stableQuery.error} onRetry={retryQueries} />;
  }
  const { distanceUnit, temperatureUnit } = settingsQuery.data;
  return (
    <FormatterProvider locale={locale} distanceUnit={distanceUnit} temperatureUnit={temperatureUnit}>
      {children}
    </FormatterProvider>
  );
}
