import { describe, expect, test } from 'vitest';

import cockpit from '../../../content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import procedures from '../../../content/aircraft/cessna-162/procedures.json' with { type: 'json' };
import { cuesOf, type Flight, fly, nextCue, openMistake, startFlight } from './flight.ts';
import { type DrillScope, routesOf } from './routes.ts';

const DOORS = 'doors:secondary-open doors:primary-open';
const ELECTRICAL = 'master:off vents:closed cabin-heat:off extinguisher:activate';
const NO_START =
  'magnetos:start throttle:full mixture:cutoff magnetos:start fuel-shutoff:off magnetos:off master:off';
const RESTART = 'airspeed:70 throttle:idle carb-heat:on fuel-shutoff:on mixture:rich';
const ROUGH = 'engine:monitor carb-heat:on throttle:full mixture:lean';
const FORCED = 'seat-belts:secure airspeed:70 mixture:cutoff fuel-shutoff:off';
const CARB = 'engine-gauges:carb-temperature';
const LIGHTS = 'landing-light:off nav-lights:off strobe-lights:off';

/** What a pilot does, written from the handbook's checklists and not derived from the content. */
const FLIGHTS: [id: string, scope: DrillScope, ending: string | null, moves: string][] = [
  ['engine-failure-during-takeoff', 'memory', null, 'throttle:idle brakes:apply'],
  [
    'engine-failure-during-takeoff',
    'full',
    null,
    'throttle:idle brakes:apply flaps:up mixture:cutoff magnetos:off master:off',
  ],
  ['engine-failure-after-takeoff', 'memory', null, 'airspeed:65'],
  [
    'engine-failure-after-takeoff',
    'full',
    null,
    `airspeed:65 mixture:cutoff fuel-shutoff:off magnetos:off flaps:full master:off land:straight-ahead ${DOORS}`,
  ],
  ['engine-failure-during-flight', 'memory', null, RESTART],
  ['engine-failure-during-flight', 'full', null, `${RESTART} primer:locked magnetos:both`],
  ['engine-roughness', 'memory', 'still-rough', ROUGH],
  [
    'engine-roughness',
    'full',
    'still-rough',
    `${ROUGH} ${CARB} ${CARB} flight-path:change-altitude land:soon-as-practical`,
  ],
  [
    'engine-roughness',
    'full',
    'smooth',
    `engine:monitor ${CARB} carb-heat:off flight-path:continue`,
  ],
  ['emergency-landing-without-power', 'memory', null, FORCED],
  [
    'emergency-landing-without-power',
    'full',
    null,
    `${FORCED} radio:mayday magnetos:off flaps:full master:off elt:on ${DOORS} land:tail-low brakes:heavy`,
  ],
  ['fire-during-start', 'memory', 'does-not-start', NO_START],
  ['fire-during-start', 'full', 'starts', 'magnetos:start throttle:1800-rpm engine:shut-down'],
  [
    'fire-during-start',
    'full',
    'does-not-start',
    `${NO_START} engine:shut-down parking-brake:released extinguisher:obtain airplane:evacuate extinguisher:activate airplane:inspect`,
  ],
  ['engine-fire-in-flight', 'memory', null, 'mixture:cutoff fuel-shutoff:off master:alt-off'],
  [
    'engine-fire-in-flight',
    'full',
    null,
    'mixture:cutoff fuel-shutoff:off master:alt-off vents:open cabin-heat:off airspeed:85 land:without-power',
  ],
  [
    'electrical-or-cabin-fire',
    'memory',
    'not-out',
    `${ELECTRICAL} master:on flight-path:rapid-descent`,
  ],
  [
    'electrical-or-cabin-fire',
    'full',
    'not-out',
    `${ELECTRICAL} avn-master:off other-switches:off master:on flight-path:rapid-descent avn-master:on radio:mayday land:with-power`,
  ],
  [
    'electrical-or-cabin-fire',
    'full',
    'out',
    `${ELECTRICAL} avn-master:off other-switches:off vents:open cabin-heat:on breakers:check master:on avn-master:on land:soon-as-possible`,
  ],
  ['wing-fire', 'memory', null, LIGHTS],
  ['wing-fire', 'full', null, `${LIGHTS} land:soon-as-possible`],
];

