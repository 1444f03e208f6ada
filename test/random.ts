/** Returns an integer from 0 up to, but excluding, `bound`. */
export type Random = (bound: number) => number;

/** A linear congruential generator, so that one seed always gives one sequence. */
export function createRandom(seed: number): Random {
  // Spreads consecutive seeds, whose first values would otherwise be almost equal.
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (bound) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
}
