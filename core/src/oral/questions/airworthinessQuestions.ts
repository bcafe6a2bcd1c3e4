import { pick } from '../../random/index.ts';
import { formatDate } from '../../time/index.ts';
import { cfr } from '../../worksheet/index.ts';
import { addMonths, lastValidDay } from '../examDay/calendarMonths.ts';
import { between } from '../scenario/between.ts';
import { expectChoice, type Examination, type Posed } from './posing.ts';

const LISTED_AS = {
  never: 'Not required by day or at night',
  night: 'Required at night, but not by day',
  always: 'Required by day and at night',
};

export function askInoperative({ scenario: { inoperative } }: Examination): Posed {
  const { name, required, source } = inoperative;
  const isPositionLight = name.includes('position light');
  return {
    prompt: `The ${name} is inoperative. May the airplane fly without a repair, by day or at night?`,
    given: [
      {
        label: 'Go by',
        text: 'The handbook’s equipment list. There is no MEL, and no directive or operating limitation adds to the list',
      },
    ],
    expected: expectChoice(
      { never: 'By day and at night', night: 'By day only', always: 'Neither' },
      required,
    ),
    working: [
      {
        label: 'The rule',
        text: 'A light-sport category airplane must be flown by its operating instructions, equipment list included',
      },
      { label: 'The list', text: LISTED_AS[required] },
      ...(isPositionLight
        ? [
            {
              label: 'By day',
              text: 'Land by sunset: position lights are needed from sunset to sunrise',
            },
          ]
        : []),
      {
        label: 'Before our trip',
        text:
          required === 'always'
            ? 'Have it repaired'
            : 'Remove or deactivate it, placard it, record any maintenance, and have a pilot or mechanic find that it is no hazard',
      },
    ],
    sources: [source, cfr('91.327(d), 91.213(d)'), ...(isPositionLight ? [cfr('91.209')] : [])],
    topic: `inoperative equipment list placard 91.213 ${name}`,
  };
}

export function askInspection({ checklist, scenario: { day }, random }: Examination): Posed {
  const inspections = checklist
    .flatMap((group) => group.items)
    .flatMap(({ spokenAs, validity, source }) =>
      spokenAs && validity ? { name: spokenAs, months: validity.months, source } : [],
    );
  const { name, months, source } = pick(inspections, random);

  // Around the due month, where counting by the day gives a different date.
  const doneMonth = addMonths(day, pick([-1, -1, 0, 0, 1], random) - months).slice(0, 8);
  const done = doneMonth + String(between(2, 26, random)).padStart(2, '0');
  const lastDay = lastValidDay(done, months);
  const lastDays = [
    lastDay,
    addMonths(done, months),
    lastValidDay(done, months + pick([-1, 1], random)),
    lastValidDay(done, months === 12 ? 24 : 12),
  ].sort();

  return {
    prompt: `The last ${name} was signed off on ${formatDate(done)}. Is it current for our flight on ${formatDate(day)}?`,
    given: [],
    expected: {
      kind: 'choice',
      choices: lastDays.map((last) =>
        last < day ? `No, it ran out on ${formatDate(last)}` : `Yes, through ${formatDate(last)}`,
      ),
      right: lastDays.indexOf(lastDay),
    },
    working: [
      {
        label: 'The rule',
        text: `${months} calendar months, which run to the end of the last month`,
      },
      { label: `Counting from ${formatDate(done)}`, text: `Valid through ${formatDate(lastDay)}` },
    ],
    sources: [source],
    topic: `${name} ${source}`,
  };
}
