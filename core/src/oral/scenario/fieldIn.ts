import {
  runwayEnds,
  trueHeadingOfIdent,
  type Airport,
  type RunwayEnd,
} from '../../airports/index.ts';
import { magneticVariation, normalizeDegrees } from '../../geo/index.ts';
import type { TripAircraft } from '../../trip/aircraftSchemas.ts';
import { fieldAir } from '../../trip/runway/fieldAir.ts';
import type { Operation, RunwayConditions } from '../../trip/runway/RunwayConditions.ts';
import { runwayDistance, type RunwayDistance } from '../../trip/runway/runwayDistance.ts';
import { runwayWind, type RunwayWind } from '../../trip/runway/runwayWind.ts';
import type { PracticeWeather } from './drawWeather.ts';

/** The best runway must lead by more than a crosswind chart can be misread. */
const CLEAR_LEAD_KT = 2;
const MIN_CROSSWIND_KT = 2;
/** Runway numbers lag the magnetic pole, but one this far out is a slip in the data. */
const MAX_NUMBER_ERROR = 20;
const RUNWAY_MARGIN = 1.5;

type WindyEnd = RunwayEnd & RunwayWind;

/** An airport in the day's weather. */
export interface Field {
  airport: Airport;
  weather: PracticeWeather;
  ends: WindyEnd[];
  best: WindyEnd;
  conditions: RunwayConditions;
  distance: RunwayDistance;
}

function isMisnumbered({ ident, trueHeading }: RunwayEnd, variation: number): boolean {
  const implied = trueHeadingOfIdent(ident, variation) ?? trueHeading;
  return Math.abs(normalizeDegrees(implied - trueHeading + 180) - 180) > MAX_NUMBER_ERROR;
}

/** Null unless one runway is clearly best, and comfortably usable. */
export function fieldIn(
  weather: PracticeWeather,
  {
    aircraft,
    airport,
    operation,
    time,
  }: { aircraft: TripAircraft; airport: Airport; operation: Operation; time: number },
): Field | null {
  const variation = magneticVariation(airport, time);
  const ends = runwayEnds(airport, variation).map((end) => ({
    ...end,
    ...runwayWind(weather, end.trueHeading),
  }));
  const [best, next] = [...ends].sort((a, b) => b.headwindKt - a.headwindKt);
  if (
    !best ||
    !next ||
    best.headwindKt - Math.max(0, next.headwindKt) < CLEAR_LEAD_KT ||
    best.crosswindKt < MIN_CROSSWIND_KT ||
    best.crosswindKt > aircraft.demonstratedCrosswindKt ||
    weather.windKt > aircraft.performance.wind.maxRecommendedKt ||
    ends.some((end) => isMisnumbered(end, variation))
  ) {
    return null;
  }

  const conditions: RunwayConditions = {
    elevationFt: airport.elevationFt,
    altimeterInHg: weather.altimeterInHg,
    tempC: weather.tempC,
    wind: weather,
    heading: best.trueHeading,
    lengthFt: best.runway.lengthFt,
    paved: true,
    flapsUp: false,
  };
  const { pressureFt } = fieldAir(conditions);
  const distance = runwayDistance(aircraft.performance, operation, {
    ...conditions,
    pressureFt,
    headwindKt: best.headwindKt,
  });
  if (distance.kind === 'offTable' || distance.totalFt * RUNWAY_MARGIN > conditions.lengthFt)
    return null;
  return { airport, weather, ends, best, conditions, distance };
}
