import type { ReactElement } from 'react';

import { changePhoneSettings } from '../changePhoneSettings';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function LockSection(): ReactElement {
  const { appLifecycle, appSwitcherProtection, authenticator } = usePanel().preview.device;
  return (
    <PanelSection
      title="Lock"
      detail={`App switcher ${appSwitcherProtection.isEnabled ? 'hidden' : 'visible'}`}
    >
      <PanelChoice
        label="Scan"
        options={{ Succeeds: 'success', Fails: 'failed', Cancelled: 'cancelled' } as const}
        value={authenticator.result}
        onChange={(result) => Object.assign(authenticator, { result })}
      />
      <PanelChoice
        label="Enrolled"
        options={{ Biometrics: 'biometrics', Passcode: 'passcode', Nothing: 'none' } as const}
        value={authenticator.enrollment}
        onChange={(enrollment) =>
          changePhoneSettings(appLifecycle, () => Object.assign(authenticator, { enrollment }))
        }
      />
    </PanelSection>
  );
}