const EVERY_MOVE = cockpit.controls.flatMap(({ id, positions }) =>
  positions.map((position) => `${id}:${position.id}`),
);

/** Where the handbook's wording leaves the pilot more than one way. */
const ALSO_RIGHT: Record<string, string> = {
  'Wing flaps AS REQUIRED': 'flaps:up flaps:10 flaps:25',
  'CARB HEAT AS REQUIRED': 'carb-heat:on',
  'Brakes APPLY': 'brakes:heavy',
  'Engine SHUT DOWN': 'mixture:cutoff',
  'All other switches except MAGNETOS OFF': LIGHTS,
};

function start(id: string, scope: DrillScope, ending: string | null = null): Flight {
  const procedure = procedures.find((each) => each.id === id);
  const route = routesOf(procedure, scope).find((each) => (each.ending?.id ?? null) === ending);
  return startFlight(cockpit, procedure, cuesOf(procedure, route, scope));
}

function play(flight: Flight, moves: string): Flight {
  return moves.split(' ').reduce((before, move) => {
    const [control, position] = move.split(':');
    return fly(cockpit, before, { control, position });
  }, flight);
}

test('the flights below are every branch of every procedure, in both scopes', () => {
  const routes = procedures.flatMap((procedure) =>
    (['memory', 'full'] as const).flatMap((scope) =>
      routesOf(procedure, scope).map(({ ending }) => [procedure.id, scope, ending?.id ?? null]),
    ),
  );
  expect(FLIGHTS.map((flight) => flight.slice(0, 3))).toEqual(routes);
});

describe.each(FLIGHTS)('%s, %s, ending %s', (id, scope, ending, moves) => {
  test('ends without errors when flown by the book', () => {
    const flight = play(start(id, scope, ending), moves);
    expect(flight).toMatchObject({ done: moves.split(' ').length, mistakes: [] });
    expect(nextCue(flight)).toBeUndefined();
  });

  test('catches every other control and position at every step', () => {
    let flight = start(id, scope, ending);
    for (const right of moves.split(' ')) {
      const { control, action } = nextCue(flight).step;
      const accepted = EVERY_MOVE.filter((move) => play(flight, move).mistakes.length === 0);
      expect(new Set(accepted)).toEqual(
        new Set([right, ...(ALSO_RIGHT[`${control} ${action}`]?.split(' ') ?? [])]),
      );
      flight = play(flight, right);
    }
  });
});

test('a wrong position moves nothing, counts once, and waits for the right one', () => {
  const wrong = play(
    start('engine-fire-in-flight', 'memory'),
    'mixture:cutoff fuel-shutoff:off master:off magnetos:off',
  );
  expect(wrong).toMatchObject({ done: 2, positions: { master: 'on', magnetos: 'both' } });
  expect(openMistake(wrong)).toMatchObject({
    step: { number: 3 },
    move: { control: 'master', position: 'off' },
  });

  const righted = play(wrong, 'master:alt-off');
  expect(righted.positions.master).toBe('alt-off');
  expect(righted.mistakes).toHaveLength(1);
  expect(openMistake(righted)).toBeUndefined();
});

test('asking to be shown is an error', () => {
  expect(fly(cockpit, start('wing-fire', 'memory'), null).mistakes).toMatchObject([{ move: null }]);
});

test('each branch is announced once, before its first step', () => {
  const { cues } = start('engine-roughness', 'full', 'still-rough');
  expect(
    cues.filter((cue) => cue.announcement).map((cue) => [cue.step.number, cue.announcement]),
  ).toEqual([
    [2, 'The engine runs rough and the RPM is falling.'],
    [6, 'The engine is still rough.'],
  ]);
});

test('a memory drill carries out the checklist steps that it skips', () => {
  const flight = play(start('electrical-or-cabin-fire', 'memory', 'not-out'), ELECTRICAL);
  expect(nextCue(flight).skipped.map(({ number }) => number)).toEqual([5, 6]);
  expect(flight.positions).toMatchObject({
    'avn-master': 'off',
    'nav-lights': 'off',
    magnetos: 'both',
  });
});
