import type { TimeLeft } from '../goal/index.ts';
import type { Memory } from './memory.ts';

/** A card or an emergency drill. */
export interface Item {
  id: string;
  /** How long one answer takes. */
  seconds: number;
  /** A memory item or a limitation. */
  vital: boolean;
}

export function totalSeconds(items: readonly Item[]): number {
  return items.reduce((sum, { seconds }) => sum + seconds, 0);
}

/** All that the planner knows. There is no schedule to fall behind: each run starts from this. */
export interface Student {
  /** In the order in which new items should be met. */
  items: readonly Item[];
  memories: ReadonlyMap<string, Memory>;
  time: TimeLeft;
  now: number;
}
