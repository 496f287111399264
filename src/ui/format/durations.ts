import { joinMetricParts, type MetricPart } from './metricParts';

/** Rounds to whole minutes. Only a duration under one minute is given in seconds. */
export function getDurationParts(durationSec: number): MetricPart[] {
  const roundedSec = Math.round(durationSec);
  if (roundedSec > 0 && roundedSec < 60) return [{ value: String(roundedSec), unit: 's' }];

  const totalMin = Math.round(durationSec / 60);
  const hourPart = { value: String(Math.floor(totalMin / 60)), unit: 'h' };
  const minutePart = { value: String(totalMin % 60), unit: 'min' };
  if (totalMin < 60) return [minutePart];
  return totalMin % 60 === 0 ? [hourPart] : [hourPart, minutePart];
}

/** "48 min", "1 h 12 min", "1 h". */
export function formatDuration(durationSec: number): string {
  return joinMetricParts(getDurationParts(durationSec));
}

/** "3:10", "26:10", "1:02:05". Truncates to whole seconds, as a stopwatch does. */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const paddedSeconds = String(totalSec % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${paddedSeconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`;
}
