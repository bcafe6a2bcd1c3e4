import { formatDirection } from '../../geo/index.ts';
import { figure, term, type Line } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import type { FlightPlan, PlannedLeg } from './planFlight.ts';

export function headingWorking({ cruise }: FlightPlan, leg: PlannedLeg): Line[] {
  const crab = `${Math.abs(leg.correction)}°`;
  const side = leg.correction === 0 ? '' : leg.correction > 0 ? ' right' : ' left';
  return [
    {
      label: 'Wind correction',
      text: `arcsin(${figure(leg.crosswindKt, 1)} kt across ÷ ${cruise.ktas}) = ${crab}${side}`,
    },
    {
      label: 'Heading',
      text: `${formatDirection(leg.trueCourse)} ${term(leg.correction)}° = ${formatDirection(leg.trueHeading)} true, ${term(-leg.variation)}° of variation = ${formatDirection(leg.magneticHeading)} magnetic`,
    },
    {
      label: 'Ground speed',
      text: `${cruise.ktas} × cos ${crab} ${term(-leg.headwindKt, 1)} of wind = ${leg.groundKt} kt`,
    },
  ];
}

export function fuelWorking(
  { performance }: TripAircraft,
  { cruise }: FlightPlan,
  leg: PlannedLeg,
): Line[] {
  const { climb, level } = leg;
  const cruising = [
    {
      label: 'Cruise time',
      text: `${figure(level.nm, 1)} NM ÷ ${leg.groundKt} kt × 60 = ${level.minutes} min`,
    },
    {
      label: 'Cruise fuel',
      text: `${level.minutes} ÷ 60 × ${figure(cruise.gph, 1)} = ${figure(level.gal, 1)} gal`,
    },
  ];
  if (!climb) return cruising;
  return [
    {
      label: `Climb from ${figure(leg.from.elevationFt)} ft`,
      text: `${climb.minutes} min, ${figure(climb.gal, 1)} gal and ${climb.nm} NM, or ${figure(climb.groundNm, 1)} NM in this wind`,
    },
    ...cruising,
    {
      label: 'Taxi, climb and cruise',
      text: `${figure(performance.climb.startTaxiTakeoffGal, 1)} + ${figure(climb.gal, 1)} + ${figure(level.gal, 1)} = ${figure(leg.gal, 1)} gal`,
    },
  ];
}

export function reserveWorking(plan: FlightPlan): Line[] {
  const [trip, reserve] = [figure(plan.tripGal, 1), figure(plan.reserveGal, 1)];
  return [
    {
      label: 'Reserve',
      text: `${plan.reserveMinutes} min ÷ 60 × ${figure(plan.cruise.gph, 1)} = ${reserve} gal`,
    },
    { label: 'Fuel required', text: `${trip} + ${reserve} = ${figure(plan.requiredGal, 1)} gal` },
  ];
}
