import type { ReactElement } from 'react';

import type { LocationAccess } from '@/ports/LocationSource';

import { changePhoneSettings } from '../changePhoneSettings';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function LocationAccessSection(): ReactElement {
  const { appLifecycle, locationSource } = usePanel().preview.device;
  const { access } = locationSource;

  function changeAccess(changes: Partial<LocationAccess>): void {
    changePhoneSettings(appLifecycle, () =>
      Object.assign(locationSource, { access: { ...access, ...changes } }),
    );
  }

  return (
    <PanelSection title="Location">
      <PanelChoice
        label="Permission"
        options={
          { 'Not asked': 'undetermined', Denied: 'denied', 'In use': 'whileInUse', Always: 'always' } as const
        }
        value={access.permission}
        onChange={(permission) => changeAccess({ permission })}
      />
      <PanelChoice
        label="If asked"
        options={{ Deny: 'denied', 'In use': 'whileInUse', Always: 'always' }}
        value={locationSource.permissionAnswer}
        onChange={(permissionAnswer) => Object.assign(locationSource, { permissionAnswer })}
      />
      <PanelChoice
        label="Accuracy"
        options={{ Precise: true, Approximate: false }}
        value={access.isPrecise}
        onChange={(isPrecise) => changeAccess({ isPrecise })}
      />
      <PanelChoice
        label="Services"
        options={{ On: true, Off: false }}
        value={access.areServicesEnabled}
        onChange={(areServicesEnabled) => changeAccess({ areServicesEnabled })}
      />
    </PanelSection>
  );
}
