import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../AppEnvironment';

/** A data URI. `null` for no horse or a horse without a photo, and while it loads. */
export function useHorsePhoto(horseId: string | null): string | null {
  const { stable } = useServices();
  const { data: jpegBase64 } = useQuery({
    queryKey: ['horsePhoto', horseId],
    queryFn: horseId === null ? skipToken : () => stable.getHorsePhoto(horseId),
    meta: { dataTopics: ['stable'] },
  });
  return jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : null;
}
