import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { foldText } from '@/domain/text/foldText';
import { Chip, ChipGroup } from '@/ui/controls/Chip';
import { Section } from '@/ui/layout/Section';

import { useStable } from '../common/baseQueries';

const COMMON_DISCIPLINES = [
  'Hacking',
  'Dressage',
  'Jumping',
  'Flatwork',
  'Cross-country',
  'Polework',
  'Western',
  'Endurance',
];

/** The common disciplines that are not in the rider's list yet. */
export function DisciplineSuggestions({ onSelect }: { onSelect: (name: string) => void }): ReactNode {
  const existingKeys = new Set(useStable().disciplines.map((discipline) => foldText(discipline.name)));
  const names = COMMON_DISCIPLINES.filter((name) => !existingKeys.has(foldText(name)));
  if (names.length === 0) return null;
  return (
    <Section label="Suggestions">
      <ChipGroup label="Suggestions">
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={`Add ${name}`}
            icon={Plus}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
