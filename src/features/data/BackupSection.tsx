import type { ReactNode } from 'react';

import { Section } from '@/ui/layout/Section';

export function BackupSection(): ReactNode {
  return <Section label="Backup" />;
}
