import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { suggestTrim } from '@/domain/editing/suggestTrim';
import type { Ride } from '@/domain/ride/ride';
import { Banner } from '@/ui/feedback/Banner';

import { useServices } from '../AppEnvironment';
import { SAVE_FAILURE_MESSAGE } from '../feedback/failureMessages';
import { useAction } from '../useAction';
import { useRideTrack } from './rideQueries';
import { TrimSuggestionBanner } from './TrimSuggestionBanner';

/** Shown, until dismissed, while a ride ends in a long halt or a drive. It opens the editor with that trim, unsaved. */
export function RideTrimSuggestion({ ride }: { ride: Ride }): ReactNode {
  const { rideEditor } = useServices();
  const { data: track } = useRideTrack(ride.id);
  const suggestion = useMemo(() => track && suggestTrim(track.inputs, track.analysis), [track]);
  const dismissal = useAction(() => rideEditor.dismissTrimSuggestion(ride.id));
  if (!suggestion || ride.isTrimDismissed) return null;
  return (
    <>
      <TrimSuggestionBanner
        suggestion={suggestion}
        onTrim={() => router.navigate(`/ride/${ride.id}/gaits?mode=trim&trim=suggested`)}
        onDismiss={() => dismissal.runAction()}
      />
      {dismissal.error && <Banner tone="error" message={SAVE_FAILURE_MESSAGE} />}
    </>
  );
}
