import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Settings } from '@/domain/settings/settings';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { Banner } from '@/ui/feedback/Banner';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { SAVE_FAILURE_MESSAGE } from '../common/failureMessages';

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
        <ListRow
          icon={Ruler}
          title="Distance"
          trailing={
            <SegmentedControl
              label="Distance unit"
              options={DISTANCE_OPTIONS}
              value={distanceUnit}
              onChange={(unit) => update.mutate({ distanceUnit: unit })}
              style={styles.control}
            />
          }
        />
        <ListRow
          icon={Thermometer}
          title="Temperature"
          trailing={
            <SegmentedControl
              label="Temperature unit"
              options={TEMPERATURE_OPTIONS}
              value={temperatureUnit}
              onChange={(unit) => update.mutate({ temperatureUnit: unit })}
              style={styles.control}
            />
          }
        />
      </ListCard>
      {update.error && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  control: { width: 96, marginVertical: -SPACING.xs },
});
