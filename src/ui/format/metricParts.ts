/** One figure with its unit. "47 h 30 min" has two parts, and a count has no unit. */
export interface MetricPart {
  value: string;
  unit?: string;
}

export function joinMetricParts(parts: readonly MetricPart[]): string {
  return parts.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');
}
