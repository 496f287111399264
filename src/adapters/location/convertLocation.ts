import type { LocationObject } from 'expo-location';

import type { LocationFix } from '@/domain/track/track';

/** Passes invalid accuracies and speeds through: the domain's filter decides what to drop. */
export function convertLocation({ coords, timestamp }: LocationObject): LocationFix {
  return {
    // iOS reports fractional milliseconds, which an INTEGER column of a STRICT table rejects.
    timestampMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}
