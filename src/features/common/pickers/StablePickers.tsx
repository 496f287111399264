import type { ReactNode } from 'react';

import type { StableSelection } from '@/domain/stable/stable';

import { StableItemPicker } from './StableItemPicker';

interface StablePickersProps {
  selection: StableSelection;
  onChange: (selection: StableSelection) => void;
}

/** The horse, discipline and instructor of a ride or lesson. */
export function StablePickers({ selection, onChange }: StablePickersProps): ReactNode {
  const { horseId, disciplineId, instructorId } = selection;
  return (['horse', 'discipline', 'instructor'] as const).map((kind) => (
    <StableItemPicker
      key={kind}
      kind={kind}
      selectedId={selection[`${kind}Id`]}
      onChange={(id) => onChange({ horseId, disciplineId, instructorId, [`${kind}Id`]: id })}
    />
  ));
}
