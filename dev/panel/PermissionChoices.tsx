import type { ReactElement } from 'react';

import type { PermissionStatus } from '@/ports/PermissionStatus';

import { changePhoneSettings } from './changePhoneSettings';
import { PanelChoice } from './PanelChoice';
import { usePanel } from './PanelContext';

interface PermissionChoicesProps {
  fake: { permission: PermissionStatus; permissionAnswer: PermissionStatus };
}

export function PermissionChoices({ fake }: PermissionChoicesProps): ReactElement {
  const { appLifecycle } = usePanel().preview.device;
  return (
    <>
      <PanelChoice
        label="Permission"
        options={{ 'Not asked': 'undetermined', Denied: 'denied', Allowed: 'granted' }}
        value={fake.permission}
        onChange={(permission) =>
          changePhoneSettings(appLifecycle, () => Object.assign(fake, { permission }))
        }
      />
      <PanelChoice
        label="If asked"
        options={{ Deny: 'denied', Allow: 'granted' }}
        value={fake.permissionAnswer}
        onChange={(permissionAnswer) => Object.assign(fake, { permissionAnswer })}
      />
    </>
  );
}
