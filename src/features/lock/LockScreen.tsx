import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { LockState } from '@/services/AppLock';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Screen } from '@/ui/layout/Screen';
import { useBackButton } from '@/ui/sheet/useBackButton';

import { useServices } from '../common/AppEnvironment';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { useAutomaticPrompt } from './useAutomaticPrompt';

/** Shows no record. While the app is only covered, it has no controls. */
export function LockScreen({ state }: { state: LockState }): ReactNode {
  const { appLock } = useServices();
  const hasOpenRide = useHasOpenRide();
  const attempt = state.phase === 'locked' ? state.attempt : null;
  const isLocked = state.phase === 'locked';
  useAutomaticPrompt(attempt === 'promptPending');
  useBackButton(() => BackHandler.exitApp());

  // A hidden field can have the focus, or take it when a deep link opens its form.
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isLocked]);

  if (state.phase === 'turnedOff') {
    return (
      <Screen footer={<Button label="Continue" onPress={() => appLock.acknowledgeTurnedOff()} />}>
        <EmptyState
          illustration="unlocked"
          title="The lock is now off"
          message="Face or fingerprint recognition is no longer set up for this app. Set it up in your phone’s settings, then turn the lock on again."
        />
      </Screen>
    );
  }

  if (!isLocked) return <Screen>{null}</Screen>;

  const footer = (
    <>
      {attempt === 'failed' && (
        <Banner
          tone="error"
          message="You weren’t recognised. Try again, or use your passcode when it’s offered."
        />
      )}
      <Button
        label="Unlock"
        icon={LockOpen}
        size="saddle"
        isBusy={attempt === 'prompting'}
        onPress={() => void appLock.unlockApp()}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        illustration="lock"
        title="Your log is locked"
        message={
          hasOpenRide
            ? 'The lock doesn’t interrupt your ride. Unlock to get back to it.'
            : 'Use your face, fingerprint or passcode to see your rides.'
        }
      />
    </Screen>
  );
}
