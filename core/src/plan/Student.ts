import type { Memory } from './memory.ts';

/** A card or an emergency drill. */
export interface Item {
  id: string;
  /** How long one answer takes. */
  seconds: number;
  /** A memory item or a limitation. */
  vital: boolean;
}

export interface TimeLeft {
  /** Calendar days to the checkride: 0 on the day itself, and null without a date. */
  days: number | null;
  secondsPerDay: number;
  /** What remains of today's time. */
  secondsToday: number;
}

/** All that the planner knows. There is no schedule to fall behind: each run starts from this. */
export interface Student {
  /** In the order in which new items should be met. */
  items: readonly Item[];
  memories: ReadonlyMap<string, Memory>;
  time: TimeLeft;
  now: number;
}
