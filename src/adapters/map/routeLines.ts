import { GAITS } from '@/domain/gait/gait';
import type { RouteLine } from '@/domain/track/track';

/**
 * Returns `lines` with faster gaits later, which draws them on top. An `unknown` line keeps its index,
 * because a polyline on Android cannot change from dashed to solid.
 */
export function sortLinesBySpeed(lines: readonly RouteLine[]): RouteLine[] {
  const solidLines = GAITS.flatMap((gait) => lines.filter((line) => line.gait === gait));
  let solidIndex = 0;
  return lines.map((line) => (line.gait === 'unknown' ? line : (solidLines[solidIndex++] ?? line)));
}

/** Recording only appends lines and revises the last one. Any other change of gait is an edit. */
export function isRelabelled(previousLines: readonly RouteLine[], lines: readonly RouteLine[]): boolean {
  return previousLines.slice(0, -1).some((line, index) => line.gait !== lines[index]?.gait);
}
