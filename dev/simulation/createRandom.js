import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export default function createRandom(seed) {
  // The jump separates the first values of consecutive seeds.
  const generator = xoroshiro128plus(seed).jump();
  const getInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  const pickItem = (items) => (items.length ? items[getInteger(0, items.length - 1)] : undefined);
  /** Takes an object from name to integer weight, and returns a name. */
  const pickWeighted = (weights) =>
    pickItem(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
  return { getInteger, pickItem, pickWeighted };
}
