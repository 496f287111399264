import type { TimeRange } from './duration';

/** Looks up ascending, non-overlapping ranges in amortized constant time. Queried timestamps must not decrease. */
export class RangeCursor<Range extends TimeRange> {
  private index = 0;

  constructor(private readonly ranges: readonly Range[]) {}

  findRange(timestampMs: number): Range | null {
    const range = this.skipEndedRanges(timestampMs);
    return range && range.startTimestampMs <= timestampMs ? range : null;
  }

  /** The first start or end of a range after `timestampMs`, or `Infinity`. */
  findNextBoundaryMs(timestampMs: number): number {
    const range = this.skipEndedRanges(timestampMs);
    if (!range) return Infinity;
    return range.startTimestampMs > timestampMs ? range.startTimestampMs : range.endTimestampMs;
  }

  private skipEndedRanges(timestampMs: number): Range | undefined {
    let range = this.ranges[this.index];
    while (range && range.endTimestampMs <= timestampMs) range = this.ranges[++this.index];
    return range;
  }
}
