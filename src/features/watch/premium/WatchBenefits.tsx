import BellRing from 'lucide-react-native/icons/bell-ring';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

export function WatchBenefits(): ReactNode {
  return (
    <ListCard>
      <ListRow icon={Play} title="Start from your wrist" subtitle="And stop, with your phone in a pocket" />
      <ListRow
        icon={HeartPulse}
        title="Heart rate and calories"
        subtitle="Live, and charted against your gaits"
      />
      <ListRow icon={BellRing} title="Start from a reminder" subtitle="With your lesson’s horse filled in" />
    </ListCard>
  );
}
