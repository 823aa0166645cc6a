import { MersenneTwister19937, Random } from 'random-js';

/** A generator that gives the same draws for the same subject, whatever else has been drawn. */
export function chanceFor(...subject: (string | number)[]): Random {
  return new Random(MersenneTwister19937.seedWithArray([...Buffer.from(subject.join('/'))]));
}
