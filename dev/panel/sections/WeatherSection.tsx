import type { ReactElement } from 'react';

import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function WeatherSection(): ReactElement {
  const { weatherSource } = usePanel().preview;
  return (
    <PanelSection title="Weather">
      <PanelChoice
        label="Source"
        options={{ Works: false, Fails: true }}
        value={weatherSource.isFailing}
        onChange={(isFailing) => Object.assign(weatherSource, { isFailing })}
      />
    </PanelSection>
  );
}
