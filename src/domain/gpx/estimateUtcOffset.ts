const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const SOLAR_MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360;

/** Civil time is within these bounds of solar time almost everywhere. It leads by most in western Spain and China. */
const MAX_CIVIL_LAG_MIN = 60;
const MAX_CIVIL_LEAD_MIN = 180;

/** The phone's offset where it could apply at `longitude`. Otherwise solar time there, to the nearest hour. */
export function estimateUtcOffsetMin(longitude: number, phoneUtcOffsetMin: number): number {
  const solarOffsetMin = longitude * SOLAR_MINUTES_PER_DEGREE;
  const differenceMin = phoneUtcOffsetMin - solarOffsetMin;
  // A zone beside the date line can be a whole day from its solar time.
  const leadMin = differenceMin - Math.round(differenceMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  if (leadMin >= -MAX_CIVIL_LAG_MIN && leadMin <= MAX_CIVIL_LEAD_MIN) return phoneUtcOffsetMin;
  return Math.round(solarOffsetMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR + 0;
}
