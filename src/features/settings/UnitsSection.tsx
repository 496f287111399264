import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Settings } from '@/domain/settings/settings';
import { Banner } from '@/ui/feedback/Banner';
import { ListCard } from '@/ui/layout/Card';
import { Section } from '@/ui/layout/Section';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { UnitRow } from './UnitRow';

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

const TEMPERATURE_OPTIONS = [
  { value: 'celsius', label: '°C' },
  { value: 'fahrenheit', label: '°F' },
] as const;

export function UnitsSection(): ReactNode {
  const { settings } = useServices();
  const { distanceUnit, temperatureUnit } = useSettings();
  // Not `useAction`, which would drop a second choice made while the first is being saved.
  const update = useMutation({
    mutationFn: (changes: Partial<Settings>) => settings.updateSettings(changes),
  });

  return (
    <Section label="Units">
      <ListCard>
        <UnitRow
          icon={Ruler}
          title="Distance"
          options={DISTANCE_OPTIONS}
          value={distanceUnit}
          onChange={(unit) => update.mutate({ distanceUnit: unit })}
        />
        <UnitRow
          icon={Thermometer}
          title="Temperature"
          options={TEMPERATURE_OPTIONS}
          value={temperatureUnit}
          onChange={(unit) => update.mutate({ temperatureUnit: unit })}
        />
      </ListCard>
      {update.error && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </Section>
  );
}
