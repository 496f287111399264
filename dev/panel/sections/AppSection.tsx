import type { ReactElement } from 'react';

import { reinstallApp, restartApp } from '../../preview/launchPreview';
import { PanelButton, PanelDurationButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function AppSection(): ReactElement {
  const { preview, minutesText } = usePanel();
  const { appLifecycle } = preview.device;

  async function backgroundApp(durationMs: number): Promise<void> {
    appLifecycle.setState('background');
    await preview.time.skipTime(durationMs);
    appLifecycle.setState('active');
  }

  return (
    <PanelSection title="App">
      <PanelChoice
        label="State"
        options={{ Foreground: 'active', Switcher: 'inactive', Background: 'background' } as const}
        value={appLifecycle.getState()}
        onChange={(state) => appLifecycle.setState(state)}
      />
      <PanelDurationButton label={`Background for ${minutesText} min`} onPress={backgroundApp} />
      <PanelDurationButton
        label={`Kill for ${minutesText} min`}
        onPress={(deadTimeMs) => restartApp(preview, deadTimeMs)}
      />
      <PanelButton label="Restart" onPress={() => restartApp(preview, 0)} />
      <PanelButton label="Erase and reinstall" onPress={() => reinstallApp(preview)} />
    </PanelSection>
  );
}
