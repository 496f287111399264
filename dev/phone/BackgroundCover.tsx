import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';

/** Hides the app while it is in the background, as the phone's home screen would. */
export function BackgroundCover({ appLifecycle }: { appLifecycle: FakeAppLifecycle }): ReactElement | null {
  const { colors } = useTheme();
  const state = useSyncExternalStore(
    (listener) => appLifecycle.subscribe(listener),
    () => appLifecycle.getState(),
  );
  if (state !== 'background') return null;
  return (
    <Pressable
      role="button"
      onPress={() => appLifecycle.setState('active')}
      style={[styles.cover, { backgroundColor: colors.track }]}
    >
      <Text style={[styles.title, { color: colors.textPrimary }]}>The app is in the background</Text>
      <Text style={{ color: colors.textSecondary }}>Tap to open it</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: 8 },
  title: { fontSize: 17, fontWeight: '600' },
});
