/** The median of the values added in the last `windowMs`. */
export class MovingMedian {
  private readonly timestampsMs: number[] = [];
  private readonly values: number[] = [];
  private readonly sortedValues: number[] = [];
  private median = 0;

  constructor(private readonly windowMs: number) {}

  /** Returns the new median. `timestampMs` must ascend. */
  addValue(timestampMs: number, value: number): number {
    const { timestampsMs, values, sortedValues } = this;
    while ((timestampsMs[0] ?? Infinity) <= timestampMs - this.windowMs) {
      timestampsMs.shift();
      sortedValues.splice(sortedValues.indexOf(values.shift() ?? 0), 1);
    }
    timestampsMs.push(timestampMs);
    values.push(value);

    let index = 0;
    while ((sortedValues[index] ?? Infinity) < value) index++;
    sortedValues.splice(index, 0, value);

    // Of two middle values, the one nearer the previous median: their mean would let a spike through.
    const lower = sortedValues[(sortedValues.length - 1) >> 1] ?? value;
    const upper = sortedValues[sortedValues.length >> 1] ?? value;
    this.median = this.median - lower <= upper - this.median ? lower : upper;
    return this.median;
  }
}
