const MODULUS = 2 ** 32;
const WEYL_INCREMENT = 0x9e3779b9;

/** A deterministic generator: a Weyl sequence passed through the MurmurHash3 finalizer. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Uniform in [0, 1). */
  getFraction(): number {
    this.state = (this.state + WEYL_INCREMENT) | 0;
    let hash = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / MODULUS;
  }

  /** Uniform in [minimum, maximum). */
  getNumber(minimum: number, maximum: number): number {
    return minimum + (maximum - minimum) * this.getFraction();
  }

  /** Uniform in minimum..maximum, both included. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getNumber(minimum, maximum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Standard normal, by the Box-Muller transform. */
  getGaussian(): number {
    return Math.sqrt(-2 * Math.log(1 - this.getFraction())) * Math.cos(2 * Math.PI * this.getFraction());
  }

  getElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.getInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }
}
