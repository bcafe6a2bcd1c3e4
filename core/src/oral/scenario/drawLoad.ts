import type { Random } from '../../random/index.ts';
import type { TripAircraft } from '../../trip/aircraftSchemas.ts';
import { sampleAirplane } from '../../trip/loading/sampleAirplane.ts';
import { PHASES, weighLoad, type Load } from '../../trip/loading/weighLoad.ts';
import type { FlightPlan } from '../../trip/navlog/planFlight.ts';
import { round } from '../../worksheet/index.ts';
import { between } from './between.ts';

export type LoadFault = 'none' | 'weight' | 'cg';

// No load is so near a limit that rounding, or forgetting the taxi fuel, changes the answer.
const CLEAR_LB = 2;
const CLEAR_IN = 0.06;

function clearFault(aircraft: TripAircraft, load: Load): LoadFault | null {
  const weighing = weighLoad(aircraft, load);
  const { ramp, takeoff } = weighing;
  if (ramp.weightLb >= ramp.maxLb + CLEAR_LB) return 'weight';
  if (ramp.weightLb > takeoff.maxLb - CLEAR_LB) return null;
  if (takeoff.armIn >= takeoff.aftIn + CLEAR_IN) return 'cg';

  const isInside = PHASES.map((phase) => weighing[phase]).every(
    ({ cg, armIn, forwardIn, aftIn }) =>
      cg === 'inside' && armIn >= forwardIn + CLEAR_IN && armIn <= aftIn - CLEAR_IN,
  );
  return isInside ? 'none' : null;
}

/**
 * A load with the given fault, which leaving some fuel behind always cures. Null if this draw is
 * not such a load.
 */
export function drawLoad(
  aircraft: TripAircraft,
  plan: FlightPlan,
  fault: LoadFault,
  random: Random,
): Load | null {
  const { limits, fuel } = aircraft.loading;
  const sample = sampleAirplane(aircraft);
  const emptyWeightLb = between(
    sample.emptyWeightLb + 1,
    (sample.emptyWeightLb + limits.maxEmptyLb) / 2,
    random,
  );
  const emptyArmIn = sample.emptyMomentLbIn / sample.emptyWeightLb + between(-5, 10, random) / 10;
  const leastGal = Math.ceil(Math.max(plan.requiredGal, fuel.minTakeoffGal)) + 1;
  if (leastGal > fuel.usableGal) return null;

  const load = {
    ...sample,
    emptyWeightLb,
    emptyMomentLbIn: round((emptyWeightLb * emptyArmIn) / 100) * 100,
    pilotLb: between(130, 210, random, 5),
    passengerLb: between(115, 230, random, 5),
    baggageLb: between(10, limits.maxBaggageLb, random, 5),
    fuelGal: between(leastGal, fuel.usableGal, random),
    burnGal: plan.burnGal,
  };
  const suits =
    clearFault(aircraft, load) === fault &&
    clearFault(aircraft, { ...load, fuelGal: leastGal }) === 'none';
  return suits ? load : null;
}
