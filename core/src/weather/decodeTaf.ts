import { applyChange, type Conditions } from './Conditions.ts';
import { readConditions } from './readConditions.ts';
import { resolveTime } from './resolveTime.ts';
import { groupsBefore, splitGroups } from './splitGroups.ts';

export interface TimeSpan {
  from: number;
  to: number;
}

export interface TafPeriod extends Conditions, TimeSpan {
  /** Null for the opening period. */
  change: 'FM' | 'BECMG' | 'TEMPO' | 'PROB' | null;
  probability: number | null;
  /** When a BECMG change is complete. */
  becomingBy: number | null;
}

export interface Taf {
  /** Null if the validity cannot be read. */
  valid: TimeSpan | null;
  /**
   * In the order of the text; none for a missing or cancelled forecast. BECMG periods inherit what
   * they do not state and last until the next lasting change. TEMPO and PROB hold only what they state.
   */
  periods: TafPeriod[];
  /** A change could not be placed in time, so `periods` is not the whole forecast. */
  incomplete: boolean;
}

const VALIDITY = /^(\d{4})\/(\d{4})Z?$/;
const CHANGE = /^(FM\d+Z?|BECMG|TEMPO|INTER|PROB\d\d)$/;
const END_OF_FORECAST = /^(RMK|TAF)\b/;
/** Notes at the end of a line hold winds and times that are not the period's. */
const START_OF_NOTE = /^(WND|AMD|COR|LAST|NEXT|AFT|TIL|LIMITED|AUTOMATED)$/;

/** Never throws: whatever cannot be read is null. `issuedAt` supplies the month and year. */
export function decodeTaf(raw: string, issuedAt: Date): Taf {
  const groups = splitGroups(raw);
  const validityAt = groupsBefore(groups, CHANGE).findIndex((group) => VALIDITY.test(group));
  const valid = readSpan(groups[validityAt], issuedAt);
  const body = groupsBefore(groups.slice(validityAt + 1), END_OF_FORECAST);
  if (!valid || /^(NIL|CNL)/.test(body[0] ?? '')) return { valid, periods: [], incomplete: false };

  const [opening = [], ...changes] = splitLines(body);
  let prevailing: TafPeriod = {
    ...readLine(opening),
    ...valid,
    change: null,
    probability: null,
    becomingBy: null,
  };
  const periods = [prevailing];
  for (const line of changes) {
    const period = readChange(line, prevailing, valid, issuedAt);
    if (!period || !fitsAfter(prevailing, period, valid)) continue;
    periods.push(period);
    if (isPrevailing(period)) {
      prevailing.to = period.from;
      prevailing = period;
    }
  }
  const lostKeyword = [opening, ...changes.map((line) => line.slice(3))]
    .flatMap((line) => groupsBefore(line, START_OF_NOTE))
    .some((group) => readSpan(group, issuedAt));
  return { valid, periods, incomplete: lostKeyword || periods.length <= changes.length };
}

/** A mistyped day puts a change outside the forecast, or before the change that it follows. */
function fitsAfter(prevailing: TafPeriod, period: TafPeriod, valid: TimeSpan): boolean {
  const inOrder = !isPrevailing(period) || !prevailing.change || period.from >= prevailing.from;
  return inOrder && period.from <= valid.to && (period.becomingBy ?? period.to) >= valid.from;
}

export function isPrevailing({ change }: TafPeriod): boolean {
  return change !== 'TEMPO' && change !== 'PROB';
}

/** One line for the opening period, then one for each change. `PROB30 TEMPO` is a single change. */
function splitLines(groups: readonly string[]): string[][] {
  const lines: string[][] = [[]];
  groups.forEach((group, index) => {
    if (CHANGE.test(group) && !groups[index - 1]?.startsWith('PROB')) lines.push([]);
    lines.at(-1)?.push(group);
  });
  return lines;
}

function readLine(line: readonly string[]): Conditions {
  return readConditions(groupsBefore(line, START_OF_NOTE));
}

function readChange(
  line: readonly string[],
  before: Conditions,
  valid: TimeSpan,
  issuedAt: Date,
): TafPeriod | null {
  const [keyword = '', second = ''] = line;
  const stated = { ...readLine(line), probability: null, becomingBy: null };

  if (keyword.startsWith('FM')) {
    const from = /^FM\d{6}Z?$/.test(keyword) ? resolveTime(keyword, issuedAt) : null;
    return from === null ? null : { ...stated, change: 'FM', from, to: valid.to };
  }

  const span = readSpan(
    line.slice(1, 3).find((group) => VALIDITY.test(group)),
    issuedAt,
  );
  if (!span) return null;
  if (keyword === 'BECMG') {
    const lasting = { from: span.from, to: valid.to, becomingBy: span.to };
    return { ...stated, ...applyChange(before, stated), ...lasting, change: 'BECMG' };
  }
  if (!keyword.startsWith('PROB')) return { ...stated, ...span, change: 'TEMPO' };
  const probability = Number(keyword.slice('PROB'.length));
  return { ...stated, ...span, change: CHANGE.test(second) ? 'TEMPO' : 'PROB', probability };
}

function readSpan(group: string | undefined, near: Date): TimeSpan | null {
  const [, start, end] = VALIDITY.exec(group ?? '') ?? [];
  if (!start || !end) return null;
  const [from, to] = [resolveTime(start, near), resolveTime(end, near)];
  return from === null || to === null || to < from ? null : { from, to };
}
