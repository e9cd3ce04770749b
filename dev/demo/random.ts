export interface Random {
  /** Uniform in [min, max). */
  pickNumber(min: number, max: number): number;
  /** Uniform in [min, max]. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same `seed` gives the same data on every machine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function pickNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function pickInteger(min: number, max: number): number {
    return Math.floor(pickNumber(min, max + 1));
  }

  return {
    pickNumber,
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)]!,
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
