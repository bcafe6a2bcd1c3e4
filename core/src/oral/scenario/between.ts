import type { Random } from '../../random/index.ts';

/** From `min` to `max`, both included, in steps. */
export function between(min: number, max: number, random: Random, step = 1): number {
  return min + step * Math.floor(random() * (Math.floor((max - min) / step) + 1));
}
