import { expect, test } from 'vitest';

import { goalFormSchema } from './index.ts';

const EMPTY = { certificate: null, examDate: null, minutesPerDay: '', reminderTime: null };
const read = (fields) => goalFormSchema('2027-01-07', 'en-US').safeParse({ ...EMPTY, ...fields });

test('every field is optional', () => {
  expect(read({}).data).toEqual({ ...EMPTY, minutesPerDay: null });
});

test('takes today’s date, and minutes as people type them', () => {
  expect(read({ examDate: '2027-01-07', minutesPerDay: ' ２０ ' }).data).toMatchObject({
    minutesPerDay: 20,
  });
});

test.each([
  ['examDate', '2027-01-06', /has passed/],
  ['examDate', '0027-02-01', /has passed/],
  ['examDate', '2207-02-01', /Check the year/],
  ['examDate', '2027-02-30', /not a date/],
  ...['0', '-15', '7.5', '241', 'lots'].map((text) => ['minutesPerDay', text, /from 5 to 240/]),
])('%s refuses %s', (name, value, message) => {
  expect(read({ [name]: value }).error.issues).toMatchObject([
    { path: [name], message: expect.stringMatching(message) },
  ]);
});
