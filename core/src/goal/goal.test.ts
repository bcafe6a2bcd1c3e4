import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { addDays, dayOf, timeOfDay } from '../time/index.ts';
import { minutesNeeded, reminderTimes, secondsBeforeExam, timeLeft } from './index.ts';

/** 18:00 on March 12 in Los Angeles, where clocks go forward on the 14th. */
const NOW = Date.parse('2027-03-13T02:00Z');
const goal = (examDate, minutesPerDay = null) => ({ certificate: null, examDate, minutesPerDay });

beforeEach(() => void vi.stubEnv('TZ', 'America/Los_Angeles'));
afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['2027-03-20', 8],
  ['2027-03-13', 1],
  ['2027-03-12', 0],
  ['2027-03-11', null],
  [null, null],
])('the date %s is %s days away', (examDate, days) => {
  expect(timeLeft(goal(examDate), 0, NOW)).toEqual({ days, secondsPerDay: 900, secondsToday: 900 });
});

test('days are counted on the calendar of wherever the student is', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(timeLeft(goal('2027-03-20'), 0, NOW).days).toBe(7);
});

test('the minutes that it names are enough, and five fewer are not', async () => {
  const workloads = fc.record({ unseenSeconds: fc.nat(50_000), secondsStudiedToday: fc.nat(5000) });
  await fc.assert(
    fc.property(fc.nat(60), workloads, (days, workload) => {
      const date = addDays(dayOf(NOW), days);
      const suffices = (minutes) =>
        secondsBeforeExam(timeLeft(goal(date, minutes), workload.secondsStudiedToday, NOW)) >=
        workload.unseenSeconds;
      const needed = minutesNeeded(goal(date, 10), workload, NOW);

      expect(needed === null).toBe(suffices(10));
      if (needed !== null) expect([suffices(needed - 5), suffices(needed)]).toEqual([false, true]);
    }),
  );
});

const remindersFor = (time, examDate, secondsStudied = 0) =>
  reminderTimes(time, timeLeft(goal(examDate), secondsStudied, NOW), NOW).map(
    ({ at, daysToExam }) => `${dayOf(at)} ${timeOfDay(at)} ${daysToExam}`,
  );

test('reminders keep their time through a change of clocks, and end on the eve', () => {
  expect(remindersFor('19:30', '2027-03-15')).toEqual([
    '2027-03-12 19:30 3',
    '2027-03-13 19:30 2',
    '2027-03-14 19:30 1',
  ]);
});

test('there is no reminder today once its time has passed or the study is done', () => {
  expect(remindersFor('08:00', '2027-03-14')).toEqual(['2027-03-13 08:00 1']);
  expect(remindersFor('19:30', '2027-03-14', 900)).toEqual(['2027-03-13 19:30 1']);
});

test('without a date, reminders run a month ahead', () => {
  expect(remindersFor('19:30', null)).toHaveLength(30);
});
