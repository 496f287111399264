import type { DistanceUnit, LocalePreferences, TemperatureUnit } from '@/domain/settings/settings';
import { convertFromCelsius, convertFromMeters, convertFromMps } from '@/domain/units/conversions';

import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { formatDuration, formatStopwatch, getDurationParts } from './durations';
import { joinMetricParts, type MetricPart } from './metricParts';

export interface FormatterOptions {
  locale: LocalePreferences;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
}

/** Takes stored metric values. `get…Parts` feeds a `Metric`, and `format…` returns the same as text. */
export interface Formatter extends DateFormatter, FormatterOptions {
  speedUnitLabel: string;
  temperatureUnitLabel: string;
  getDurationParts: (durationSec: number) => MetricPart[];
  /** `fractionDigitCount` defaults to 1, and to 0 from 100 units up. */
  getDistanceParts: (distanceM: number, fractionDigitCount?: number) => MetricPart[];
  getSpeedParts: (speedMps: number) => MetricPart[];
  getWindParts: (windSpeedMps: number) => MetricPart[];
  getTemperatureParts: (temperatureC: number) => MetricPart[];
  formatDuration: (durationSec: number) => string;
  formatStopwatch: (durationSec: number) => string;
  formatDistance: (distanceM: number, fractionDigitCount?: number) => string;
  formatSpeed: (speedMps: number) => string;
  formatWind: (windSpeedMps: number) => string;
  formatTemperature: (temperatureC: number) => string;
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** The initial text of a number field: no grouping and no trailing zeros, so `parseDecimal` reads it back. */
  formatInputNumber: (value: number, maxFractionDigitCount: number) => string;
  /** "1 ride", "2 rides". `plural` defaults to `singular` with an "s". */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { locale, distanceUnit, temperatureUnit } = options;
  const speedUnitLabel = distanceUnit === 'km' ? 'km/h' : 'mph';
  const temperatureUnitLabel = temperatureUnit === 'celsius' ? '°C' : '°F';
  const formatsByFractionDigitCount = new Map<number, Intl.NumberFormat>();

  function formatNumber(value: number, fractionDigitCount = 0): string {
    let format = formatsByFractionDigitCount.get(fractionDigitCount);
    if (!format) {
      format = new Intl.NumberFormat(locale.languageTag, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
      formatsByFractionDigitCount.set(fractionDigitCount, format);
    }
    // Intl prints "-0" for a small negative value.
    const isRoundedToZero = Number(value.toFixed(fractionDigitCount)) === 0;
    return format.format(isRoundedToZero ? 0 : value);
  }

  function formatInputNumber(value: number, maxFractionDigitCount: number): string {
    const text = String(Number(value.toFixed(maxFractionDigitCount)));
    return formatNumber(0.5, 1).includes(',') ? text.replace('.', ',') : text;
  }

  function getDistanceParts(distanceM: number, fractionDigitCount?: number): MetricPart[] {
    const distance = convertFromMeters(distanceM, distanceUnit);
    const defaultDigitCount = distance < 99.95 ? 1 : 0;
    return [{ value: formatNumber(distance, fractionDigitCount ?? defaultDigitCount), unit: distanceUnit }];
  }

  function getSpeedParts(speedMps: number): MetricPart[] {
    return [{ value: formatNumber(convertFromMps(speedMps, distanceUnit), 1), unit: speedUnitLabel }];
  }

  function getWindParts(windSpeedMps: number): MetricPart[] {
    return [{ value: formatNumber(convertFromMps(windSpeedMps, distanceUnit)), unit: speedUnitLabel }];
  }

  function getTemperatureParts(temperatureC: number): MetricPart[] {
    return [
      { value: formatNumber(convertFromCelsius(temperatureC, temperatureUnit)), unit: temperatureUnitLabel },
    ];
  }

  return {
    ...options,
    ...createDateFormatter(locale),
    speedUnitLabel,
    temperatureUnitLabel,
    getDurationParts,
    getDistanceParts,
    getSpeedParts,
    getWindParts,
    getTemperatureParts,
    formatDuration,
    formatStopwatch,
    formatDistance: (distanceM, fractionDigitCount) =>
      joinMetricParts(getDistanceParts(distanceM, fractionDigitCount)),
    formatSpeed: (speedMps) => joinMetricParts(getSpeedParts(speedMps)),
    formatWind: (windSpeedMps) => joinMetricParts(getWindParts(windSpeedMps)),
    formatTemperature: (temperatureC) => joinMetricParts(getTemperatureParts(temperatureC)),
    formatNumber,
    formatInputNumber,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}
