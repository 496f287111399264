import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { useLastBackupText } from '../common/backup/useBackup';

export function DataSection(): ReactNode {
  const lastBackupText = useLastBackupText();
  return (
    <Section label="Your data">
      <ListCard>
        <ListRow
          icon={Archive}
          title="Back up, import and export"
          subtitle={lastBackupText ? `Last backup: ${lastBackupText}` : 'No backup yet'}
          onPress={() => router.navigate('/data')}
        />
      </ListCard>
    </Section>
  );
}
