import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

import type { Preview } from './createPreview';
import { launchPreview } from './launchPreview';
import { PreviewLayout } from './PreviewLayout';

const LOCK_HINT_DELAY_MS = 3000;

// At module scope, so that a remount or Fast Refresh never opens the database twice.
const previewPromise = launchPreview();

export function PreviewRoot(): ReactElement {
  const { colors } = useTheme();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [isLockHintVisible, setIsLockHintVisible] = useState(false);

  useEffect(() => {
    void previewPromise.then(setPreview);
    const timer = setTimeout(() => setIsLockHintVisible(true), LOCK_HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (preview) return <PreviewLayout preview={preview} />;
  return (
    <View style={[styles.page, { backgroundColor: colors.track }]}>
      {isLockHintVisible && (
        <Text style={[styles.hint, { color: colors.textPrimary }]}>
          The preview is open in another tab. Close that tab to continue here.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
  hint: { fontSize: 16, textAlign: 'center' },
});
