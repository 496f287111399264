import type { ReactElement } from 'react';

import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function DisplaySection(): ReactElement {
  const { display } = usePanel().preview;
  return (
    <PanelSection title="Display">
      <PanelChoice
        label="Text size"
        options={{ '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 }}
        value={display.fontScale}
        onChange={(fontScale) => Object.assign(display, { fontScale })}
      />
    </PanelSection>
  );
}
