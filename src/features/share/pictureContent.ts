import type { Ride } from '@/domain/ride/ride';
import type { Stable } from '@/domain/stable/stable';
import type { Formatter } from '@/ui/format/createFormatter';
import { joinMetricParts, type MetricPart } from '@/ui/format/metricParts';

import { getRideSubtitle, getRideTitle, hasDistance } from '../common/rides/rideLabels';

export interface PictureContent {
  title: string;
  subtitle: string;
  figures: { label: string; parts: MetricPart[] }[];
}

/** The picture's texts. They leave out the time of day, the instructor and the notes. */
export function getPictureContent(ride: Ride, stable: Stable, formatter: Formatter): PictureContent {
  const { rideDurationSec, distanceM, transitionCount, longestCanterSec } = ride.totals;
  const figures = [{ label: 'Ride time', parts: formatter.getDurationParts(rideDurationSec) }];
  if (hasDistance(ride) && rideDurationSec > 0) {
    figures.push(
      { label: 'Distance', parts: formatter.getDistanceParts(distanceM) },
      { label: 'Avg speed', parts: formatter.getSpeedParts(distanceM / rideDurationSec) },
    );
  } else if (transitionCount > 0) {
    figures.push({ label: 'Transitions', parts: [{ value: formatter.formatNumber(transitionCount) }] });
    if (longestCanterSec > 0) {
      figures.push({
        label: 'Longest canter',
        parts: [{ value: formatter.formatStopwatch(longestCanterSec) }],
      });
    }
  }
  // "(deleted)" means nothing to the people who see the picture.
  const namedRide = {
    ...ride,
    horseId: stable.horses.find(({ id }) => id === ride.horseId)?.id ?? null,
    disciplineId: stable.disciplines.find(({ id }) => id === ride.disciplineId)?.id ?? null,
  };
  return {
    title: getRideTitle(namedRide, stable),
    subtitle: getRideSubtitle(namedRide, stable, formatter.formatDate(ride.localDate, 'dayMonthYear')),
    figures,
  };
}

export function describePicture({ title, subtitle, figures }: PictureContent, hasRoute: boolean): string {
  const figureTexts = figures.map(({ label, parts }) => `${label} ${joinMetricParts(parts)}`);
  return [
    `Picture of ${title}`,
    subtitle,
    ...figureTexts,
    hasRoute ? 'with the route' : 'without the route',
  ].join(', ');
}
