import { createHash } from 'node:crypto';
import { randomLcg, randomNormal } from 'd3-random';

export type Random = { uniform: () => number; normal: () => number };

/** The same parts always give the same numbers. */
export function seededRandom(...parts: (string | number)[]): Random {
  const digest = createHash('sha1').update(parts.join(' ')).digest();
  const uniform = randomLcg(digest.readUInt32BE() / 2 ** 32);
  return { uniform, normal: randomNormal.source(uniform)() };
}
