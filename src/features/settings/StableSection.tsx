import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { getStableItems, STABLE_ITEM_KINDS } from '@/domain/stable/stable';
import { HorseIcon } from '@/ui/icons/HorseIcons';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { useStable } from '../common/baseQueries';
import { STABLE_LABELS } from '../common/stable/stableLabels';

const ICON_BY_KIND = { horse: HorseIcon, instructor: UserRound, discipline: Flag };

export function StableSection(): ReactNode {
  const stable = useStable();
  return (
    <Section label="Your stable">
      <ListCard>
        {STABLE_ITEM_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={STABLE_LABELS[kind].plural}
            value={String(getStableItems(stable, kind).length || 'None yet')}
            onPress={() => router.navigate(`/stable/${kind}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
