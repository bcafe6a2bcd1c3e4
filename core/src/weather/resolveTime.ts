import { HOUR, MINUTE } from '../time/index.ts';

/**
 * The instant nearest to `near` that `DDHH` or `DDHHmm` can mean, since reports name no month or
 * year. Hour 24 is the end of its day. Null if the digits are no time.
 */
export function resolveTime(digits: string, near: Date): number | null {
  const [day = 0, hour = 0, minute = 0] = digits.match(/\d\d/g)?.map(Number) ?? [];
  if (hour > 24 || minute > 59) return null;
  const [nearest = null] = [-1, 0, 1]
    .map((months) => new Date(Date.UTC(near.getUTCFullYear(), near.getUTCMonth() + months, day)))
    .filter((midnight) => midnight.getUTCDate() === day)
    .map((midnight) => midnight.getTime() + hour * HOUR + minute * MINUTE)
    .sort((a, b) => Math.abs(a - near.getTime()) - Math.abs(b - near.getTime()));
  return nearest;
}
