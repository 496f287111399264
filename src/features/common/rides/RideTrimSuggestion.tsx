import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { suggestTrim } from '@/domain/editing/suggestTrim';

import { useRideTrack } from './rideQueries';
import { TrimSuggestionBanner } from './TrimSuggestionBanner';

/** Shown while a saved ride ends in a long halt or a drive. It opens the editor with that trim, unsaved. */
export function RideTrimSuggestion({ rideId }: { rideId: string }): ReactNode {
  const { data: track } = useRideTrack(rideId);
  const suggestion = useMemo(() => track && suggestTrim(track.inputs, track.analysis), [track]);
  if (!suggestion) return null;
  return (
    <TrimSuggestionBanner
      suggestion={suggestion}
      onTrim={() => router.navigate(`/ride/${rideId}/gaits?mode=trim&trim=suggested`)}
    />
  );
}
