import { appliesTo, type Certificate } from '../../content/index.ts';
import { formatDate } from '../../time/index.ts';
import type { Finding } from '../../worksheet/index.ts';
import { lastValidDay } from './calendarMonths.ts';
import type { Checklist, ChecklistItem, Medical } from './checklistSchema.ts';

/** What the applicant has entered. Dates are `YYYY-MM-DD`, by item id. */
export interface ChecklistEntries {
  medical: Medical | null;
  ticked: string[];
  dates: Partial<Record<string, string | null>>;
}

export interface ReviewedItem extends ChecklistItem {
  ticked: boolean;
  date: string | null;
  /** How the date stands against the checkride, once there is a date. */
  expiry: Finding | null;
}

interface ChecklistReview {
  medical: Medical;
  groups: { title: string; items: ReviewedItem[] }[];
  total: number;
  /** Ticked, and not let down by its date. */
  ready: number;
  problems: ReviewedItem[];
}

interface Occasion {
  certificate: Certificate;
  today: string;
  examDay: string | null;
}

/** The usual way comes first. A driver's license alone serves only a sport pilot: 14 CFR 61.23. */
export const MEDICALS: Record<Certificate, [Medical, ...Medical[]]> = {
  sport: ['license', 'under40', 'from40', 'basicMed'],
  private: ['under40', 'from40', 'basicMed'],
};

function expiryOf(date: string, months: number, { today, examDay }: Occasion): Finding {
  if (date > today)
    return {
      standing: 'bad',
      text: 'That date is in the future. Enter the day on which it was done, not its expiry',
    };

  const lastDay = lastValidDay(date, months);
  const last = formatDate(lastDay);
  if (lastDay < today) return { standing: 'bad', text: `Ran out on ${last}` };
  if (examDay === null || examDay < today)
    return { standing: 'good', text: `Valid through ${last}` };
  if (lastDay < examDay)
    return { standing: 'bad', text: `Runs out on ${last}, before your checkride` };
  return lastDay === lastValidDay(examDay, 0)
    ? {
        standing: 'caution',
        text: `Valid through ${last}, so the checkride cannot slip into the next month`,
      }
    : { standing: 'good', text: `Valid through ${last}, which covers your checkride` };
}

/** The applicant's own checklist, with each date held against the checkride's. */
export function reviewChecklist(
  checklist: Checklist,
  entries: ChecklistEntries,
  occasion: Occasion,
): ChecklistReview {
  const medicals = MEDICALS[occasion.certificate];
  const medical = medicals.find((one) => one === entries.medical) ?? medicals[0];

  const review = (item: ChecklistItem): ReviewedItem => {
    const date = entries.dates[item.id] ?? null;
    const expiry =
      item.validity && date !== null ? expiryOf(date, item.validity.months, occasion) : null;
    return { ...item, ticked: entries.ticked.includes(item.id), date, expiry };
  };
  const groups = checklist.map(({ title, items }) => ({
    title,
    items: items
      .filter(
        (item) => appliesTo(item, occasion.certificate) && (item.medical ?? medical) === medical,
      )
      .map(review),
  }));

  const items = groups.flatMap((group) => group.items);
  const problems = items.filter(({ expiry }) => expiry?.standing === 'bad');
  const ready = items.filter((item) => item.ticked && !problems.includes(item)).length;
  return { medical, groups, total: items.length, ready, problems };
}
