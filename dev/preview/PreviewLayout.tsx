import { useCallback, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { useTheme } from '@/ui/theme/useTheme';

import { ControlPanel } from '../panel/ControlPanel';
import { BackgroundCover } from '../phone/BackgroundCover';
import { BrowserTextSystemProvider } from '../phone/BrowserTextSystemProvider';
import { PanelHandle } from '../phone/PanelHandle';
import { PhoneFrame } from '../phone/PhoneFrame';
import { getPhoneLayout } from '../phone/phoneLayout';
import { PREVIEW_NATIVE_VIEWS } from '../phone/previewNativeViews';
import type { Preview } from './createPreview';
import { subscribeToPolling } from './subscribeToPolling';

/** The phone beside the control panel, or, in a narrow window, the phone alone with the panel in a sheet. */
export function PreviewLayout({ preview }: { preview: Preview }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const layout = useMemo(() => getPhoneLayout(width, height), [width, height]);
  const [isAppReady, setIsAppReady] = useState(false);
  const handleAppReady = useCallback(() => setIsAppReady(true), []);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fontScale = useSyncExternalStore(subscribeToPolling, () => preview.display.fontScale);

  return (
    <View style={[styles.page, { backgroundColor: colors.track }]}>
      <PhoneFrame layout={layout} clock={preview.time.clock} isBusy={!isAppReady}>
        <BrowserTextSystemProvider fontScale={fontScale}>
          <App services={preview.services} nativeViews={PREVIEW_NATIVE_VIEWS} onReady={handleAppReady} />
        </BrowserTextSystemProvider>
        <BackgroundCover appLifecycle={preview.device.appLifecycle} />
      </PhoneFrame>
      {layout.isFramed && (
        <View style={[styles.sidePanel, { height: layout.metrics.frame.height }]}>
          <ControlPanel preview={preview} />
        </View>
      )}
      {!layout.isFramed && !isSheetOpen && (
        <PanelHandle statusBarHeight={layout.metrics.insets.top} onPress={() => setIsSheetOpen(true)} />
      )}
      {!layout.isFramed && isSheetOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Close controls"
            style={styles.scrim}
            onPress={() => setIsSheetOpen(false)}
          />
          <View style={styles.sheet}>
            <ControlPanel preview={preview} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    overflow: 'hidden',
  },
  sidePanel: { width: 380, borderRadius: 24, overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: '45%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: 'hidden',
  },
});
