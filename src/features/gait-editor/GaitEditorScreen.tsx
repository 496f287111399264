import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/feedback/ErrorState';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { navigateBack } from '../common/navigateBack';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { GaitEditor } from './GaitEditor';

/** `mode` is `relabel`, `speeds` or `trim`. `trim=suggested` starts with the suggested trim as an unsaved edit. */
export function GaitEditorScreen(): ReactNode {
  const { id, mode, trim } = useLocalSearchParams<{ id: string; mode?: string; trim?: string }>();
  const { rideEditor } = useServices();
  // A draft starts from what is stored now, and is not reloaded under the rider.
  const { data, isError, refetch } = useQuery({
    queryKey: ['editableRide', id],
    queryFn: () => rideEditor.getEditableRide(id),
    gcTime: 0,
  });

  if (data === null) {
    return (
      <NotFoundScreen
        title="No gaits to edit"
        message="This ride was deleted or added by hand, so it has no recording to change."
      />
    );
  }
  if (data) return <GaitEditor {...data} initialMode={mode} hasSuggestedTrim={trim === 'suggested'} />;
  return (
    <StackScreen title="Edit gaits" onCancel={navigateBack}>
      {isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState label="Loading your ride" />}
    </StackScreen>
  );
}
