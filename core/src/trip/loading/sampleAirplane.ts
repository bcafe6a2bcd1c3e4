import type { TripAircraft } from '../aircraftSchemas.ts';
import type { Airplane } from './weighLoad.ts';

/** The airplane of the handbook's sample problem. */
export function sampleAirplane({ loading: { sample, arms } }: TripAircraft): Airplane {
  const { seatArmIn, fuelArmIn, baggageArmIn } = arms;
  return {
    emptyWeightLb: sample.emptyWeightLb,
    emptyMomentLbIn: sample.emptyMomentLbIn,
    seatArmIn,
    fuelArmIn,
    baggageArmIn,
  };
}
