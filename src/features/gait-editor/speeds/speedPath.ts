import type { MeasuredPoint } from '@/domain/track/TrackMeasurer';
import type { TimelineScale } from '@/ui/gait/timelineScale';

/** An SVG path with the mean speed of each point of width, so its size does not grow with the ride. */
export function buildSpeedPath(
  points: readonly MeasuredPoint[],
  scale: TimelineScale,
  getY: (speedMps: number) => number,
): string {
  let path = '';
  let column = { x: 0, speedSumMps: 0, speedCount: 0, command: 'M' };
  let hasGap = true;

  function appendColumn(): void {
    if (column.speedCount === 0) return;
    path += `${column.command}${column.x} ${getY(column.speedSumMps / column.speedCount).toFixed(1)}`;
  }

  for (const { timestampMs, speedMps, isRunStart } of points) {
    hasGap ||= isRunStart;
    if (speedMps === null) continue;
    const x = Math.round(scale.getX(timestampMs));
    if (x !== column.x) {
      appendColumn();
      const isLineStart = path === '' || (hasGap && x - column.x > 1);
      column = { x, speedSumMps: 0, speedCount: 0, command: isLineStart ? 'M' : 'L' };
    }
    column.speedSumMps += speedMps;
    column.speedCount++;
    hasGap = false;
  }
  appendColumn();
  return path;
}
