import { formatDirection } from '../../geo/index.ts';
import {
  figure,
  round,
  verdictOf,
  type Finding,
  type Table,
  type Worksheet,
} from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { offTableWorksheet, type OffTable } from '../offTable.ts';
import { windInWords } from '../runway/runwayWind.ts';
import { fuelWorking, headingWorking, reserveWorking } from './flightWorking.ts';
import { RESERVE, type Flight, type FlightPlan, type PlannedLeg } from './planFlight.ts';
import { suitsCourse } from './suitsCourse.ts';

/** 14 CFR 91.159 applies more than this far above the surface. */
const CRUISING_RULE_AGL_FT = 3000;
/** 14 CFR 61.315(c)(11). */
const SPORT_CEILING_FT = 10_000;

const nameOf = ({ from, to }: PlannedLeg) => `${from.code} to ${to.code}`;
const gallons = (gal: number) => `${figure(gal, 1)} gal`;

function tableOf(plan: FlightPlan): Table {
  return {
    columns: ['Leg', 'Distance', 'True course', 'Mag. heading', 'Ground speed', 'Time', 'Fuel'],
    rows: [
      ...plan.legs.map((leg) => ({
        cells: [
          nameOf(leg),
          `${figure(leg.distanceNm, 1)} NM`,
          formatDirection(leg.trueCourse),
          formatDirection(leg.magneticHeading),
          `${leg.groundKt} kt`,
          `${figure(leg.minutes)} min`,
          gallons(leg.gal),
        ],
      })),
      {
        cells: [
          'Total',
          `${figure(plan.distanceNm, 1)} NM`,
          '',
          '',
          '',
          `${figure(plan.minutes)} min`,
          gallons(plan.tripGal),
        ],
        total: true,
      },
    ],
  };
}

function fuelFindings(
  { loading, performance }: TripAircraft,
  plan: FlightPlan,
  fuelGal: number,
): Finding[] {
  const spareGal = round(fuelGal - plan.requiredGal, 2);
  const need = `the trip and a ${plan.reserveMinutes}-minute reserve of ${gallons(plan.reserveGal)}`;
  const findings: Finding[] = [
    spareGal < 0
      ? {
          standing: 'bad',
          text: `${figure(fuelGal)} gal is ${figure(-spareGal)} gal short of ${need}`,
        }
      : {
          standing: 'good',
          text: `${figure(fuelGal)} gal covers ${need}, with ${figure(spareGal)} gal to spare`,
        },
  ];

  const { minTakeoffGal } = loading.fuel;
  let leftGal = fuelGal;
  for (const leg of plan.legs) {
    if (leg.climb && round(leftGal - performance.climb.startTaxiTakeoffGal, 2) < minTakeoffGal) {
      findings.push({
        standing: 'bad',
        text: `Refuel at ${leg.from.code}: takeoff needs at least ${minTakeoffGal} gal, and more if the tanks are uneven`,
      });
      break;
    }
    leftGal -= leg.gal;
  }
  return findings;
}

function cautionsFor({ altitudeFt }: Flight, { cruise, legs }: FlightPlan): Finding[] {
  const tooShort = legs.filter(({ climb, distanceNm }) => climb && climb.groundNm > distanceNm);
  const offRule = legs.filter(
    (leg) =>
      altitudeFt - Math.min(leg.from.elevationFt, leg.to.elevationFt) > CRUISING_RULE_AGL_FT &&
      !suitsCourse(altitudeFt, leg),
  );
  const names = (some: PlannedLeg[]) => some.map(nameOf).join(', ');
  return [
    ...cruise.cautions,
    tooShort.length > 0 &&
      `${names(tooShort)}: too short to reach ${figure(altitudeFt)} ft. The whole climb is still counted`,
    offRule.length > 0 &&
      `${names(offRule)}: ${figure(altitudeFt)} ft is not a VFR cruising altitude for the magnetic course, which matters above 3,000 ft AGL (14 CFR 91.159)`,
    altitudeFt > SPORT_CEILING_FT &&
      'A sport pilot may fly above 10,000 ft MSL only within 2,000 ft of the ground (14 CFR 61.315(c)(11))',
  ]
    .filter((text) => text !== false)
    .map((text) => ({ standing: 'caution', text }));
}

export function navLogWorksheet(
  aircraft: TripAircraft,
  flight: Flight & { fuelGal: number },
  plan: FlightPlan | OffTable,
): Worksheet {
  const { climb, cruise } = aircraft.performance;
  const given = [
    {
      label: 'Cruise',
      text: `${figure(flight.altitudeFt)} ft, ${flight.rpm} RPM, ${figure(flight.tempC)} °C`,
    },
    { label: 'Wind aloft', text: windInWords(flight) },
    { label: 'Fuel aboard', text: `${figure(flight.fuelGal)} gal` },
    { label: 'Reserve', text: flight.night ? 'Night' : 'Day' },
  ];
  const sources = [
    `Climb: ${climb.source}`,
    `Cruise: ${cruise.source}`,
    `Fuel: ${aircraft.loading.fuel.source}`,
    `Reserve: ${RESERVE.source}`,
  ];
  if (plan.kind === 'offTable') return offTableWorksheet(plan, { given, working: [], sources });

  const fuel = fuelFindings(aircraft, plan, flight.fuelGal);
  const enough = `Enough fuel, with the ${flight.night ? 'night' : 'day'} reserve`;
  return {
    given,
    verdict: verdictOf(fuel, { good: enough, caution: enough, bad: 'Not enough fuel' }),
    figures: [
      { label: 'Time', text: `${figure(plan.minutes)} min` },
      { label: 'Fuel required', text: gallons(plan.requiredGal) },
      { label: 'True airspeed', text: `${plan.cruise.ktas} kt` },
      { label: 'Fuel flow', text: `${gallons(plan.cruise.gph)}/h` },
    ],
    table: tableOf(plan),
    findings: [...fuel, ...cautionsFor(flight, plan)],
    working: [
      { title: 'Cruise', lines: plan.cruise.working },
      ...plan.legs.map((leg) => ({
        title: nameOf(leg),
        lines: [...headingWorking(plan, leg), ...fuelWorking(aircraft, plan, leg)],
      })),
      { title: 'Fuel', lines: reserveWorking(plan) },
    ],
    assumptions: [
      climb.conditions,
      cruise.conditions,
      'Time and fuel are rounded up, and speed down. Altitudes are taken as pressure altitudes. The descent counts as cruise, and no fuel is bought on the way. Terrain, airspace and compass deviation are yours to add.',
    ],
    sources,
  };
}
