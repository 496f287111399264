import type { DistanceUnit, TemperatureUnit } from '../settings/settings';
import { SECONDS_PER_HOUR } from '../time/duration';

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}

/** Returns km/h for `km` and mph for `mi`. */
export function convertFromMps(speedMps: number, unit: DistanceUnit): number {
  return convertFromMeters(speedMps * SECONDS_PER_HOUR, unit);
}

/** `speed` is in km/h for `km` and in mph for `mi`. */
export function convertToMps(speed: number, unit: DistanceUnit): number {
  return convertToMeters(speed, unit) / SECONDS_PER_HOUR;
}

export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? temperatureC : (temperatureC * 9) / 5 + 32;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? temperature : ((temperature - 32) * 5) / 9;
}
