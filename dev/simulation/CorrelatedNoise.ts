import type { SeededRandom } from './SeededRandom';

/** A first-order Gauss-Markov process sampled once a second: the usual model of GPS error. */
export class CorrelatedNoise {
  private value: number;
  private readonly correlation: number;

  constructor(
    private readonly random: SeededRandom,
    private readonly standardDeviation: number,
    correlationTimeSec: number,
  ) {
    this.correlation = Math.exp(-1 / correlationTimeSec);
    this.value = standardDeviation * random.getGaussian();
  }

  getNextValue(): number {
    const innovation =
      this.standardDeviation * Math.sqrt(1 - this.correlation ** 2) * this.random.getGaussian();
    this.value = this.correlation * this.value + innovation;
    return this.value;
  }
}
