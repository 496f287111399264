import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/ui/layout/Section';

import { useSettings } from '../common/baseQueries';
import { ThresholdsCard } from '../common/thresholds/ThresholdsCard';

export function GaitSection(): ReactNode {
  const { thresholds } = useSettings();
  return (
    <Section label="Gait detection">
      <ThresholdsCard thresholds={thresholds} onPress={() => router.navigate('/settings/gait-speeds')} />
    </Section>
  );
}
