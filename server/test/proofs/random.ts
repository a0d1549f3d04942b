import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function seeded(seed) {
  let draws = 0;
  const next = () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUIntBE(0, 6) / 2 ** 48;
  const below = limit => Math.floor(next() * limit);
  const pick = list => list[below(list.length)];
  return {
    below,
    pick,
    chance: odds => next() < odds,
    /** Picks a key of `weights`. */
    weighted: weights => pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
