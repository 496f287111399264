/**
 * Returns each value's share as a whole percentage, by the largest remainder method, so that the
 * shares total 100. All shares are 0 when the values total 0.
 */
export function calculatePercentages(values: readonly number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total <= 0) return values.map(() => 0);

  const shares = values.map((value) => {
    const exactPercent = (value / total) * 100;
    return { percent: Math.floor(exactPercent), remainder: exactPercent % 1 };
  });
  const missingPercent = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const sharesByRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of sharesByRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares.map((share) => share.percent);
}
