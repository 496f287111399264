import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackScreen } from '@/ui/layout/StackScreen';

import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { QueryFallback } from '../common/feedback/QueryFallback';
import { navigateBack } from '../common/navigateBack';
import { GaitEditor } from './GaitEditor';
import { useEditableRide } from './useEditableRide';

/** `mode` is `relabel`, `speeds` or `trim`. `trim=suggested` starts with the suggested trim as an unsaved edit. */
export function GaitEditorScreen(): ReactNode {
  const { id, mode, trim } = useLocalSearchParams<{ id: string; mode?: string; trim?: string }>();
  const query = useEditableRide(id);

  if (query.data === null) {
    return (
      <NotFoundScreen
        title="No gaits to edit"
        message="This ride was deleted or added by hand, so it has no recording to change."
      />
    );
  }
  if (query.data) {
    return <GaitEditor {...query.data} initialMode={mode} hasSuggestedTrim={trim === 'suggested'} />;
  }
  return (
    <StackScreen title="Edit gaits" onCancel={navigateBack}>
      <QueryFallback query={query} errorTitle="This ride didn’t load" loadingLabel="Loading your ride" />
    </StackScreen>
  );
}
