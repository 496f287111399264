import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_WINDOW_HEIGHT = 740;

/** True on a phone that is too short to show a map above the controls without scrolling. */
export function useIsCompactWindow(): boolean {
  return useSafeAreaFrame().height < COMPACT_WINDOW_HEIGHT;
}
