import type { ReactNode } from 'react';

import { areThresholdsEqual } from '@/domain/gait/thresholdRules';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { GaitThresholdsForm } from '../common/thresholds/GaitThresholdsForm';
import { HorseLoader } from './HorseLoader';

/** Saving the thresholds from Settings clears the horse's own, so that it follows later changes there. */
export function HorseSpeedsScreen(): ReactNode {
  const { stable } = useServices();
  const defaultThresholds = useSettings().thresholds;
  return (
    <HorseLoader>
      {(horse) => (
        <GaitThresholdsForm
          title={`${horse.name}’s speeds`}
          footnote={`New rides with ${horse.name} use these speeds. Saved rides don’t change.`}
          initialThresholds={horse.thresholds ?? defaultThresholds}
          defaultThresholds={defaultThresholds}
          resetLabel="Use the speeds from Settings"
          saveThresholds={(thresholds) =>
            stable.setHorseThresholds(
              horse.id,
              areThresholdsEqual(thresholds, defaultThresholds) ? null : thresholds,
            )
          }
        />
      )}
    </HorseLoader>
  );
}
