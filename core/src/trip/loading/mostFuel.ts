import { figure, round, roundDown, type Line } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { breaksLimit, weighLoad, type Load } from './weighLoad.ts';

interface MostFuel {
  /** Null if no amount is both within limits and enough to take off. */
  gal: number | null;
  limitedByCg: boolean;
  working: Line[];
}

/** The most fuel, to a tenth of a gallon, that keeps ramp and takeoff within weight and CG. */
export function mostFuel(
  aircraft: TripAircraft,
  load: Omit<Load, 'fuelGal' | 'burnGal'>,
): MostFuel {
  const { limits, fuel } = aircraft.loading;
  const taxiGal = aircraft.performance.climb.startTaxiTakeoffGal;
  const taxiLb = taxiGal * fuel.lbPerGal;
  const leastGal = round(fuel.minTakeoffGal + taxiGal, 1);

  const weights = [load.emptyWeightLb, load.pilotLb, load.passengerLb, load.baggageLb];
  const dryLb = weights.reduce((sum, weight) => sum + weight);
  const allowedLb = Math.min(limits.maxRampLb, limits.maxTakeoffLb + taxiLb);
  const byWeightGal = roundDown((allowedLb - dryLb) / fuel.lbPerGal, 1);
  const roomGal = Math.min(byWeightGal, fuel.usableGal);

  const fits = (fuelGal: number) => {
    const { ramp, takeoff } = weighLoad(aircraft, { ...load, fuelGal, burnGal: 0 });
    return !breaksLimit(ramp) && !breaksLimit(takeoff);
  };
  let gal = roomGal;
  while (gal >= leastGal && !fits(gal)) gal = round(gal - 0.1, 1);

  const conclusion = () => {
    if (roomGal < leastGal) return `None: start and takeoff need ${figure(leastGal)} gal`;
    if (gal < leastGal) return 'None: no amount keeps the CG in range';
    if (gal < roomGal) return `${figure(gal, 1)} gal, since more puts the CG out of range`;
    return `${figure(gal, 1)} gal, ${gal === fuel.usableGal ? 'which fills the tanks' : 'limited by weight'}`;
  };

  return {
    gal: gal >= leastGal ? gal : null,
    limitedByCg: gal < roomGal,
    working: [
      {
        label: 'Weight without fuel',
        text: `${weights.map((weight) => figure(weight)).join(' + ')} = ${figure(dryLb)} lb`,
      },
      {
        label: 'Allowed on the ramp',
        text: `The lesser of ${figure(limits.maxRampLb)} and ${figure(limits.maxTakeoffLb)} + ${figure(taxiLb)} of taxi fuel = ${figure(allowedLb)} lb`,
      },
      {
        label: 'Room for fuel',
        text: `(${figure(allowedLb)} − ${figure(dryLb)}) ÷ ${fuel.lbPerGal} = ${figure(byWeightGal, 1)} gal, rounded down`,
      },
      { label: 'Result', text: conclusion() },
    ],
  };
}
