import type { ReactElement } from 'react';

import { PanelButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function GpsSection(): ReactElement {
  const { device, gps } = usePanel().preview;
  const isPlaying = device.locationSource.areUpdatesStarted;
  return (
    <PanelSection title="Simulated ride" detail={isPlaying ? 'Playing' : 'Plays when you start a ride'}>
      <PanelChoice
        label="Route"
        options={{ Hack: 'hack', 'Arena lesson': 'arena' }}
        value={gps.kind}
        onChange={(kind) => Object.assign(gps, { kind })}
      />
      <PanelChoice
        label="GPS signal"
        options={{ Good: 'good', Weak: 'weak', Lost: 'lost' }}
        value={gps.signal}
        onChange={(signal) => Object.assign(gps, { signal })}
      />
      <PanelChoice
        label="Horse"
        options={{ Moving: false, 'Standing still': true }}
        value={gps.isStandingStill}
        onChange={(isStandingStill) => Object.assign(gps, { isStandingStill })}
      />
      <PanelButton
        label="New route"
        isDisabled={isPlaying}
        onPress={() => Object.assign(gps, { seed: gps.seed + 1 })}
      />
    </PanelSection>
  );
}
