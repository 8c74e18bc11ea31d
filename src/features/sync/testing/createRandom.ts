import { integer, noBias, sample } from 'fast-check';

export function createRandom(seed) {
  const values = sample(noBias(integer({ min: 0, max: 999_999 })), { seed, numRuns: 30_000 });
  const getInteger = (count) => values.pop() % count;
  return {
    getInteger,
    pickItem: (options) => options[getInteger(options.length)],
    getBoolean: (probability) => getInteger(1_000) < probability * 1_000,
  };
}
