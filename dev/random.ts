import { randomLcg, randomUniform } from 'd3-random';

/** Returns a number from `min`, inclusive, to `max`, exclusive. */
export type RandomGenerator = (min: number, max: number) => number;

export function createRandomGenerator(seed: number): RandomGenerator {
  const createUniform = randomUniform.source(randomLcg(seed * 7919));
  return (min, max) => createUniform(min, max)();
}
