import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Horse } from '@/domain/stable/stable';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';

import { StableHorseAvatar } from '../common/stable/StableHorseAvatar';
import { describeHorse } from '../common/stable/stableLabels';

function renderRow(horse: Horse): ReactNode {
  return (
    <ListRow
      key={horse.id}
      title={horse.name}
      subtitle={describeHorse(horse)}
      leading={<StableHorseAvatar horseId={horse.id} size={44} />}
      onPress={() => router.navigate(`/horse/${horse.id}`)}
    />
  );
}

/** Each row opens the horse's page. Archived horses have their own group. */
export function HorseList({ horses }: { horses: readonly Horse[] }): ReactNode {
  const activeHorses = horses.filter((horse) => !horse.isArchived);
  const archivedHorses = horses.filter((horse) => horse.isArchived);
  return (
    <>
      {activeHorses.length > 0 && <ListCard>{activeHorses.map(renderRow)}</ListCard>}
      {archivedHorses.length > 0 && (
        <Section
          label="Archived"
          footnote="Not offered for new rides and lessons. Open one to bring it back."
        >
          <ListCard>{archivedHorses.map(renderRow)}</ListCard>
        </Section>
      )}
    </>
  );
}
