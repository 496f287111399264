import { MS_PER_HOUR } from '@/domain/time/duration';
import type { Weather } from '@/domain/weather/weather';
import type { Clock } from '@/ports/Clock';
import type { WeatherSource } from '@/ports/WeatherSource';

import climateTable from './climate-table.json';

const CELL_SIZE_DEG = 5;
const SOUTHERNMOST_BAND_DEG = -60;
const NORTHERNMOST_BAND_DEG = 80;
const LONGITUDE_DEG_PER_HOUR = 15;
const WARMEST_SOLAR_HOUR = 15;
/** With more wet days than this in a month, a wet day is the typical one. */
const MAX_WET_DAYS_OF_DRY_MONTH = 18;
const MIN_SUNSHINE_PERCENT_OF_CLEAR_MONTH = 60;

const BANDS: Record<string, string> = climateTable.bands;
const CELLS: Record<string, string> = climateTable.cells;

/** The column order of one month in climate-table.json. */
type ClimateRow = [number, number, number, number, number, number];

function floorToCellEdge(degrees: number): number {
  return Math.floor(degrees / CELL_SIZE_DEG) * CELL_SIZE_DEG;
}

function getClimateRow(latitude: number, longitude: number, monthIndex: number): ClimateRow {
  const southEdge = Math.min(
    Math.max(floorToCellEdge(latitude), SOUTHERNMOST_BAND_DEG),
    NORTHERNMOST_BAND_DEG,
  );
  const months = CELLS[`${southEdge},${floorToCellEdge(longitude)}`] ?? BANDS[southEdge];
  const month = months?.split(';')[monthIndex];
  if (month === undefined)
    throw new RangeError(`No climate row for latitude=${latitude}, monthIndex=${monthIndex}`);
  return month.split(',').map(Number) as ClimateRow;
}

function describeSky(
  temperatureC: number,
  sunshinePercent: number,
  wetDayCount: number,
): Pick<Weather, 'condition' | 'description'> {
  if (wetDayCount > MAX_WET_DAYS_OF_DRY_MONTH) {
    return temperatureC < 0
      ? { condition: 'Snow', description: 'snow on most days' }
      : { condition: 'Rain', description: 'rain on most days' };
  }
  return sunshinePercent >= MIN_SUNSHINE_PERCENT_OF_CLEAR_MONTH
    ? { condition: 'Clear', description: 'mostly sunny' }
    : { condition: 'Clouds', description: 'often cloudy' };
}

/** Returns typical values for the place, month and hour from the bundled table. It is not a live reading. */
export class ClimateWeatherSource implements WeatherSource {
  constructor(private readonly clock: Clock) {}

  async getCurrentWeather(latitude: number, longitude: number): Promise<Weather> {
    const timestampMs = this.clock.getTimeMs();
    const solarTime = new Date(timestampMs + (longitude / LONGITUDE_DEG_PER_HOUR) * MS_PER_HOUR);
    const [meanTemperatureC, dailyRangeC, humidityPercent, windSpeedMps, sunshinePercent, wetDayCount] =
      getClimateRow(latitude, longitude, solarTime.getUTCMonth());

    const solarHour = solarTime.getUTCHours() + solarTime.getUTCMinutes() / 60;
    const dailyPhaseRad = (2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24;
    const temperatureC =
      Math.round((meanTemperatureC + (dailyRangeC / 2) * Math.cos(dailyPhaseRad)) * 10) / 10;

    return {
      timestampMs,
      temperatureC,
      humidityPercent,
      windSpeedMps,
      ...describeSky(temperatureC, sunshinePercent, wetDayCount),
      origin: 'typical',
    };
  }
}
