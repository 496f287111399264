import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { IconButton } from '@/ui/controls/IconButton';

import { useStable } from '../common/baseQueries';
import { RetryBanner } from '../common/feedback/RetryBanner';
import { getRideTitle, hasKnownGait } from '../common/rides/rideLabels';
import { RideLoader } from '../common/rides/RideLoader';
import { useRideTrack } from '../common/rides/rideQueries';
import { RideTrimSuggestion } from '../common/rides/RideTrimSuggestion';
import { TrimmedTimeRow } from '../common/rides/TrimmedTimeRow';
import { DeleteRideButton } from './DeleteRideButton';
import { DiarySaveBanner } from './diary/DiarySaveBanner';
import { GaitsCard } from './GaitsCard';
import { HeartRateCard } from './heart/HeartRateCard';
import { HighlightsCard } from './HighlightsCard';
import { LessonCard } from './LessonCard';
import { NotesCard } from './NotesCard';
import { RideDetailLayout } from './RideDetailLayout';
import { RideHeading } from './RideHeading';
import { RideMapHeader } from './RideMapHeader';
import { WeatherCard } from './weather/WeatherCard';

export function RideDetailScreen(): ReactNode {
  return <RideLoader>{(ride) => <RideDetail ride={ride} />}</RideLoader>;
}

function RideDetail({ ride }: { ride: Ride }): ReactNode {
  const stable = useStable();
  const trackQuery = useRideTrack(ride.id);
  const track = trackQuery.data ?? null;
  const [cursorTimestampMs, setCursorTimestampMs] = useState<number | null>(null);
  const isManual = ride.source === 'manual';
  const editPath = isManual ? `/ride/${ride.id}/edit-past` : `/ride/${ride.id}/edit`;

  return (
    <RideDetailLayout
      title={getRideTitle(ride, stable)}
      actions={
        <>
          <IconButton
            icon={Share}
            label="Share ride"
            onPress={() => router.navigate(`/ride/${ride.id}/share`)}
          />
          <IconButton icon={Pencil} label="Edit ride" onPress={() => router.navigate(editPath)} />
        </>
      }
      map={
        ride.hasTrack ? (
          <RideMapHeader ride={ride} track={track} cursorTimestampMs={cursorTimestampMs} />
        ) : null
      }
    >
      <RideHeading ride={ride} />
      <DiarySaveBanner rideId={ride.id} />
      <TrimmedTimeRow rideId={ride.id} />
      <RideTrimSuggestion ride={ride} />
      {trackQuery.isError && (
        <RetryBanner
          message="The route and timeline didn’t load. They are still saved."
          onRetry={trackQuery.refetch}
        />
      )}
      {!isManual && (
        <GaitsCard
          ride={ride}
          track={track}
          cursorTimestampMs={cursorTimestampMs}
          onCursorChange={setCursorTimestampMs}
        />
      )}
      <NotesCard ride={ride} />
      {ride.lessonId !== null && <LessonCard lessonId={ride.lessonId} />}
      {hasKnownGait(ride) && <HighlightsCard ride={ride} />}
      <HeartRateCard
        ride={ride}
        track={track}
        cursorTimestampMs={cursorTimestampMs}
        onCursorChange={setCursorTimestampMs}
      />
      <WeatherCard ride={ride} />
      <DeleteRideButton ride={ride} />
    </RideDetailLayout>
  );
}
