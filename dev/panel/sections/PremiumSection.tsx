import type { ReactElement } from 'react';

import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function PremiumSection(): ReactElement {
  const { device, services } = usePanel().preview;
  const { premiumStore } = device;

  async function changeEntitlement(isEntitled: boolean): Promise<void> {
    Object.assign(premiumStore, { isEntitled });
    await services.settings.updateSettings({ isPremium: isEntitled });
  }

  return (
    <PanelSection title="Premium">
      <PanelChoice
        label="Premium"
        options={{ Granted: true, Revoked: false }}
        value={premiumStore.isEntitled}
        onChange={changeEntitlement}
      />
      <PanelChoice
        label="Store"
        options={{ Works: 'working', Fails: 'failing', 'No answer': 'pending' } as const}
        value={premiumStore.behavior}
        onChange={(behavior) => Object.assign(premiumStore, { behavior })}
      />
    </PanelSection>
  );
}
