import { expect, test } from 'vitest';

import { remember } from './memory.ts';
import { assessReadiness } from './readiness.ts';

const NOW = Date.UTC(2027, 0, 7);
const card = (id, sport) => ({ id, tasks: { sport, private: 'PA.I.A' } });
const cards = [
  card('a', 'I.A'),
  card('b', 'I.A'),
  card('c', 'I.B'),
  card('d', 'IV.A'),
  card('e', 'IV.B'),
];
const tasks = [
  { code: 'I.A', title: 'Documents', area: 'Preflight', ground: true },
  { code: 'I.B', title: 'Airworthiness', area: 'Preflight', ground: true },
  { code: 'IV.A', title: 'Takeoff', area: 'Takeoffs and Landings', ground: false },
  { code: 'IV.B', title: 'Landing', area: 'Takeoffs and Landings', ground: false },
  { code: 'V.A', title: 'Steep Turns', area: 'Maneuvers', ground: false },
];

const assess = (answers, daysToExam = 10) =>
  assessReadiness({
    syllabus: { decks: [{ cards }], procedureIds: ['fire'], ownCardIds: ['mine'] },
    certificate: 'sport',
    standard: { tasks },
    memories: new Map(
      Object.entries(answers).map(([id, correct]) => [
        id,
        remember(undefined, { kind: 'recall', correct, at: NOW }),
      ]),
    ),
    daysToExam,
    now: NOW,
  });

test('unseen cards count as unknown', () => {
  const [halfSeen, allSeen] = assess({ a: true, c: true }).groundTasks;

  expect(assess({}).overall).toMatchObject({ recall: 0, seen: 0, total: 6 });
  expect(allSeen.recall).toBeGreaterThan(0.5);
  expect(halfSeen).toMatchObject({ recall: allSeen.recall / 2, seen: 1, practiceIds: ['b', 'a'] });
});

test('flight tasks are scored by area, and an area without cards is left out', () => {
  expect(assess({}).flightAreas).toMatchObject([{ title: 'Takeoffs and Landings', total: 2 }]);
});

test('a later date expects less', () => {
  expect(assess({ a: true }, 60).overall.recall).toBeLessThan(
    assess({ a: true }, 5).overall.recall,
  );
});

test('a card missed on exam morning is not taken as known', () => {
  expect(assess({ c: false }, 0).weakest[0].recall).toBeLessThan(0.6);
});

test('the weakest are seen cards, own ones too, but not drills or cards that are gone', () => {
  const { weakest } = assess({ a: true, mine: false, fire: false, deleted: false });
  expect(weakest.map(({ id }) => id)).toEqual(['mine', 'a']);
});
