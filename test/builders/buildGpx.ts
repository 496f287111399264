import type { LocationFix } from '@/domain/track/track';

import { buildTrack } from './buildFix';

/** A minute each of walk, trot and canter: 570 m. */
export function buildThreeGaitFixes(options: Parameters<typeof buildTrack>[1] = {}): LocationFix[] {
  const legs = [1.5, 3, 5].map((speedMps) => ({ speedMps, durationSec: 60 }));
  return buildTrack(legs, options);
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

export function buildRideGpx(options: Parameters<typeof buildTrack>[1] = {}): string {
  return buildGpx(buildGpxSegment(buildThreeGaitFixes(options)));
}
