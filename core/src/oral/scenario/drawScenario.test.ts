import { expect, test } from 'vitest';
import { loadOralMaterial } from '../../../../app/src/catalog/oralMaterial.ts';
import { seededRandom } from '../../random/index.ts';
import { loadingWorksheet } from '../../trip/loading/loadingWorksheet.ts';
import { mostFuel } from '../../trip/loading/mostFuel.ts';
import { decodeMetar } from '../../weather/index.ts';
import { gradeComputed } from '../answers.ts';
import { computedQuestions } from '../questions/computedQuestions.ts';
import { solvers } from '../testing/applicant.ts';
import { weatherLine } from './briefingFor.ts';
import { drawScenario } from './drawScenario.ts';

const material = await loadOralMaterial();

function examine(seed: number) {
  const random = seededRandom(seed);
  const day = new Date(Date.UTC(2027, 0, 1 + (seed % 731))).toISOString().slice(0, 10);
  const scenario = drawScenario(material, day, random);
  const certificate = seed % 2 ? 'sport' : 'private';
  return { scenario, questions: computedQuestions({ ...material, scenario, certificate, random }) };
}

const failed = (checks: Record<string, boolean>) =>
  Object.keys(checks).filter((name) => !checks[name]);

function impossibilities({ route, departure, destination, flight, plan, load }) {
  const fuelGal = Math.min(load.fuelGal, mostFuel(material.aircraft, load).gal ?? 0);
  const fields = [departure, destination];
  return failed({
    'public US airports': fields.every(
      ({ airport }) => airport.country === 'US' && !airport.privateUse,
    ),
    'a cross-country': route.distanceNm > 50,
    'some fuel load is within limits':
      loadingWorksheet(material.aircraft, { ...load, fuelGal }).verdict.standing === 'good',
    'and covers the reserve': fuelGal >= plan.requiredGal,
    'runways long enough': fields.every(
      ({ distance, best }) => distance.totalFt < best.runway.lengthFt,
    ),
    'a crosswind that was demonstrated': fields.every(
      ({ best }) => best.headwindKt > 0 && best.crosswindKt <= 12,
    ),
    'a cruising altitude for the course':
      flight.altitudeFt % 2000 === (Math.round(route.magneticCourse) % 360 < 180 ? 1500 : 500),
    'an altitude for a sport pilot':
      flight.altitudeFt < 10_000 &&
      fields.every(({ airport }) => flight.altitudeFt > airport.elevationFt + 2000),
    'normal cruise power': plan.cruise.power >= 40 && plan.cruise.power <= 75,
  });
}

function ambiguities(question) {
  const { expected, id } = question;
  const isRight = (reply: number) => gradeComputed(expected, reply).correct;
  return failed({
    [`${id} accepts every sound method`]: solvers[id](question).every(isRight),
    [`${id} has one right answer`]:
      expected.kind === 'choice'
        ? new Set(expected.choices).size === expected.choices.length &&
          expected.choices.filter((_, i) => isRight(i)).length === 1
        : isRight(expected.value) &&
          expected.max - expected.min <=
            { gal: 1.8, kt: 2.6, ft: id === 'takeoff' ? expected.value / 5 : 700 }[
              expected.scale.unit
            ],
  });
}

test(
  '10,000 seeded scenarios can be flown, and each question has one right answer',
  { timeout: 300_000 },
  () => {
    const problems = [];
    const rightChoices = new Set();
    const departures = new Set();
    for (let seed = 0; seed < 10_000; seed++) {
      const { scenario, questions } = examine(seed);
      for (const problem of [...impossibilities(scenario), ...questions.flatMap(ambiguities)])
        problems.push(`seed ${seed}: ${problem}`);
      for (const { id, expected } of questions) rightChoices.add(`${id} ${expected.right}`);
      departures.add(scenario.route.from.code);
    }

    expect(problems.slice(0, 10)).toEqual([]);
    expect(departures.size).toBeGreaterThan(800);
    // No choice is a dummy that is never right.
    for (const [id, count] of Object.entries({ loading: 3, inoperative: 3, legalWeather: 4 })) {
      for (let choice = 0; choice < count; choice++)
        expect(rightChoices).toContain(`${id} ${choice}`);
    }
  },
);

test('the usual slips in the fuel required are marked wrong', () => {
  for (let seed = 0; seed < 200; seed++) {
    const { scenario, questions } = examine(seed);
    const question = questions.find(({ id }) => id === 'fuelNeeded');
    const [right] = solvers.fuelNeeded(question);
    const { gph } = scenario.plan.cruise;
    const slips = {
      noReserve: right - gph / 2,
      nightReserve: right + gph / 4,
      noTaxi: right - 0.6,
    };
    expect(Object.values(slips).some((gal) => gradeComputed(question.expected, gal).correct)).toBe(
      false,
    );
  }
});

test('no accepted answer for the most fuel is over the ramp weight', () => {
  for (let seed = 0; seed < 200; seed++) {
    const { scenario, questions } = examine(seed);
    const { emptyWeightLb, pilotLb, passengerLb, baggageLb } = scenario.load;
    const gal = questions.find(({ id }) => id === 'mostFuel')?.expected.max ?? 0;
    expect(gal).toBeLessThanOrEqual(24);
    expect(emptyWeightLb + pilotLb + passengerLb + baggageLb + gal * 6).toBeLessThanOrEqual(1324);
  }
});

test('the practice METAR decodes to the weather that the answers use', () => {
  for (let seed = 0; seed < 200; seed++) {
    const { scenario } = examine(seed);
    const { text } = weatherLine(scenario, scenario.departure);
    expect(decodeMetar(text, new Date(`${scenario.day}T17:53Z`))).toMatchObject({
      ...scenario.departure.weather,
      flightCategory: 'VFR',
    });
  }
});
