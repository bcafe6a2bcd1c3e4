import { formatDirection } from '../../geo/index.ts';
import { fieldAir } from '../../trip/runway/fieldAir.ts';
import { runwayDistance } from '../../trip/runway/runwayDistance.ts';
import { describeHeadwind } from '../../trip/runway/runwayWind.ts';
import { figure, round, type Line } from '../../worksheet/index.ts';
import { weatherLine } from '../scenario/briefingFor.ts';
import type { Field } from '../scenario/fieldIn.ts';
import { expectNumber, type Examination, type Posed } from './posing.ts';

const METAR_WIND_SOURCE = 'Aviation Weather Handbook (FAA-H-8083-28, 2022), 24.4.3.5';
const DENSITY_SOURCE =
  'Pilot’s Handbook of Aeronautical Knowledge (FAA-H-8083-25B, 2016), chapters 4 and 11';

function headingsLine(ends: Field['ends']): Line {
  return {
    label: 'True headings',
    text: ends
      .map(({ ident, trueHeading }) => `Runway ${ident} is ${formatDirection(trueHeading)}`)
      .join('. '),
  };
}

export function askRunway({ scenario }: Examination): Posed {
  const { airport, best } = scenario.destination;
  const ends = [...scenario.destination.ends].sort((a, b) => Number(a.ident) - Number(b.ident));
  return {
    prompt: `We are arriving at ${airport.name}. Which runway does the wind favor?`,
    given: [weatherLine(scenario, scenario.destination), headingsLine(ends)],
    expected: {
      kind: 'choice',
      choices: ends.map(({ ident }) => `Runway ${ident}`),
      right: ends.indexOf(best),
    },
    working: ends.map(({ ident, headwindKt, crosswindKt }) => ({
      label: `Runway ${ident}`,
      text: `${describeHeadwind(headwindKt)}, ${figure(crosswindKt)} kt crosswind`,
    })),
    sources: [METAR_WIND_SOURCE],
    topic: 'tailwind headwind landing distance',
  };
}

export function askCrosswind({ aircraft, scenario }: Examination): Posed {
  const { airport, best } = scenario.destination;
  return {
    prompt: `What is the crosswind component on runway ${best.ident} at ${airport.name}?`,
    given: [weatherLine(scenario, scenario.destination), headingsLine([best])],
    expected: expectNumber(best.crosswindKt, 'wind', { under: 1, over: 1.5 }),
    working: [
      ...best.working,
      { label: 'Demonstrated crosswind', text: `${aircraft.demonstratedCrosswindKt} kt` },
    ],
    sources: [METAR_WIND_SOURCE, aircraft.performance.wind.source],
    topic: 'demonstrated crosswind component',
  };
}

export function askDensityAltitude({ scenario }: Examination): Posed {
  const { airport, conditions } = scenario.departure;
  const { densityFt, densityEstimateFt, working } = fieldAir(conditions);
  // Either method is right, read to the nearest mark of a flight computer.
  const gapFt = densityEstimateFt - densityFt;
  const slackFt = (towardsEstimateFt: number) =>
    200 + round(Math.max(0, towardsEstimateFt) / 10) * 10;
  return {
    prompt: `What is the density altitude for our departure from ${airport.name}?`,
    given: [
      weatherLine(scenario, scenario.departure),
      { label: 'Elevation', text: `${figure(airport.elevationFt)} ft` },
    ],
    expected: expectNumber(densityFt, 'altitude', { under: slackFt(-gapFt), over: slackFt(gapFt) }),
    working,
    sources: [DENSITY_SOURCE],
    topic: 'density altitude pressure altitude',
  };
}

export function askTakeoff({ aircraft: { performance }, scenario }: Examination): Posed {
  const { airport, best, conditions, distance } = scenario.departure;
  const { pressureFt } = fieldAir(conditions);
  const { percent, perKt } = performance.corrections.headwind;

  // Crediting only whole steps of headwind is a common and safe reading of the table's note.
  const headwindKt = Math.floor(best.headwindKt / perKt) * perKt;
  const cautious = runwayDistance(performance, 'takeoff', {
    ...conditions,
    pressureFt,
    headwindKt,
  });
  const cautiousFt = cautious.kind === 'distance' ? cautious.totalFt - distance.totalFt : 0;
  const slackFt = round(distance.totalFt * 0.03);

  return {
    prompt: `Leaving ${airport.name} on runway ${best.ident}, what distance do we need to clear a 50-foot obstacle?`,
    given: [
      {
        label: 'Conditions',
        text: `Pressure altitude ${figure(pressureFt)} ft, ${figure(conditions.tempC)} °C, ${describeHeadwind(best.headwindKt)}`,
      },
      {
        label: 'Interpolate, then allow for the wind',
        text: `${percent}% shorter for each ${perKt} kt of headwind`,
      },
      ...distance.edges.map((text) => ({ label: 'At the table’s edge', text })),
    ],
    table: distance.cells,
    expected: expectNumber(distance.totalFt, 'distance', {
      under: slackFt,
      over: cautiousFt + slackFt,
    }),
    working: distance.working,
    sources: [performance.takeoff.source],
    topic: 'takeoff distance headwind ground roll obstacle',
  };
}
