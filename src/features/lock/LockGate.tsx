import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsHiddenContext } from '@/ui/IsHiddenContext';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { useSnapshot } from '../common/useSnapshot';
import { LockScreen } from './LockScreen';
import { useAppSwitcherProtection } from './useAppSwitcherProtection';

/**
 * Hides `children` while the app is locked. They stay mounted, so that the navigation history and typed text
 * survive, and a deep link's screen is ready when the lock opens.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { isLockEnabled } = useSettings();
  const lockState = useSnapshot(useServices().appLock.state);
  useAppSwitcherProtection(isLockEnabled);

  const isCovered = lockState.phase === 'turnedOff' || (isLockEnabled && lockState.phase !== 'unlocked');
  // A short visit to another app keeps the native views, and with them the keyboard.
  const isHidden = isCovered && lockState.phase !== 'covered';

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={[styles.fill, isHidden && styles.hidden]}>
        <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen state={lockState} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
