import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { StableItemFields, StableItemInput } from '@/domain/stable/stableItemSchema';
import { foldText } from '@/domain/text/foldText';
import { Chip, ChipGroup } from '@/ui/controls/Chip';

import { FormTextField } from '../common/forms/FormTextField';

const COMMON_COAT_COLORS = ['Bay', 'Chestnut', 'Grey', 'Black', 'Dun', 'Palomino'];

/** The fields that only a horse has. */
export function HorseFields({
  control,
}: {
  control: Control<StableItemInput, unknown, StableItemFields>;
}): ReactNode {
  const { value: coatColor, onChange: setCoatColor } = useController({ control, name: 'coatColor' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="breed"
        label="Breed"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="coatColor" label="Colour" placeholder="Optional" />
      <ChipGroup label="Common colours">
        {COMMON_COAT_COLORS.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={foldText(name) === foldText(coatColor)}
            onPress={() => setCoatColor(name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
