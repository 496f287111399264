import type { ReactElement } from 'react';

import {
  clearSampleData,
  loadSampleData,
  loadSampleHorses,
  loadSampleLessons,
} from '../../samples/sampleData';
import { PanelButton } from '../PanelButton';
import { usePanel } from '../PanelContext';
import { PanelSection } from '../PanelSection';

export function SampleDataSection(): ReactElement {
  const { context } = usePanel().preview.services;
  return (
    <PanelSection title="Sample data">
      <PanelButton label="Load a year of rides" onPress={() => loadSampleData(context)} />
      <PanelButton label="Load ten years of lessons" onPress={() => loadSampleLessons(context)} />
      <PanelButton label="Load 30 horses" onPress={() => loadSampleHorses(context)} />
      <PanelButton label="Clear samples" onPress={() => clearSampleData(context)} />
    </PanelSection>
  );
}
