import { round, roundDown, roundUp } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { bracket, interpolate } from '../bracket.ts';

/** One airplane's weighing record. */
export interface Airplane {
  emptyWeightLb: number;
  emptyMomentLbIn: number;
  seatArmIn: number;
  fuelArmIn: number;
  baggageArmIn: number;
}

export interface Load extends Airplane {
  pilotLb: number;
  passengerLb: number;
  baggageLb: number;
  /** Usable fuel aboard before the engine starts. */
  fuelGal: number;
  /** Burned between takeoff and landing. */
  burnGal: number;
}

export interface Mass {
  weightLb: number;
  armIn: number;
  momentLbIn: number;
}

/** The whole airplane at one moment of the flight, with the CG limits at that weight. */
export interface Balance extends Mass {
  forwardIn: number;
  aftIn: number;
  /** `unpublished` is lighter than the envelope's lowest corner, and inside that corner's limits. */
  cg: 'inside' | 'forward' | 'aft' | 'unpublished';
  maxLb: number;
  overweight: boolean;
}

export const PHASES = ['ramp', 'takeoff', 'landing'] as const;
export type Phase = (typeof PHASES)[number];

type Item = 'empty' | 'pilot' | 'passenger' | 'baggage' | 'fuel' | 'taxi' | 'burn';
export type Weighing = Record<Item, Mass> & Record<Phase, Balance>;

function massAt(weightLb: number, armIn: number): Mass {
  return { weightLb, armIn, momentLbIn: round(weightLb * armIn) };
}

function balanceOf(masses: Mass[], maxLb: number, { loading }: TripAircraft): Balance {
  const weightLb = roundUp(
    masses.reduce((sum, mass) => sum + mass.weightLb, 0),
    2,
  );
  const momentLbIn = masses.reduce((sum, mass) => sum + mass.momentLbIn, 0);

  // The ramp weight may lie above the envelope, where the top corner's limits hold.
  const { envelope } = loading.limits;
  const top = envelope.at(-1) ?? envelope[0];
  const corners = bracket(envelope, (corner) => corner.weightLb, weightLb);
  const forwardIn = corners
    ? roundUp(
        interpolate(corners, (corner) => corner.forwardIn),
        2,
      )
    : top.forwardIn;
  const aftIn = corners
    ? roundDown(
        interpolate(corners, (corner) => corner.aftIn),
        2,
      )
    : top.aftIn;

  // A CG just outside a limit is rounded away from it, so that the two never print alike.
  const exactIn = momentLbIn / weightLb;
  const balance = { weightLb, momentLbIn, forwardIn, aftIn, maxLb, overweight: weightLb > maxLb };
  if (exactIn < forwardIn) return { ...balance, armIn: roundDown(exactIn, 2), cg: 'forward' };
  if (exactIn > aftIn) return { ...balance, armIn: roundUp(exactIn, 2), cg: 'aft' };
  const cg = corners?.belowTable ? 'unpublished' : 'inside';
  return { ...balance, armIn: round(exactIn, 2), cg };
}

export function weighLoad(aircraft: TripAircraft, load: Load): Weighing {
  const { limits, fuel: tanks } = aircraft.loading;
  const fuelOf = (gal: number) => massAt(gal * tanks.lbPerGal, load.fuelArmIn);

  const aboard = {
    empty: {
      weightLb: load.emptyWeightLb,
      armIn: load.emptyMomentLbIn / load.emptyWeightLb,
      momentLbIn: load.emptyMomentLbIn,
    },
    pilot: massAt(load.pilotLb, load.seatArmIn),
    passenger: massAt(load.passengerLb, load.seatArmIn),
    baggage: massAt(load.baggageLb, load.baggageArmIn),
    fuel: fuelOf(load.fuelGal),
  };
  const taxi = fuelOf(-aircraft.performance.climb.startTaxiTakeoffGal);
  const burn = fuelOf(-load.burnGal);

  const ramp = balanceOf(Object.values(aboard), limits.maxRampLb, aircraft);
  const takeoff = balanceOf([ramp, taxi], limits.maxTakeoffLb, aircraft);
  const landing = balanceOf([takeoff, burn], limits.maxLandingLb, aircraft);
  return { ...aboard, taxi, burn, ramp, takeoff, landing };
}

export function breaksLimit({ overweight, cg }: Balance): boolean {
  return overweight || cg === 'forward' || cg === 'aft';
}
