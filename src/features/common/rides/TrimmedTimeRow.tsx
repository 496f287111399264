import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';

import { getRideDurationMs } from '@/domain/ride/rideInputs';
import { MS_PER_SECOND } from '@/domain/time/duration';
import { formatDuration } from '@/ui/format/durations';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

import { useRideTrack } from './rideQueries';

/** Shown while part of the recording is left out, as after a Stop from the watch that arrived late. */
export function TrimmedTimeRow({ rideId }: { rideId: string }): ReactNode {
  const { data: track } = useRideTrack(rideId);
  if (!track) return null;
  const { recordingRange, trimRange, pauses } = track.inputs;
  const trimmedMs = getRideDurationMs(recordingRange, pauses) - getRideDurationMs(trimRange, pauses);
  if (trimmedMs < MS_PER_SECOND) return null;
  return (
    <ListCard>
      <ListRow
        icon={Scissors}
        title={`${formatDuration(trimmedMs / MS_PER_SECOND)} trimmed`}
        subtitle="Not counted. You can bring it back."
        onPress={() => router.navigate(`/ride/${rideId}/gaits?mode=trim`)}
      />
    </ListCard>
  );
}
