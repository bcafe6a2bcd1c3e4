import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import panel from '../../../content/aircraft/cessna-162/panel/regions.json' with { type: 'json' };
import { seededRandom } from '../random/index.ts';
import { centreOf } from './geometry.ts';
import { findQuestions, regionAt, regionMeant, regionsOf } from './regions.ts';

const region = (id: string) => regionsOf(panel).find((each) => each.id === id);

test('every region can be tapped', () => {
  const unreachable = regionsOf(panel).filter(({ id, box }) =>
    [centreOf(box), { x: box.x + 1, y: box.y + 1 }].every(
      (point) => regionAt(panel, point)?.id !== id,
    ),
  );
  expect(unreachable).toEqual([]);
});

test('a tap on the sky is on nothing, and one on the other seat’s trim switch is on the trim switch', () => {
  expect(regionAt(panel, { x: 480, y: 0 })).toBeUndefined();
  expect(regionAt(panel, centreOf(region('trim-switch').twin))).toBe(region('trim-switch'));
});

test('a tape counts as its display, but a neighbouring breaker is wrong', () => {
  const meant = (target: string, touched: string) =>
    regionMeant(panel, region(target), centreOf(region(touched).box)).id;
  expect(meant('pfd', 'airspeed-tape')).toBe('pfd');
  expect(meant('com-breaker', 'xpdr-breaker')).toBe('xpdr-breaker');
});

test('a round has ten different controls, none with an inferred place', async () => {
  await fc.assert(
    fc.property(fc.integer(), (seed) => {
      const questions = findQuestions(panel, seededRandom(seed));
      const ids = questions.map(({ target }) => target.id);
      expect(new Set(ids).size).toBe(10);
      for (const inferred of ['fuel-shutoff', 'primer', 'cabin-heat'])
        expect(ids).not.toContain(inferred);
      for (const { target, choices } of questions) {
        expect(choices).toContain(target);
        expect(new Set(choices.map(({ place }) => place)).size).toBe(4);
      }
    }),
  );
});
