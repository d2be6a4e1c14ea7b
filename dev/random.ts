export interface Random {
  /** From 0 up to, but excluding, 1. */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  /** With a `skew` above 1, earlier items are likelier. */
  pickItem<Item>(items: readonly Item[], skew?: number): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park–Miller generator. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextFraction = (): number =>
    (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  return {
    nextFraction,
    nextInteger: (minimum, maximum) =>
      minimum + Math.floor(nextFraction() * (maximum - minimum + 1)),
    pickItem: (items, skew = 1) =>
      items[Math.floor(nextFraction() ** skew * items.length)],
  };
}
