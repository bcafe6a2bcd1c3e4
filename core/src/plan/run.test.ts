import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { minutesNeeded, timeLeft } from '../goal/index.ts';
import { seededRandom } from '../random/index.ts';
import { addDays, DAY, dayOf } from '../time/index.ts';
import { remember } from './memory.ts';
import { answerItem, planRun, skipItem } from './run.ts';
import { totalSeconds } from './Student.ts';
import { itemsOf } from './syllabus.ts';

const NOW = new Date(2027, 0, 7, 12).getTime();
const ids = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
const deck = (id, count) => ({ id, cards: ids(id, count).map((cardId) => ({ id: cardId })) });
const course = ({ limitations = 0, others = 0, drills = 0, own = 0 }) =>
  itemsOf({
    decks: [deck('other', others), deck('limitations', limitations)],
    procedureIds: ids('drill', drills),
    ownCardIds: ids('own', own),
  });
const timeOf = (days, minutes) => ({
  days,
  secondsPerDay: 60 * minutes,
  secondsToday: 60 * minutes,
});
const answered = (correct, at) => remember(undefined, { kind: 'recall', correct, at });

const courses = fc
  .record({ limitations: fc.nat(27), others: fc.nat(150), drills: fc.nat(9), own: fc.nat(40) })
  .map(course);
const answerers = fc.tuple(fc.integer(), fc.nat(10)).map(([seed, skill]) => () => {
  const random = seededRandom(seed);
  return () => random() < skill / 10;
});

/** Plays a run to its end, adds its answers to the memories, and gives what it asked. */
function play(student, isRight) {
  const asked = [];
  for (let run = planRun(student); run.item;) {
    const { item } = run;
    const review = {
      kind: 'recall',
      correct: isRight(item),
      at: student.now + 1000 * totalSeconds(asked),
    };
    asked.push(item);
    run = answerItem(run, review);
    student.memories.set(item.id, remember(student.memories.get(item.id), review));
  }
  return asked;
}

test('with the minutes that the plan asks for, everything is seen before the date', async () => {
  await fc.assert(
    fc.property(courses, fc.integer({ min: 1, max: 12 }), answerers, (items, days, answerer) => {
      const chosen = { examDate: addDays(dayOf(NOW), days), minutesPerDay: 5 };
      const workload = { unseenSeconds: totalSeconds(items), secondsStudiedToday: 0 };
      const goal = { ...chosen, minutesPerDay: minutesNeeded(chosen, workload, NOW) ?? 5 };
      const memories = new Map();
      const isRight = answerer();
      for (let now = NOW; now < NOW + days * DAY; now += DAY) {
        play({ items, memories, time: timeLeft(goal, 0, now), now }, isRight);
      }
      expect(memories.size).toBe(items.length);
    }),
  );
});

test('a run keeps to its time after any absence, with any date, and with the clock set back', async () => {
  const daysAway = fc.integer({ min: -400, max: 400 });
  await fc.assert(
    fc.property(
      courses,
      fc.option(fc.nat(2000)),
      daysAway,
      answerers,
      (items, days, away, answerer) => {
        const student = { items, memories: new Map(), time: timeOf(days, 10), now: NOW };
        play(student, answerer());
        const later = { ...student, now: NOW + away * DAY };

        expect(planRun(later).candidates.every(({ gain }) => Number.isFinite(gain))).toBe(true);
        const seconds = totalSeconds(play(later, answerer()));
        expect(seconds).toBeGreaterThanOrEqual(Math.min(600, totalSeconds(items)));
        expect(seconds).toBeLessThan(660);
      },
    ),
  );
});

test('nothing else is asked until every memory item and limitation has been', async () => {
  await fc.assert(
    fc.property(courses, fc.option(fc.nat(60)), answerers, (items, days, answerer) => {
      const asked = play(
        { items, memories: new Map(), time: timeOf(days, 90), now: NOW },
        answerer(),
      );
      const firstOther = asked.findIndex(({ vital }) => !vital);
      expect(new Set(firstOther < 0 ? asked : asked.slice(0, firstOther))).toEqual(
        new Set(items.filter(({ vital }) => vital)),
      );
    }),
  );
});

test('a run mixes drills, decks and the student’s own cards', () => {
  const items = course({ limitations: 6, drills: 2, others: 100, own: 5000 });
  const asked = play({ items, memories: new Map(), time: timeOf(20, 6), now: NOW }, () => true);
  expect(asked.map(({ id }) => id.slice(0, 3)).join(' ')).toBe(
    'lim lim lim dri lim lim lim dri oth own oth own oth own',
  );
});

test('only a missed card comes back in the same run, and not at once', () => {
  const student = {
    items: course({ others: 12 }),
    memories: new Map(),
    time: timeOf(7, 15),
    now: NOW,
  };
  const asked = play(student, ({ id }) => id !== 'other-2').map(({ id }) => id);

  expect(new Set(asked.filter((id, index) => asked.indexOf(id) < index))).toEqual(
    new Set(['other-2']),
  );
  expect(asked.indexOf('other-2', 3) - 2).toBeGreaterThan(5);
});

test('the weakest card is found among thousands', () => {
  const items = course({ own: 3000 });
  const memories = new Map(items.map(({ id }) => [id, answered(id !== 'own-2900', NOW - 2 * DAY)]));
  expect(planRun({ items, memories, time: timeOf(3, 15), now: NOW }).item.id).toBe('own-2900');
});

test('limitations are still reviewed when there is no hope of seeing everything', () => {
  const items = course({ limitations: 5, own: 5000 });
  const memories = new Map(ids('limitations', 5).map((id) => [id, answered(false, NOW - DAY)]));
  const asked = play({ items, memories, time: timeOf(5, 10), now: NOW }, () => true);
  expect(asked.filter(({ vital }) => vital)).toHaveLength(5);
});

test('a skipped item costs no time and does not return, and earlier states stay whole', () => {
  const first = planRun({
    items: course({ drills: 2 }),
    memories: new Map(),
    time: timeOf(null, 5),
    now: NOW,
  });
  const copy = structuredClone(first);
  const second = skipItem(first);

  expect(second).toMatchObject({ item: { id: 'drill-1' }, secondsLeft: 300 });
  expect(answerItem(second, { kind: 'drill', correct: true, at: NOW }).item).toBeNull();
  answerItem(first, { kind: 'drill', correct: false, at: NOW });
  expect(first).toEqual(copy);
});
