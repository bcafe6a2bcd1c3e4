import { mostFuel } from '../../trip/loading/mostFuel.ts';
import { weighLoad } from '../../trip/loading/weighLoad.ts';
import { fuelWorking, reserveWorking } from '../../trip/navlog/flightWorking.ts';
import { RESERVE } from '../../trip/navlog/planFlight.ts';
import { figure, roundDown } from '../../worksheet/index.ts';
import { loadLines } from '../scenario/briefingFor.ts';
import { expectChoice, expectNumber, type Examination, type Posed } from './posing.ts';

export function askLoading({ aircraft, scenario }: Examination): Posed {
  const { load, loadFault } = scenario;
  const { empty, pilot, passenger, baggage, fuel, ramp, takeoff } = weighLoad(aircraft, load);
  const sum = (quantity: 'weightLb' | 'momentLbIn') =>
    `${[empty, pilot, passenger, baggage, fuel].map((mass) => figure(mass[quantity])).join(' + ')} = ${figure(ramp[quantity])}`;

  return {
    prompt: `The airplane has ${load.fuelGal} gallons in it. With the two of us and the baggage, are we within weight and CG limits?`,
    given: [
      ...loadLines(scenario),
      {
        label: 'Arms',
        text: `Seats ${load.seatArmIn} in, fuel ${load.fuelArmIn} in, baggage ${load.baggageArmIn} in`,
      },
    ],
    expected: expectChoice(
      {
        none: 'Yes, within both',
        weight: 'No, we are too heavy',
        cg: 'No, the weight is fine but the CG is out',
      },
      loadFault,
    ),
    working: [
      {
        label: 'Airplane, pilot, passenger, baggage and fuel',
        text: `${sum('weightLb')} lb, limit ${figure(ramp.maxLb)}`,
      },
      { label: 'Their moments, each weight × arm', text: `${sum('momentLbIn')} lb-in` },
      {
        label: 'Takeoff weight, after the taxi fuel',
        text: `${figure(takeoff.weightLb)} lb, limit ${figure(takeoff.maxLb)}`,
      },
      {
        label: 'Takeoff CG',
        text: `${figure(takeoff.momentLbIn)} ÷ ${figure(takeoff.weightLb)} = ${figure(takeoff.armIn, 2)} in, limits ${figure(takeoff.forwardIn, 2)} to ${figure(takeoff.aftIn, 2)}`,
      },
    ],
    sources: [aircraft.loading.limits.source, aircraft.loading.arms.source],
    topic:
      loadFault === 'cg'
        ? 'aft CG limit'
        : 'weight and balance moment arm CG maximum takeoff weight',
  };
}

export function askMostFuel({ aircraft, scenario }: Examination): Posed | null {
  const { gal, limitedByCg, working } = mostFuel(aircraft, scenario.load);
  // Where the CG sets the limit it takes trial and error, which is no question for an oral.
  if (gal === null || limitedByCg) return null;

  const { limits, fuel } = aircraft.loading;
  const { ramp } = weighLoad(aircraft, { ...scenario.load, fuelGal: gal });
  const rampGal = Math.min(
    fuel.usableGal,
    roundDown(gal + (ramp.maxLb - ramp.weightLb) / fuel.lbPerGal, 1),
  );
  return {
    prompt: 'With the two of us and the baggage, what is the most fuel that we could start with?',
    given: loadLines(scenario),
    // Working to the ramp weight is also right, and so is the takeoff weight rounded down.
    expected: expectNumber(gal, 'fuel', {
      under: gal === fuel.usableGal ? 1 : 1.5,
      over: rampGal - gal,
    }),
    working,
    sources: [limits.source, fuel.source],
    topic: 'useful load maximum ramp weight fuel avgas gallon',
  };
}

export function askFuelNeeded({ aircraft, scenario: { plan } }: Examination): Posed | null {
  const [leg] = plan.legs;
  if (!leg?.climb) return null;

  const { climb, cruise } = aircraft.performance;
  const { fuel } = aircraft.loading;
  return {
    prompt:
      'How much fuel do the regulations require for this trip by day, counting from engine start?',
    given: [
      { label: 'Start, taxi and takeoff', text: `${figure(climb.startTaxiTakeoffGal, 1)} gal` },
      { label: 'Climb', text: `${figure(leg.climb.gal, 1)} gal` },
      {
        label: 'Cruise',
        text: `${figure(leg.level.nm, 1)} NM at a ground speed of ${leg.groundKt} kt, burning ${figure(plan.cruise.gph, 1)} gal/h`,
      },
    ],
    // The margin above stops short of what a night reserve would add.
    expected: expectNumber(plan.requiredGal, 'fuel', { under: 0.3, over: 0.6 }),
    working: [
      ...fuelWorking(aircraft, plan, leg),
      ...reserveWorking(plan),
      { label: 'Rounding', text: 'Time and fuel are rounded up at each step' },
      {
        label: 'Whatever the trip',
        text: `The handbook sets a takeoff minimum for each tank. It comes to ${fuel.minTakeoffGal} gal, and only if the tanks are even`,
      },
    ],
    sources: [RESERVE.source, climb.source, cruise.source, fuel.source],
    topic: `fuel reserve day ${RESERVE.source}`,
  };
}
