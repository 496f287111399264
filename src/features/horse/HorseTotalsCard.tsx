import type { ReactNode } from 'react';

import { GAITS } from '@/domain/gait/gait';
import { Callout } from '@/ui/feedback/Callout';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { GaitBar } from '@/ui/gait/GaitBar';
import { GaitLegend } from '@/ui/gait/GaitLegend';
import { Card } from '@/ui/layout/Card';

import { IntroductionCard } from '../common/IntroductionCard';
import { RideSumMetrics } from '../common/rides/RideSumMetrics';
import type { HorseRides } from './useHorseRides';

export function HorseTotalsCard({ totals, recentRides }: HorseRides): ReactNode {
  const { formatDuration } = useFormatter();
  const [latestRide] = recentRides;
  if (!latestRide) {
    return (
      <IntroductionCard
        illustration="newHorse"
        title="No rides yet"
        message="Choose this horse when you start a ride, and your time together will add up here."
      />
    );
  }
  const { durationSecByGait } = totals;
  return (
    <Card>
      <RideSumMetrics sums={totals} />
      {GAITS.some((gait) => durationSecByGait[gait] > 0) && (
        <>
          <GaitBar durationSecByGait={durationSecByGait} isGpsExpected={false} height={10} />
          <GaitLegend valueByGait={durationSecByGait} formatValue={formatDuration} />
        </>
      )}
      {latestRide.nextRideGoal !== null && (
        <Callout label="Work on next time" text={latestRide.nextRideGoal} />
      )}
    </Card>
  );
}
