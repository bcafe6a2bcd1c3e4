import { SECONDS_PER_ANSWER, secondsBeforeExam } from '../goal/index.ts';
import { horizonOf, lookAhead, type Horizon } from './lookAhead.ts';
import { daysSince, fsrs, remember, type Memory, type QuickMisses, type Review } from './memory.ts';
import { totalSeconds, type Item, type Student } from './Student.ts';

/** Missing a memory item or a limitation is taken to be as bad as missing this many others. */
const VITAL_WEIGHT = 4;
/** A missed item comes back no sooner than after this many others. */
const REPEAT_GAP = 5;
const MAX_TURNS = 4;
const MIN_SHORTLIST = 300;

interface Seen {
  item: Item;
  memory: Memory;
}

interface Candidate extends Seen {
  gain: number;
  /** How often this run has asked it. */
  turns: number;
  /** How many answers the run must have had before it is asked. */
  notBefore: number;
}

/** Today's study. Each answer gives a new run and leaves the old one whole, to undo to. */
export interface Run {
  /** What to ask now, or null when the run is over. */
  item: Item | null;
  secondsLeft: number;
  answers: number;
  /** Items that have been seen, best first. */
  candidates: readonly Candidate[];
  unseen: readonly Item[];
  gainOfNew: number;
  /** How much of the time left must go to new items, if all are to be seen by the date. */
  secondsOwedToNew: number;
  horizon: Horizon;
  quickMisses: QuickMisses;
}

const weightOf = (item: Item): number => (item.vital ? VITAL_WEIGHT : 1);
const byGain = (a: { gain: number }, b: { gain: number }): number => b.gain - a.gain;

export function planRun({ items, memories, time, now }: Student): Run {
  const seen: Seen[] = [];
  const unseen: Item[] = [];
  const quickMisses = { expected: 0, actual: 0 };
  for (const item of items) {
    const memory = memories.get(item.id);
    if (memory) {
      seen.push({ item, memory });
      quickMisses.expected += memory.quickMisses.expected;
      quickMisses.actual += memory.quickMisses.actual;
    } else {
      unseen.push(item);
    }
  }

  const horizon = horizonOf(time.days, totalSeconds(items) / time.secondsPerDay);
  const { gainOfNew, gainOfReview } = lookAhead(horizon, quickMisses);
  const shareOfNew = totalSeconds(unseen) / secondsBeforeExam(time);

  return withNextItem({
    secondsLeft: time.secondsToday,
    answers: 0,
    candidates: shortlist(seen, time.secondsToday, now)
      .map(({ item, memory }) => {
        const gain = weightOf(item) * gainOfReview(memory.state, daysSince(memory, now));
        return { item, memory, gain, turns: 0, notBefore: 0 };
      })
      .sort(byGain),
    unseen: [...unseen.filter(({ vital }) => vital), ...unseen.filter(({ vital }) => !vital)],
    gainOfNew: gainOfNew(),
    // When not everything can be seen anyway, racing through it would only starve the reviews.
    secondsOwedToNew: shareOfNew <= 1 ? shareOfNew * time.secondsToday : 0,
    horizon,
    quickMisses,
  });
}

/** Takes in the answer to `run.item`, and chooses what follows. */
export function answerItem(run: Run, review: Review): Run {
  const { item } = run;
  if (item === null) return run;
  const before = run.candidates.find((candidate) => candidate.item === item);
  const memory = remember(before?.memory, review);
  const change = (key: keyof QuickMisses): number =>
    memory.quickMisses[key] - (before?.memory.quickMisses[key] ?? 0);
  const quickMisses = {
    expected: run.quickMisses.expected + change('expected'),
    actual: run.quickMisses.actual + change('actual'),
  };

  const answers = run.answers + 1;
  const turns = (before?.turns ?? 0) + 1;
  const candidates = run.candidates.filter((candidate) => candidate !== before);
  // What was right at the first try is not asked again.
  if (turns < MAX_TURNS && (turns > 1 || !review.correct)) {
    const gain = weightOf(item) * lookAhead(run.horizon, quickMisses).gainOfRepeat(memory.state);
    candidates.push({ item, memory, gain, turns, notBefore: answers + REPEAT_GAP });
    candidates.sort(byGain);
  }

  return withNextItem({
    ...run,
    secondsLeft: run.secondsLeft - item.seconds,
    answers,
    candidates,
    unseen: before ? run.unseen : run.unseen.slice(1),
    secondsOwedToNew: run.secondsOwedToNew - (before ? 0 : item.seconds),
    quickMisses,
  });
}

/** Leaves `run.item` out of this run, at no cost in time. */
export function skipItem(run: Run): Run {
  return withNextItem({
    ...run,
    candidates: run.candidates.filter(({ item }) => item !== run.item),
    unseen: run.unseen.filter((item) => item !== run.item),
  });
}

function withNextItem(run: Omit<Run, 'item'>): Run {
  return { ...run, item: run.secondsLeft > 0 ? chooseItem(run) : null };
}

function chooseItem(run: Omit<Run, 'item'>): Item | null {
  const [fresh] = run.unseen;
  const best = run.candidates.find(
    ({ item, notBefore }) => notBefore <= run.answers && (item.vital || !fresh?.vital),
  );
  if (!fresh || !best) return fresh ?? best?.item ?? null;
  const owed = run.secondsOwedToNew > Math.max(0, run.secondsLeft - best.item.seconds);
  return owed || weightOf(fresh) * run.gainOfNew > best.gain ? fresh : best.item;
}

/** Looking ahead is costly, so only the weakest get it: twice as many as the run could ask. */
function shortlist(seen: Seen[], seconds: number, now: number): Seen[] {
  const size = Math.max(MIN_SHORTLIST, (2 * seconds) / SECONDS_PER_ANSWER.recall);
  if (seen.length <= size) return seen;
  return seen
    .map((entry) => {
      const { retrievability } = fsrs.curve(daysSince(entry.memory, now), entry.memory.state);
      return { entry, gain: weightOf(entry.item) * (1 - retrievability) };
    })
    .sort(byGain)
    .slice(0, size)
    .map(({ entry }) => entry);
}
