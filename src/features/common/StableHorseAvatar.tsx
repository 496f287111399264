import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { HorseAvatar } from '@/ui/horse/HorseAvatar';

import { useServices } from './AppEnvironment';
import { useStable } from './baseQueries';

/** The photo or initial of the horse with `horseId`, or a neutral glyph for none or a deleted one. */
export function StableHorseAvatar({ horseId, size }: { horseId: string | null; size?: number }): ReactNode {
  const { stable } = useServices();
  const horse = useStable().horses.find(({ id }) => id === horseId);
  const { data: jpegBase64 } = useQuery({
    queryKey: ['horsePhoto', horse?.id],
    queryFn: horse ? () => stable.getHorsePhoto(horse.id) : skipToken,
    meta: { dataTopics: ['stable'] },
  });
  return (
    <HorseAvatar
      name={horse?.name ?? null}
      coatColor={horse?.coatColor}
      photoUri={jpegBase64 && `data:image/jpeg;base64,${jpegBase64}`}
      size={size}
    />
  );
}
