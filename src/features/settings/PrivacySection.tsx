import { router } from 'expo-router';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import type { LockChangeResult } from '@/services/AppLock';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Banner } from '@/ui/feedback/Banner';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { useAction } from '../common/useAction';

export function PrivacySection(): ReactNode {
  const { appLock, context } = useServices();
  const { isLockEnabled } = useSettings();
  const [result, setResult] = useState<LockChangeResult | null>(null);
  const changeLock = useAction((isEnabled: boolean) => appLock.setLockEnabled(isEnabled), {
    onSuccess: (changeResult) => setResult(changeResult),
    onError: () => setResult(null),
  });
  const openPhoneSettings = useAction(() => context.systemSettings.openAppSettings(), {
    onSuccess: () => setResult(null),
  });
  const unchangedText = `The lock is still ${isLockEnabled ? 'on' : 'off'}.`;

  return (
    <Section label="Privacy">
      <ListCard>
        <SwitchRow
          icon={ScanFace}
          title="App lock"
          subtitle="Asks for your face or fingerprint after a minute away"
          value={isLockEnabled}
          onChange={changeLock.runAction}
        />
        <ListRow
          icon={ShieldCheck}
          title="Your privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListCard>
      {result === 'failed' && (
        <Banner
          tone="error"
          title="You weren’t recognised"
          message={unchangedText}
          onDismiss={() => setResult(null)}
        />
      )}
      {changeLock.error && (
        <Banner
          tone="error"
          message={`That couldn’t be changed. ${unchangedText} Check that your phone has free space, then try again.`}
        />
      )}
      <ConfirmSheet
        isOpen={result === 'notEnrolled'}
        title="Set up your face or fingerprint first"
        message="The lock needs face or fingerprint recognition. Set one up in your phone’s settings and allow this app to use it, then turn the lock on."
        confirmLabel="Open phone settings"
        cancelLabel="Not now"
        error={openPhoneSettings.error && 'Please open your phone’s Settings yourself.'}
        onConfirm={() => openPhoneSettings.runAction()}
        onCancel={() => setResult(null)}
      />
    </Section>
  );
}
