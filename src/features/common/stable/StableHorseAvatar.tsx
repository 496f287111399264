import type { ReactNode } from 'react';

import { HorseAvatar } from '@/ui/horse/HorseAvatar';

import { useStable } from '../baseQueries';
import { useHorsePhoto } from './useHorsePhoto';

/** The photo or initial of the horse with `horseId`, or a neutral glyph for none or a deleted one. */
export function StableHorseAvatar({ horseId, size }: { horseId: string | null; size?: number }): ReactNode {
  const horse = useStable().horses.find(({ id }) => id === horseId);
  const photoUri = useHorsePhoto(horse?.id ?? null);
  return (
    <HorseAvatar name={horse?.name ?? null} coatColor={horse?.coatColor} photoUri={photoUri} size={size} />
  );
}
