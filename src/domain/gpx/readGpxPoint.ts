import type { LocationFix } from '../track/track';
import { parseGpxTime } from './gpxTime';
import { findAttribute, getLocalName, getText, type XmlElement } from './gpxXml';

const MAX_HEART_RATE_BPM = 255;

/** A missing or unreadable time or coordinate is `NaN`. */
export interface GpxPoint extends LocationFix {
  utcOffsetMin: number;
  heartRateBpm: number | null;
}

/** Also reads a decimal comma, which apps that format numbers in the phone's locale write. */
function parseNumber(text: string | null | undefined): number {
  if (!text || text.trim() === '') return NaN;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.')) : value;
}

function readMeasurement(element: XmlElement): number | null {
  const value = parseNumber(getText(element));
  return value >= 0 ? value : null;
}

/** Matches by local name at any depth, since each app has its own prefix and wrapper elements. */
function readFields(parent: XmlElement, point: GpxPoint): void {
  for (const child of parent.children) {
    if (typeof child === 'string') continue;
    switch (getLocalName(child)) {
      case 'ele':
        break;
      case 'time': {
        const time = Number.isNaN(point.timestampMs) ? parseGpxTime(getText(child)) : null;
        if (!time) break;
        point.timestampMs = time.timestampMs;
        point.utcOffsetMin = time.utcOffsetMin;
        break;
      }
      case 'speed':
        point.speedMps = readMeasurement(child);
        break;
      case 'hr':
      case 'heartrate':
      case 'heart_rate':
      case 'heartratebpm': {
        const heartRateBpm = Math.round(readMeasurement(child) ?? 0);
        if (heartRateBpm > 0 && heartRateBpm <= MAX_HEART_RATE_BPM) point.heartRateBpm = heartRateBpm;
        break;
      }
      case 'accuracy':
      case 'accuracy_horizontal':
      case 'hacc':
        point.accuracyM = readMeasurement(child);
        break;
      default:
        readFields(child, point);
    }
  }
}

export function readGpxPoint(element: XmlElement): GpxPoint {
  const point: GpxPoint = {
    timestampMs: NaN,
    latitude: parseNumber(findAttribute(element, 'lat')),
    longitude: parseNumber(findAttribute(element, 'lon')),
    accuracyM: null,
    speedMps: null,
    utcOffsetMin: 0,
    heartRateBpm: null,
  };
  readFields(element, point);
  return point;
}
