import type { ReactElement } from 'react';

import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function StorageSection(): ReactElement {
  const { sqliteDriver } = usePanel().preview;
  return (
    <PanelSection title="Storage">
      <PanelChoice
        label="Reads"
        options={{ Work: 'working', Slow: 'slow', Fail: 'failing' } as const}
        value={sqliteDriver.readBehavior}
        onChange={(readBehavior) => Object.assign(sqliteDriver, { readBehavior })}
      />
      <PanelChoice
        label="Writes"
        options={{ Work: 'working', Fail: 'failing', 'Disk full': 'diskFull' } as const}
        value={sqliteDriver.writeBehavior}
        onChange={(writeBehavior) => Object.assign(sqliteDriver, { writeBehavior })}
      />
      <PanelChoice
        label="Next launch"
        options={{ Opens: 'working', Fails: 'failing', 'Newer version': 'newerSchema' } as const}
        value={sqliteDriver.openBehavior}
        onChange={(openBehavior) => Object.assign(sqliteDriver, { openBehavior })}
      />
    </PanelSection>
  );
}
