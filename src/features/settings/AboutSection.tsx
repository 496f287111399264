import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { useServices } from '../common/AppEnvironment';

export function AboutSection(): ReactNode {
  const { appInfo } = useServices().context;
  return (
    <Section label="This app">
      <ListCard>
        <ListRow
          icon={Info}
          title="About"
          value={`Version ${appInfo.getVersion()}`}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListCard>
    </Section>
  );
}
