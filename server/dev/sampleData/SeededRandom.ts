const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same positive `state` gives the same sequence on every machine. */
export class SeededRandom {
  #state: number;

  constructor(state: number) {
    this.#state = state;
  }

  getFloat(min = 0, max = 1): number {
    this.#state = (this.#state * MULTIPLIER) % MODULUS;
    return min + (this.#state / MODULUS) * (max - min);
  }

  /** Both limits are inclusive. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getFloat(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error("items must not be empty");
    return item;
  }
}
