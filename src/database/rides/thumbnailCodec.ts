import type { SegmentGait } from '@/domain/gait/gait';
import type { RouteLine } from '@/domain/track/track';

/** About 0.1 m, which keeps the shape of an arena. */
const THUMBNAIL_SCALE = 1e6;

type EncodedLine = { gait: SegmentGait; points: [latitudeE6: number, longitudeE6: number][] };

export function encodeThumbnail(lines: readonly RouteLine[]): string {
  const encodedLines = lines.map(({ gait, coordinates }): EncodedLine => ({
    gait,
    points: coordinates.map(({ latitude, longitude }) => [
      Math.round(latitude * THUMBNAIL_SCALE),
      Math.round(longitude * THUMBNAIL_SCALE),
    ]),
  }));
  return JSON.stringify(encodedLines);
}

export function decodeThumbnail(linesJson: string): RouteLine[] {
  const encodedLines: EncodedLine[] = JSON.parse(linesJson);
  return encodedLines.map(({ gait, points }) => ({
    gait,
    coordinates: points.map((point) => ({
      latitude: point[0] / THUMBNAIL_SCALE,
      longitude: point[1] / THUMBNAIL_SCALE,
    })),
  }));
}
