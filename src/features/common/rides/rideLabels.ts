import { GAITS } from '@/domain/gait/gait';
import type { Ride } from '@/domain/ride/ride';
import { getItemName, type Stable } from '@/domain/stable/stable';
import { MS_PER_MINUTE } from '@/domain/time/duration';
import type { Formatter } from '@/ui/format/createFormatter';

function getTimeOfDayTitle({ startTimestampMs, utcOffsetMin }: Ride): string {
  const localHour = new Date(startTimestampMs + utcOffsetMin * MS_PER_MINUTE).getUTCHours();
  if (localHour < 12) return 'Morning ride';
  return localHour < 17 ? 'Afternoon ride' : 'Evening ride';
}

/** The horse's name, or "Morning ride" and the like when no horse was chosen. */
export function getRideTitle(ride: Ride, stable: Stable): string {
  return getItemName(stable.horses, ride.horseId) ?? getTimeOfDayTitle(ride);
}

/** "Hacking · Yesterday", or `dateText` alone when no discipline was chosen. */
export function getRideSubtitle(ride: Ride, stable: Stable, dateText: string): string {
  const disciplineName = getItemName(stable.disciplines, ride.disciplineId);
  return disciplineName === null ? dateText : `${disciplineName} · ${dateText}`;
}

/** Says why the ride has no track. `null` when it has one. */
export function getMissingTrackLabel(ride: Ride): string | null {
  if (ride.hasTrack) return null;
  if (ride.source === 'manual') return 'Added by hand';
  return ride.isIndoor ? 'Indoor' : 'Time only';
}

export function hasDistance(ride: Ride): boolean {
  return ride.hasTrack || (ride.source === 'manual' && ride.totals.distanceM > 0);
}

export function hasKnownGait(ride: Ride): boolean {
  return GAITS.some((gait) => ride.totals.durationSecByGait[gait] > 0);
}

/** Selects between "No GPS" and "Gait not recorded" for time without a gait. */
export function isGpsExpected(ride: Ride): boolean {
  return !ride.isIndoor && ride.source !== 'manual';
}

interface RideDescription {
  title: string;
  disciplineName: string | null;
  durationText: string;
  /** The distance, or why there is none. */
  distanceText: string | null;
  /** "Biscuit, Hacking · Mon 7, 1 h, 8.1 km". */
  accessibilityLabel: string;
}

/** The texts of a ride in a list. */
export function describeRide(
  ride: Ride,
  dateText: string,
  stable: Stable,
  formatter: Formatter,
): RideDescription {
  const title = getRideTitle(ride, stable);
  const subtitle = getRideSubtitle(ride, stable, dateText);
  const durationText = formatter.formatDuration(ride.totals.rideDurationSec);
  const distanceText = hasDistance(ride)
    ? formatter.formatDistance(ride.totals.distanceM)
    : getMissingTrackLabel(ride);
  const accessibilityLabel = [title, subtitle, durationText, distanceText].join(', ');
  const disciplineName = getItemName(stable.disciplines, ride.disciplineId);
  return { title, disciplineName, durationText, distanceText, accessibilityLabel };
}
