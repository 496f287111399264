import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

const HANDLE_WIDTH = 96;
const MAX_HANDLE_HEIGHT = 28;

interface PanelHandleProps {
  statusBarHeight: number;
  onPress: () => void;
}

/** Opens the control panel. It lies in the simulated status bar, where the app has no controls. */
export function PanelHandle({ statusBarHeight, onPress }: PanelHandleProps): ReactElement {
  const height = Math.min(MAX_HANDLE_HEIGHT, statusBarHeight - 2);
  // A real status bar takes the touches in its area, so on a phone the handle is just below it.
  const top = Platform.OS === 'web' ? (statusBarHeight - height) / 2 : statusBarHeight;
  return (
    <Pressable
      testID="panel-handle"
      role="button"
      aria-label="Open controls"
      onPress={onPress}
      style={({ pressed }) => [styles.handle, { top, height, opacity: pressed ? 0.7 : 1 }]}
    >
      <Text style={styles.label}>Controls</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: '50%',
    width: HANDLE_WIDTH,
    marginLeft: -HANDLE_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAX_HANDLE_HEIGHT / 2,
    backgroundColor: '#000000',
  },
  label: { color: '#FFFFFF', fontSize: 12, fontWeight: '600' },
});
