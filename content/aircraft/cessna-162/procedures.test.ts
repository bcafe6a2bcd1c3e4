import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { procedureSchema } from '../../../core/src/drills/procedureSchema.ts';
import { routesOf } from '../../../core/src/drills/routes.ts';
import procedures from './procedures.json' with { type: 'json' };

const REFERENCE = new URL('../../../../shared/facts/emergencies.md', import.meta.url);

test('there are nine procedures, each with its own id', () => {
  expect(
    new Set(
      procedureSchema
        .array()
        .parse(procedures)
        .map(({ id }) => id),
    ).size,
  ).toBe(9);
});

test.each(procedures)('$title numbers every route from 1, and leaves no step out', (procedure) => {
  const routes = routesOf(procedure, 'full');
  for (const { steps } of routes) {
    expect(steps.map(({ number }) => number)).toEqual(steps.map((_, index) => index + 1));
  }
  expect(new Set(routes.flatMap(({ steps }) => steps)).size).toBe(procedure.steps.length);
});

describe.skipIf(!existsSync(REFERENCE))('against the reference transcription of the POH', () => {
  test.each(procedures.map((procedure, index) => ({ ...procedure, section: `2.${index + 1} ` })))(
    '$title',
    ({ section, steps, source }) => {
      const text = readFileSync(REFERENCE, 'utf8')
        .split(/^#+ /m)
        .find((part) => part.startsWith(section));
      const rows = [
        ...text.matchAll(/^(?:\| ([^|]+) )?\| (\d+) \| (.+?) \| (.+?) \| (.*?) \| (yes|no) \|$/gm),
      ];

      expect(
        steps.map((step, index) => [
          step.branch !== steps[index - 1]?.branch,
          step.number,
          step.control,
          step.action,
          'detail' in step,
          step.memory,
        ]),
      ).toEqual(
        rows.map(([, branch, number, control, action, detail, memory], index) => [
          index > 0 && branch !== rows[index - 1][1],
          Number(number),
          control,
          action,
          detail !== '',
          memory === 'yes',
        ]),
      );
      expect(source).toContain(/pp?\. (3-\d+)/.exec(text)[1]);
    },
  );
});
