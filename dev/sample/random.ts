export type Random = () => number;

/** Returns a repeatable source of numbers from 0 to 1: the Park–Miller generator. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_919_993) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickItem<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
