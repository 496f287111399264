import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

export function ImportSection(): ReactNode {
  return (
    <Section label="Import">
      <ListCard>
        <ListRow
          icon={Route}
          title="Import GPX files"
          subtitle="Rides from Equilab, Garmin, Strava or Apple Health"
          onPress={() => router.navigate('/import')}
        />
      </ListCard>
    </Section>
  );
}
