import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/time/duration';

import { formatDuration, formatStopwatch } from '../format/durations';

const TICK_INTERVALS_SEC = [
  10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600, 7200, 14_400, 21_600, 43_200,
];
const MAX_INTERVAL_COUNT = 5;

/** The width at the end of the axis that the total's label needs. */
const END_LABEL_CLEARANCE = 84;

export interface TimelineTick {
  x: number;
  label: string;
}

function formatTick(rideTimeSec: number, intervalSec: number): string {
  if (intervalSec < 60) return formatStopwatch(rideTimeSec);
  return intervalSec < SECONDS_PER_HOUR
    ? String(rideTimeSec / SECONDS_PER_MINUTE)
    : formatDuration(rideTimeSec);
}

/** Returns the round ride times to label between the start of the axis and its end. */
export function getTimelineTicks(rideDurationSec: number, width: number): TimelineTick[] {
  const intervalSec = TICK_INTERVALS_SEC.find((interval) => rideDurationSec / interval <= MAX_INTERVAL_COUNT);
  if (intervalSec === undefined) return [];
  const ticks: TimelineTick[] = [];
  for (let rideTimeSec = intervalSec; rideTimeSec < rideDurationSec; rideTimeSec += intervalSec) {
    const x = (rideTimeSec / rideDurationSec) * width;
    if (x <= width - END_LABEL_CLEARANCE) ticks.push({ x, label: formatTick(rideTimeSec, intervalSec) });
  }
  return ticks;
}
