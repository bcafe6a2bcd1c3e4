import { type Certificate, type Standard } from '../content/index.ts';
import { daysSince, fsrs, type Memory } from './memory.ts';
import type { Syllabus } from './syllabus.ts';

const DAYS_WITHOUT_DATE = 7;
const PRACTICE_SIZE = 20;

/** Cards or drills that are scored together. */
export interface Topic {
  title: string;
  /** The task's code in the standard, if this is one task. */
  code?: string;
  /** The mean expected recall from 0 to 1, with whatever is unseen counted as 0. */
  recall: number;
  seen: number;
  total: number;
  /** A sitting's worth: the weakest, unseen ones included. */
  practiceIds: string[];
}

export interface Readiness {
  /** Every built-in card and drill. The student's own cards belong to no task, and stand apart. */
  overall: Topic;
  groundTasks: Topic[];
  /** Flight tasks have a card or two each, so they are scored by area of operation. */
  flightAreas: Topic[];
  memoryItems: Topic;
  ownCards: Topic;
  /** Cards that have been seen, weakest first. */
  weakest: { id: string; recall: number }[];
}

interface Assessment {
  syllabus: Syllabus;
  certificate: Certificate;
  standard: Standard;
  memories: ReadonlyMap<string, Memory>;
  daysToExam: number | null;
  now: number;
}

/** What would be recalled on exam day, or without a date in a week, with no further study. */
export function assessReadiness(assessment: Assessment): Readiness {
  const { syllabus, certificate, standard, memories, daysToExam, now } = assessment;
  const cards = syllabus.decks.flatMap((deck) => deck.cards);
  const cardIds = cards.map(({ id }) => id);

  const recalls = new Map<string, number>();
  for (const [id, memory] of memories) {
    // An answer read a minute ago is not yet learned, so at least a day is allowed to pass.
    const days = Math.max(1, daysSince(memory, now) + (daysToExam ?? DAYS_WITHOUT_DATE));
    recalls.set(id, fsrs.curve(days, memory.state).retrievability);
  }

  const weakestFirst = (ids: readonly string[]): Readiness['weakest'] =>
    ids.map((id) => ({ id, recall: recalls.get(id) ?? 0 })).sort((a, b) => a.recall - b.recall);

  function topic(title: string, ids: readonly string[]): Topic {
    const scored = weakestFirst(ids);
    return {
      title,
      recall: scored.reduce((sum, { recall }) => sum + recall, 0) / Math.max(1, ids.length),
      seen: ids.filter((id) => recalls.has(id)).length,
      total: ids.length,
      practiceIds: scored.slice(0, PRACTICE_SIZE).map(({ id }) => id),
    };
  }

  const idsUnder = ({ code }: { code: string }): string[] =>
    cards.filter(({ tasks }) => tasks?.[certificate] === code).map(({ id }) => id);
  const flightTasks = standard.tasks.filter(({ ground }) => !ground);

  return {
    overall: topic('Overall', [...cardIds, ...syllabus.procedureIds]),
    groundTasks: standard.tasks
      .filter(({ ground }) => ground)
      .map((task) => ({ ...topic(task.title, idsUnder(task)), code: task.code }))
      .filter(({ total }) => total > 0),
    flightAreas: [...new Set(flightTasks.map(({ area }) => area))]
      .map((area) =>
        topic(area, flightTasks.filter((task) => task.area === area).flatMap(idsUnder)),
      )
      .filter(({ total }) => total > 0),
    memoryItems: topic('Memory Items', syllabus.procedureIds),
    ownCards: topic('My Cards', syllabus.ownCardIds),
    weakest: weakestFirst(
      [...cardIds, ...syllabus.ownCardIds].filter((id) => recalls.has(id)),
    ).slice(0, PRACTICE_SIZE),
  };
}
