import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Horse } from '@/domain/stable/stable';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { Card } from '@/ui/layout/Card';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useSettings } from '../common/baseQueries';
import { CollapsibleNotes } from '../common/CollapsibleNotes';
import { RetryBanner } from '../common/feedback/RetryBanner';
import { navigateBack } from '../common/navigateBack';
import { ThresholdsCard } from '../common/thresholds/ThresholdsCard';
import { ArchiveSwitch } from './ArchiveSwitch';
import { HorseHeading } from './HorseHeading';
import { HorseLoader } from './HorseLoader';
import { HorseTotalsCard } from './HorseTotalsCard';
import { RecentRides } from './RecentRides';
import { useHorseRides } from './useHorseRides';

export function HorseScreen(): ReactNode {
  return <HorseLoader>{(horse) => <HorsePage horse={horse} />}</HorseLoader>;
}

function HorsePage({ horse }: { horse: Horse }): ReactNode {
  const defaultThresholds = useSettings().thresholds;
  const { data: horseRides, isPending, isError, refetch } = useHorseRides(horse.id);
  return (
    <StackScreen
      onBack={navigateBack}
      action={{ label: 'Edit', onPress: () => router.navigate(`/stable/horse/${horse.id}`) }}
    >
      <HorseHeading horse={horse} lastRideDate={horseRides?.recentRides[0]?.localDate} />
      {isPending ? (
        <LoadingState />
      ) : (
        <>
          {isError && (
            <RetryBanner message="This horse’s rides didn’t load. They are still saved." onRetry={refetch} />
          )}
          {horseRides && <HorseTotalsCard {...horseRides} />}
          {horse.notes !== null && (
            <Card title="Notes">
              <CollapsibleNotes notes={horse.notes} />
            </Card>
          )}
          <Section label={horse.thresholds ? 'Own gait speeds' : 'Gait speeds from Settings'}>
            <ThresholdsCard
              thresholds={horse.thresholds ?? defaultThresholds}
              onPress={() => router.navigate(`/horse/${horse.id}/speeds`)}
            />
          </Section>
          {horseRides && <RecentRides horseId={horse.id} {...horseRides} />}
          <ArchiveSwitch horse={horse} />
        </>
      )}
    </StackScreen>
  );
}
