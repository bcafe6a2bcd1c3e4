import { capitalise } from '../describeConditions.ts';
import { CONDITION_RULES } from './conditionRules.ts';
import { REMARK_RULES } from './remarkRules.ts';
import type { Explanation, Rule } from './Rule.ts';
import { STRUCTURE_RULES } from './structureRules.ts';

interface ExplainedGroup {
  /** Exactly as in the report. Joined by spaces, the groups make up all of it. */
  text: string;
  /** Null for free text and local codes. */
  explanation: Explanation | null;
}

const BODY_RULES = [...STRUCTURE_RULES, ...CONDITION_RULES];

/** The US and its territories. Elsewhere the same remark can mean something else. */
const US_STATION = /\b(K\w{3}|P[AFGHOP]\w\w|T[IJ]\w\w|NSTU) \d{6}Z/;

/** A METAR or TAF, cut into groups, each with its meaning in plain words. Never throws. */
export function explainReport(raw: string): ExplainedGroup[] {
  const groups: ExplainedGroup[] = [];
  let rules: readonly Rule[] = BODY_RULES;
  for (let rest = raw.replace(/\s+/g, ' ').trim(); rest;) {
    const group = explainNext(rest, rules);
    groups.push(isStrayNumber(group, groups.at(-1)) ? { ...group, explanation: null } : group);
    if (group.text === 'RMK') rules = US_STATION.test(raw) ? REMARK_RULES : [];
    rest = rest.slice(group.text.length + 1);
  }
  return groups;
}

/** Four digits are a visibility, but not after free text, a correction's mark or the temperature. */
function isStrayNumber({ text }: ExplainedGroup, before: ExplainedGroup | undefined): boolean {
  return /^\d{4}$/.test(text) && (!before?.explanation || /^(COR|M?\d\d\/)/.test(before.text));
}

function explainNext(text: string, rules: readonly Rule[]): ExplainedGroup {
  for (const { pattern, explain } of rules) {
    const match = pattern.exec(text);
    const found = match && explain(...match.slice(1).map((capture = '') => capture));
    if (found)
      return { text: match[0], explanation: { ...found, meaning: capitalise(found.meaning) } };
  }
  return { text: text.split(' ', 1).join(), explanation: null };
}
