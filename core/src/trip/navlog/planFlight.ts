import { normalizeDegrees, toMagnetic } from '../../geo/index.ts';
import type { DegreesMagnetic, DegreesTrue } from '../../units/index.ts';
import { cfr, round, roundDown, roundUp } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { offTable, type OffTable } from '../offTable.ts';
import { climbBetween, type Climb } from './climbBetween.ts';
import { cruiseAt, type Cruise, type CruiseSetting } from './cruiseAt.ts';
import { windTriangle, type WindAloft, type WindTriangle } from './windTriangle.ts';

export const RESERVE = { dayMinutes: 30, nightMinutes: 45, source: cfr('91.151(a)') };

interface Stop {
  code: string;
  elevationFt: number;
}

export interface CourseLeg {
  from: Stop;
  to: Stop;
  distanceNm: number;
  trueCourse: DegreesTrue;
  /** East positive. */
  variation: number;
}

export interface Flight extends CruiseSetting, WindAloft {
  legs: CourseLeg[];
  night: boolean;
  /** Otherwise the airports between the first and the last are flown over. */
  landsAtEachStop: boolean;
}

export interface PlannedLeg extends CourseLeg, WindTriangle {
  kind: 'leg';
  trueHeading: DegreesTrue;
  magneticHeading: DegreesMagnetic;
  /** Null on a leg that begins at cruising altitude. */
  climb: (Climb & { groundNm: number }) | null;
  level: { nm: number; minutes: number; gal: number };
  minutes: number;
  /** With start, taxi and takeoff on a leg that climbs. */
  gal: number;
}

export interface FlightPlan {
  kind: 'plan';
  cruise: Cruise;
  legs: PlannedLeg[];
  distanceNm: number;
  minutes: number;
  /** From engine start to the last landing. */
  tripGal: number;
  /** From the first takeoff to the last landing, as weight and balance counts it. */
  burnGal: number;
  reserveMinutes: number;
  reserveGal: number;
  requiredGal: number;
}

function planLeg(
  { performance }: TripAircraft,
  flight: Flight,
  cruise: Cruise,
  leg: CourseLeg,
  takesOff: boolean,
): PlannedLeg | OffTable {
  // Whole degrees and tenths of a mile, so that the log can be followed on paper.
  const trueCourse = round(leg.trueCourse) as DegreesTrue;
  const variation = round(leg.variation);
  const distanceNm = round(leg.distanceNm, 1);

  const triangle = windTriangle(trueCourse, cruise.ktas, flight);
  if (!triangle)
    return offTable(`The wind is too strong to reach ${leg.to.code} at ${cruise.ktas} KTAS`);

  let climb: PlannedLeg['climb'] = null;
  if (takesOff) {
    const stillAir = climbBetween(performance.climb, leg.from.elevationFt, flight.altitudeFt);
    if (!stillAir) return offTable('The altitude is above the climb table');
    const driftNm = (triangle.headwindKt * stillAir.minutes) / 60;
    climb = { ...stillAir, groundNm: Math.max(0, roundDown(stillAir.nm - driftNm, 1)) };
  }

  const nm = Math.max(0, round(distanceNm - (climb?.groundNm ?? 0), 1));
  const minutes = roundUp((nm / triangle.groundKt) * 60);
  const level = { nm, minutes, gal: roundUp((minutes / 60) * cruise.gph, 1) };
  const trueHeading = normalizeDegrees(trueCourse + triangle.correction) as DegreesTrue;

  return {
    kind: 'leg',
    ...leg,
    ...triangle,
    distanceNm,
    trueCourse,
    variation,
    trueHeading,
    magneticHeading: toMagnetic(trueHeading, variation),
    climb,
    level,
    minutes: level.minutes + (climb?.minutes ?? 0),
    gal: round(level.gal + (climb ? climb.gal + performance.climb.startTaxiTakeoffGal : 0), 1),
  };
}

export function planFlight(aircraft: TripAircraft, flight: Flight): FlightPlan | OffTable {
  const cruise = cruiseAt(aircraft.performance.cruise, flight);
  if (cruise.kind === 'offTable') return cruise;

  const legs: PlannedLeg[] = [];
  for (const course of flight.legs) {
    const leg = planLeg(
      aircraft,
      flight,
      cruise,
      course,
      flight.landsAtEachStop || legs.length === 0,
    );
    if (leg.kind === 'offTable') return leg;
    legs.push(leg);
  }

  const tripGal = round(
    legs.reduce((sum, leg) => sum + leg.gal, 0),
    1,
  );
  const reserveMinutes = flight.night ? RESERVE.nightMinutes : RESERVE.dayMinutes;
  const reserveGal = roundUp((reserveMinutes / 60) * cruise.gph, 1);
  return {
    kind: 'plan',
    cruise,
    legs,
    distanceNm: round(
      flight.legs.reduce((sum, leg) => sum + leg.distanceNm, 0),
      1,
    ),
    minutes: legs.reduce((sum, leg) => sum + leg.minutes, 0),
    tripGal,
    burnGal: round(tripGal - aircraft.performance.climb.startTaxiTakeoffGal, 1),
    reserveMinutes,
    reserveGal,
    requiredGal: round(tripGal + reserveGal, 1),
  };
}
