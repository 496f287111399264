import type { Period } from '@/domain/stats/period';
import type { StatsMeasure } from '@/domain/stats/stats';
import { getLastDate, type DateRange } from '@/domain/time/dateRange';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/domain/time/duration';
import { getDayOfMonth, getYearText } from '@/domain/time/localDate';
import { convertToMeters } from '@/domain/units/conversions';
import type { Formatter } from '@/ui/format/createFormatter';

const STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** A taller bar puts the axis in hours. */
const MAX_MINUTE_AXIS_SEC = 100 * SECONDS_PER_MINUTE;
/** With more bars than this, only some are labeled. */
const MAX_LABEL_COUNT = 5;

export interface ValueAxis {
  /** In seconds or meters. */
  maxValue: number;
  /** For the top, the middle and the base. */
  labels: string[];
}

/** The smallest round whole number that is at least `minStep`. */
function findRoundStep(minStep: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const steps = STEP_MANTISSAS.map((mantissa) => mantissa * magnitude);
    const step = steps.find((candidate) => Number.isInteger(candidate) && candidate >= minStep);
    if (step !== undefined) return step;
  }
}

function getAxisUnit(
  largestValue: number,
  measure: StatsMeasure,
  { distanceUnit }: Formatter,
): { label: string; size: number } {
  if (measure === 'distanceM') return { label: distanceUnit, size: convertToMeters(1, distanceUnit) };
  return largestValue <= MAX_MINUTE_AXIS_SEC
    ? { label: 'min', size: SECONDS_PER_MINUTE }
    : { label: 'h', size: SECONDS_PER_HOUR };
}

/** Three gridlines at round values of the rider's unit, the top one at or above `largestValue`. */
export function getValueAxis(largestValue: number, measure: StatsMeasure, formatter: Formatter): ValueAxis {
  const unit = getAxisUnit(largestValue, measure, formatter);
  const step = findRoundStep(largestValue / unit.size / 2);
  return {
    maxValue: 2 * step * unit.size,
    labels: [2 * step, step, 0].map((value) => `${formatter.formatNumber(value)} ${unit.label}`),
  };
}

function formatDayNumbers(bar: DateRange): string {
  const firstDay = getDayOfMonth(bar.startDate);
  const lastDay = getDayOfMonth(getLastDate(bar));
  return firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`;
}

/** The text under each bar, or `null` where there is no room for one. */
export function getBarLabels(
  period: Period,
  bars: readonly DateRange[],
  { formatDate }: Formatter,
): (string | null)[] {
  if (period.kind === 'week') return bars.map((bar) => formatDate(bar.startDate, 'weekdayShort'));
  if (period.kind === 'month') return bars.map(formatDayNumbers);
  if (period.kind === 'year') return bars.map((bar) => formatDate(bar.startDate, 'monthNarrow'));

  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  return bars.map((bar, barIndex) => {
    if ((bars.length - 1 - barIndex) % labelInterval !== 0) return null;
    return period.barUnit === 'year' ? getYearText(bar.startDate) : formatDate(bar.startDate, 'monthShort');
  });
}
