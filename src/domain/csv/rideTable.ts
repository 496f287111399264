import type { SegmentGait } from '../gait/gait';
import type { Ride } from '../ride/ride';
import type { Settings } from '../settings/settings';
import { getItemName, type Stable } from '../stable/stable';
import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../time/duration';
import { convertFromCelsius, convertFromMeters, convertFromMps } from '../units/conversions';
import type { Weather } from '../weather/weather';
import type { CsvCell } from './formatCsv';

export interface RideWithWeather extends Ride {
  weather: Weather | null;
}

type Units = Pick<Settings, 'distanceUnit' | 'temperatureUnit'>;
type Column = [heading: string, getCell: (ride: RideWithWeather) => CsvCell];

const GAIT_HEADINGS: [SegmentGait, string][] = [
  ['walk', 'Walk'],
  ['trot', 'Trot'],
  ['canter', 'Canter'],
  ['halt', 'Halt'],
  ['unknown', 'Gait not recorded'],
];

function roundNumber(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

function convertToMinutes(durationSec: number): number {
  return roundNumber(durationSec / SECONDS_PER_MINUTE, 2);
}

/** `HH:MM` where the ride took place. */
function formatStartTime({ startTimestampMs, utcOffsetMin }: Ride): string {
  return new Date(startTimestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(11, 16);
}

function createDistanceColumns({ distanceUnit }: Units): Column[] {
  const speedUnit = distanceUnit === 'km' ? 'km/h' : 'mph';
  // A ride without a distance gets empty cells, which a spreadsheet leaves out of averages.
  function getDistanceCell({ totals }: Ride): CsvCell {
    return totals.distanceM > 0 ? roundNumber(convertFromMeters(totals.distanceM, distanceUnit), 2) : null;
  }
  function getSpeedCell(speedMps: number): CsvCell {
    return speedMps > 0 && Number.isFinite(speedMps)
      ? roundNumber(convertFromMps(speedMps, distanceUnit), 1)
      : null;
  }
  return [
    [`Distance (${distanceUnit})`, getDistanceCell],
    [`Average speed (${speedUnit})`, ({ totals }) => getSpeedCell(totals.distanceM / totals.rideDurationSec)],
    [`Top speed (${speedUnit})`, ({ totals }) => getSpeedCell(totals.topSpeedMps)],
  ];
}

function createWeatherColumns({ temperatureUnit }: Units): Column[] {
  return [
    [
      'Weather',
      ({ weather }) => weather && weather.condition + (weather.origin === 'typical' ? ' (typical)' : ''),
    ],
    [
      `Temperature (${temperatureUnit === 'celsius' ? '°C' : '°F'})`,
      ({ weather }) => weather && roundNumber(convertFromCelsius(weather.temperatureC, temperatureUnit), 0),
    ],
  ];
}

/** A heading row, then one row a ride. */
export function createRideTable(
  rides: readonly RideWithWeather[],
  stable: Stable,
  units: Units,
): CsvCell[][] {
  const columns: Column[] = [
    ['Date', (ride) => ride.localDate],
    ['Start time', formatStartTime],
    ['Horse', (ride) => getItemName(stable.horses, ride.horseId)],
    ['Instructor', (ride) => getItemName(stable.instructors, ride.instructorId)],
    ['Discipline', (ride) => getItemName(stable.disciplines, ride.disciplineId)],
    ['Indoor', (ride) => (ride.isIndoor ? 'Yes' : 'No')],
    ['Ride time (min)', (ride) => convertToMinutes(ride.totals.rideDurationSec)],
    ...GAIT_HEADINGS.map(([gait, heading]): Column => [
      `${heading} (min)`,
      (ride) => convertToMinutes(ride.totals.durationSecByGait[gait]),
    ]),
    ...createDistanceColumns(units),
    ['Average heart rate (bpm)', (ride) => ride.averageHeartRateBpm],
    ['Maximum heart rate (bpm)', (ride) => ride.maxHeartRateBpm],
    ['Calories (kcal)', (ride) => ride.energyKcal],
    ...createWeatherColumns(units),
    ['Rating', (ride) => ride.rating],
    ['Notes', (ride) => ride.notes],
    ['Work on next time', (ride) => ride.nextRideGoal],
  ];
  return [
    columns.map(([heading]) => heading),
    ...rides.map((ride) => columns.map(([, getCell]) => getCell(ride))),
  ];
}
