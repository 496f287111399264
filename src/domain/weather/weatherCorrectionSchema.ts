import { z } from 'zod';

import type { Settings } from '../settings/settings';
import { convertFromCelsius, convertFromMps, convertToCelsius, convertToMps } from '../units/conversions';
import { createDecimalTextSchema, createOptionalDecimalTextSchema } from '../units/decimalTextSchema';
import { WEATHER_CONDITIONS, type Weather, type WeatherCondition } from './weather';

const MAX_ABSOLUTE_TEMPERATURE_C = 60;
const MAX_WIND_SPEED_MPS = 50;

/** The numbers are in the rider's units. */
export interface WeatherCorrectionInput {
  condition: WeatherCondition;
  temperature: string;
  windSpeed: string;
  humidity: string;
}

export type WeatherCorrection = Pick<
  Weather,
  'condition' | 'temperatureC' | 'windSpeedMps' | 'humidityPercent'
>;

export function createWeatherCorrectionSchema({
  temperatureUnit,
  distanceUnit,
}: Pick<Settings, 'temperatureUnit' | 'distanceUnit'>): z.ZodType<WeatherCorrection, WeatherCorrectionInput> {
  const minTemperature = Math.round(convertFromCelsius(-MAX_ABSOLUTE_TEMPERATURE_C, temperatureUnit));
  const maxTemperature = Math.round(convertFromCelsius(MAX_ABSOLUTE_TEMPERATURE_C, temperatureUnit));
  const maxWindSpeed = Math.round(convertFromMps(MAX_WIND_SPEED_MPS, distanceUnit));
  return z
    .object({
      condition: z.enum(WEATHER_CONDITIONS),
      temperature: createDecimalTextSchema(
        minTemperature,
        maxTemperature,
        `Enter a temperature from ${minTemperature} to ${maxTemperature}.`,
      ),
      windSpeed: createOptionalDecimalTextSchema(
        0,
        maxWindSpeed,
        `Enter a wind speed from 0 to ${maxWindSpeed}, or leave it blank.`,
      ),
      humidity: createOptionalDecimalTextSchema(0, 100, 'Enter a humidity from 0 to 100, or leave it blank.'),
    })
    .transform(({ condition, temperature, windSpeed, humidity }) => ({
      condition,
      temperatureC: convertToCelsius(temperature, temperatureUnit),
      windSpeedMps: windSpeed === null ? null : convertToMps(windSpeed, distanceUnit),
      humidityPercent: humidity === null ? null : Math.round(humidity),
    }));
}
