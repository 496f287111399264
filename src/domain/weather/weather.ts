export const WEATHER_CONDITIONS = ['Clear', 'Clouds', 'Rain', 'Snow', 'Fog', 'Storm'] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** `typical` is a climate average, `measured` a real reading, `rider` a correction by the rider. */
export type WeatherOrigin = 'typical' | 'measured' | 'rider';

export interface Weather {
  timestampMs: number;
  temperatureC: number;
  /** `null` when the rider left it blank, as is `windSpeedMps`. */
  humidityPercent: number | null;
  windSpeedMps: number | null;
  condition: WeatherCondition;
  description: string;
  origin: WeatherOrigin;
}
