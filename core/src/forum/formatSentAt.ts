import { DAY, formatDate, HOUR, MINUTE } from '../time/index.ts';

/** `just now`, `5 min ago`, `3 h ago`, `2 d ago`, and after a week the date. */
export function formatSentAt(sentAt: number, now: number): string {
  const age = now - sentAt;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return age < 7 * DAY ? `${Math.floor(age / DAY)} d ago` : formatDate(sentAt);
}
