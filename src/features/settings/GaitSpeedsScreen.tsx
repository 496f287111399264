import type { ReactNode } from 'react';

import { DEFAULT_GAIT_THRESHOLDS } from '@/domain/gait/gait';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { GaitThresholdsForm } from '../common/thresholds/GaitThresholdsForm';

export function GaitSpeedsScreen(): ReactNode {
  const { settings } = useServices();
  return (
    <GaitThresholdsForm
      title="Gait speeds"
      footnote="New rides use these speeds, unless the horse has its own. Saved rides don’t change."
      initialThresholds={useSettings().thresholds}
      defaultThresholds={DEFAULT_GAIT_THRESHOLDS}
      resetLabel="Reset to standard speeds"
      saveThresholds={(thresholds) => settings.updateSettings({ thresholds })}
    />
  );
}
