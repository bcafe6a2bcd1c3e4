import { expect, test } from 'vitest';
import { examDayChecklist } from '../../../../app/src/catalog/examDayChecklist.ts';
import { lastValidDay } from './calendarMonths.ts';
import { reviewChecklist } from './reviewChecklist.ts';

const review = (entries = {}, occasion = {}) =>
  reviewChecklist(
    examDayChecklist,
    { medical: null, ticked: [], dates: {}, ...entries },
    { certificate: 'sport', today: '2027-01-07', examDay: '2027-02-10', ...occasion },
  );
const itemsOf = ({ groups }) => groups.flatMap(({ items }) => items);
const idsOf = (reviewed) => itemsOf(reviewed).map(({ id }) => id);

test.each([
  ['2026-01-01', 12, '2027-01-31'],
  ['2026-01-31', 12, '2027-01-31'],
  ['2026-12-31', 2, '2027-02-28'],
  ['2026-02-10', 24, '2028-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
])('%s and %i calendar months run through %s', (day, months, last) => {
  expect(lastValidDay(day, months)).toBe(last);
});

test.each([
  ['condition-inspection', null, '2025-12-31', 'bad', 'Ran out on Dec 31, 2026'],
  [
    'condition-inspection',
    null,
    '2026-01-31',
    'bad',
    'Runs out on Jan 31, 2027, before your checkride',
  ],
  ['condition-inspection', null, '2026-02-01', 'caution', 'Valid through Feb 28, 2027'],
  ['elt-inspection', null, '2026-03-01', 'good', 'Valid through Mar 31, 2027'],
  ['transponder', null, '2025-03-15', 'good', 'Valid through Mar 31, 2027'],
  ['registration', null, '2020-06-03', 'good', 'Valid through Jun 30, 2027'],
  ['knowledge-test', null, '2025-01-20', 'bad', 'Runs out on Jan 31, 2027'],
  ['preparation', null, '2026-12-01', 'caution', 'Valid through Feb 28, 2027'],
  ['preparation', null, '2026-11-30', 'bad', 'Runs out on Jan 31, 2027'],
  ['medical-under-40', 'under40', '2022-05-05', 'good', 'Valid through May 31, 2027'],
  ['medical-from-40', 'from40', '2022-05-05', 'bad', 'Ran out on May 31, 2024'],
  ['basicmed-course', 'basicMed', '2025-05-05', 'good', 'Valid through May 31, 2027'],
  ['basicmed-exam', 'basicMed', '2023-05-05', 'good', 'Valid through May 31, 2027'],
  ['transponder', null, '2027-03-31', 'bad', 'in the future'],
])('%s (%s) dated %s is %s', (id, medical, date, standing, text) => {
  const item = itemsOf(review({ medical, dates: { [id]: date } })).find((one) => one.id === id);
  expect(item.expiry).toEqual({ standing, text: expect.stringContaining(text) });
});

test.each([null, '2026-06-01'])(
  'with a checkride date of %s, dates are held against today',
  (examDay) => {
    const reviewed = review(
      { dates: { transponder: '2025-01-02', 'elt-inspection': '2025-12-02' } },
      { examDay },
    );
    expect(reviewed.problems.map(({ id }) => id)).toEqual(['elt-inspection']);
  },
);

test('a tick does not make an expired item ready', () => {
  expect(
    review({ ticked: ['transponder', 'fee'], dates: { transponder: '2020-01-01' } }).ready,
  ).toBe(1);
});

test('a driver’s license serves only a sport applicant', () => {
  expect(idsOf(review())).toContain('drivers-license');
  const ids = idsOf(review({ medical: 'license' }, { certificate: 'private' }));
  expect(ids).toContain('medical-under-40');
  expect(ids.filter((id) => /license|sport/.test(id))).toEqual([]);
});
