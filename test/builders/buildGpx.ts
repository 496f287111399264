import type { LocationFix } from '@/domain/track/track';

import { buildTrack, THREE_GAIT_LEGS, type TrackOptions } from './buildFix';

export function buildThreeGaitFixes(options: TrackOptions = {}): LocationFix[] {
  return buildTrack(THREE_GAIT_LEGS, options);
}

/** `formatFields` adds elements after each point's time. */
export function buildGpxSegment(
  fixes: readonly LocationFix[],
  formatFields: (fix: LocationFix) => string = () => '',
): string {
  const points = fixes.map(
    (fix) =>
      `<trkpt lat="${fix.latitude.toFixed(7)}" lon="${fix.longitude.toFixed(7)}">` +
      `<time>${new Date(fix.timestampMs).toISOString()}</time>${formatFields(fix)}</trkpt>`,
  );
  return `<trkseg>\n${points.join('\n')}\n</trkseg>`;
}

/** A document with one track for each argument, which is that track's content. */
export function buildGpx(...trackContents: string[]): string {
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `${trackContents.map((content) => `<trk>${content}</trk>\n`).join('')}</gpx>\n`
  );
}

export function buildRideGpx(options: TrackOptions = {}): string {
  return buildGpx(buildGpxSegment(buildThreeGaitFixes(options)));
}
