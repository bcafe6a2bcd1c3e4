import {
  figure,
  round,
  verdictOf,
  type Finding,
  type Table,
  type Worksheet,
} from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { mostFuel } from './mostFuel.ts';
import {
  PHASES,
  weighLoad,
  type Balance,
  type Load,
  type Mass,
  type Phase,
  type Weighing,
} from './weighLoad.ts';

export const PHASE_NAMES: Record<Phase, string> = {
  ramp: 'Ramp',
  takeoff: 'Takeoff',
  landing: 'Landing',
};

function weightFinding(name: string, weightLb: number, maxLb: number): Finding {
  const start = `${name} ${figure(weightLb)} lb`;
  return weightLb > maxLb
    ? {
        standing: 'bad',
        text: `${start} is ${figure(weightLb - maxLb)} lb over the ${figure(maxLb)} lb limit`,
      }
    : { standing: 'good', text: `${start}, limit ${figure(maxLb)}` };
}

function cgFinding(name: string, balance: Balance, lightestLb: number): Finding {
  const start = `${name} CG ${figure(balance.armIn, 2)} in`;
  const [forward, aft] = [figure(balance.forwardIn, 2), figure(balance.aftIn, 2)];
  switch (balance.cg) {
    case 'inside':
      return { standing: 'good', text: `${start}, limits ${forward} to ${aft}` };
    case 'forward':
      return { standing: 'bad', text: `${start} is ahead of the ${forward} in forward limit` };
    case 'aft':
      return { standing: 'bad', text: `${start} is behind the ${aft} in aft limit` };
    case 'unpublished':
      return {
        standing: 'caution',
        text: `${start} is within ${forward} to ${aft}, but the limitations page gives no forward limit below ${figure(lightestLb)} lb. Check the handbook’s envelope graph`,
      };
  }
}

function takeoffFuelFinding({ loading, performance }: TripAircraft, load: Load): Finding {
  const gal = round(load.fuelGal - performance.climb.startTaxiTakeoffGal, 2);
  const least = loading.fuel.minTakeoffGal;
  return gal < least
    ? { standing: 'bad', text: `Takeoff fuel ${figure(gal)} gal is under the ${least} gal minimum` }
    : {
        standing: 'good',
        text: `Takeoff fuel ${figure(gal)} gal, minimum ${least} if the tanks are even`,
      };
}

const VERDICTS = {
  good: 'Within limits',
  caution: 'Confirm the forward limit',
  bad: 'Outside limits',
};

function tableOf(weighing: Weighing): Table {
  const cells = (name: string, { weightLb, armIn, momentLbIn }: Mass) => [
    name,
    figure(weightLb, 1),
    figure(armIn, 2),
    figure(momentLbIn, 0),
  ];
  const total = (phase: Phase) => ({
    cells: cells(PHASE_NAMES[phase], weighing[phase]),
    total: true,
  });
  return {
    columns: ['Item', 'Weight, lb', 'Arm, in', 'Moment, lb‑in'],
    rows: [
      { cells: cells('Empty', weighing.empty) },
      { cells: cells('Pilot', weighing.pilot) },
      { cells: cells('Passenger', weighing.passenger) },
      { cells: cells('Baggage', weighing.baggage) },
      { cells: cells('Fuel', weighing.fuel) },
      total('ramp'),
      { cells: cells('Taxi fuel', weighing.taxi) },
      total('takeoff'),
      { cells: cells('Trip fuel', weighing.burn) },
      total('landing'),
    ],
  };
}

export function loadingWorksheet(aircraft: TripAircraft, load: Load): Worksheet {
  const { limits, fuel, arms, sample } = aircraft.loading;
  const { climb } = aircraft.performance;
  const weighing = weighLoad(aircraft, load);
  const most = mostFuel(aircraft, load);

  const findings = [
    ...PHASES.flatMap((phase) => [
      weightFinding(
        `${PHASE_NAMES[phase]} weight`,
        weighing[phase].weightLb,
        weighing[phase].maxLb,
      ),
      cgFinding(PHASE_NAMES[phase], weighing[phase], limits.envelope[0].weightLb),
    ]),
    weightFinding('Baggage', load.baggageLb, limits.maxBaggageLb),
    weightFinding('Empty weight', load.emptyWeightLb, limits.maxEmptyLb),
    takeoffFuelFinding(aircraft, load),
  ];
  const fuelLine = (label: string, gal: number) => ({
    label,
    text: `${figure(gal)} gal × ${fuel.lbPerGal} = ${figure(gal * fuel.lbPerGal)} lb`,
  });
  const corners = limits.envelope.map(
    ({ forwardIn, weightLb }) => `${figure(forwardIn, 2)} in at ${figure(weightLb)} lb`,
  );

  const verdict = verdictOf(findings, VERDICTS);
  const isSample =
    load.emptyWeightLb === sample.emptyWeightLb && load.emptyMomentLbIn === sample.emptyMomentLbIn;

  return {
    given: [
      { label: 'Fuel aboard', text: `${figure(load.fuelGal)} gal` },
      { label: 'Trip fuel', text: `${figure(load.burnGal)} gal` },
    ],
    verdict: isSample ? { ...verdict, text: `${verdict.text} (sample airplane)` } : verdict,
    figures: [
      { label: 'Takeoff weight', text: `${figure(weighing.takeoff.weightLb)} lb` },
      { label: 'Takeoff CG', text: `${figure(weighing.takeoff.armIn, 2)} in` },
      { label: 'Landing weight', text: `${figure(weighing.landing.weightLb)} lb` },
      { label: 'Most fuel', text: most.gal === null ? 'None' : `${figure(most.gal, 1)} gal` },
    ],
    table: tableOf(weighing),
    findings,
    working: [
      {
        title: 'Weight and CG',
        lines: [
          fuelLine('Fuel', load.fuelGal),
          fuelLine('Start, taxi and takeoff', climb.startTaxiTakeoffGal),
          fuelLine('Trip fuel', load.burnGal),
          { label: 'Each moment', text: 'Weight × arm' },
          ...PHASES.map((phase) => {
            const { momentLbIn, weightLb, armIn } = weighing[phase];
            return {
              label: `${PHASE_NAMES[phase]} CG`,
              text: `${figure(momentLbIn)} ÷ ${figure(weightLb)} = ${figure(armIn, 2)} in`,
            };
          }),
          {
            label: 'Forward limit',
            text: `A straight line from ${corners.join(' to ')} gives ${figure(weighing.takeoff.forwardIn, 2)} in at takeoff`,
          },
        ],
      },
      { title: 'Most fuel', lines: most.working },
    ],
    assumptions: [limits.baggageRule],
    sources: [
      `Limits: ${limits.source}`,
      `Fuel: ${fuel.source}`,
      `Standard arms: ${arms.source}`,
      `Taxi fuel: ${climb.source}`,
      ...(isSample ? [`Sample airplane: ${sample.source}`] : []),
    ],
  };
}
