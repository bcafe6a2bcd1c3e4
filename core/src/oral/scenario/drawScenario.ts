import { pick, type Random } from '../../random/index.ts';
import type { TripAircraft } from '../../trip/aircraftSchemas.ts';
import type { Load } from '../../trip/loading/weighLoad.ts';
import { planFlight, type Flight, type FlightPlan } from '../../trip/navlog/planFlight.ts';
import { suitsCourse } from '../../trip/navlog/suitsCourse.ts';
import type { Equipment } from '../equipmentSchema.ts';
import type { OralMaterial } from '../Oral.ts';
import { drawLoad, type LoadFault } from './drawLoad.ts';
import { drawRoute, type Route } from './drawRoute.ts';
import { drawWeather, weatherNearby, type PracticeWeather } from './drawWeather.ts';
import { fieldIn, type Field } from './fieldIn.ts';
import { firstFound } from './firstFound.ts';

const MIN_CRUISE_AGL_FT = 3500;
const LOAD_FAULTS: LoadFault[] = ['none', 'none', 'weight', 'weight', 'cg'];

/** A day trip that can be flown once the examiner's traps have been found and put right. */
export interface Scenario {
  /** `YYYY-MM-DD`. */
  day: string;
  route: Route;
  departure: Field;
  destination: Field;
  flight: Flight;
  plan: FlightPlan;
  load: Load;
  loadFault: LoadFault;
  inoperative: Equipment;
}

function drawFlight(
  aircraft: TripAircraft,
  route: Route,
  surface: PracticeWeather,
  random: Random,
): Flight {
  const floorFt = Math.max(route.from.elevationFt, route.to.elevationFt) + MIN_CRUISE_AGL_FT;
  const lowestFt = Math.ceil((floorFt - 500) / 1000) * 1000 + 500;
  const altitudeFt = suitsCourse(lowestFt, route) ? lowestFt : lowestFt + 1000;
  const { windDir, windKt, tempC } = weatherNearby(
    surface,
    altitudeFt - route.from.elevationFt,
    random,
  );

  // The table's slowest and fastest settings are not ones that a pilot would plan on.
  const settings = aircraft.performance.cruise.rows.flatMap((row) => row.settings.slice(1, -1));
  const { rpm } = pick(settings, random);
  return {
    legs: [route],
    altitudeFt,
    rpm,
    tempC,
    windDir,
    windKt,
    night: false,
    landsAtEachStop: true,
  };
}

export function drawScenario(
  { aircraft, airports, equipment }: Pick<OralMaterial, 'aircraft' | 'airports' | 'equipment'>,
  day: string,
  random: Random,
): Scenario {
  const time = Date.parse(day);
  const loadFault = pick(LOAD_FAULTS, random);
  const inoperative = pick(equipment, random);

  const flyRoute = (route: Route): Scenario | null => {
    const weather = drawWeather(route.from, day, random);
    const departure = fieldIn(weather, {
      aircraft,
      airport: route.from,
      operation: 'takeoff',
      time,
    });
    if (!departure) return null;

    const arrival = weatherNearby(weather, route.to.elevationFt - route.from.elevationFt, random);
    const destination = fieldIn(arrival, {
      aircraft,
      airport: route.to,
      operation: 'landing',
      time,
    });
    if (!destination) return null;

    const flight = drawFlight(aircraft, route, weather, random);
    const plan = planFlight(aircraft, flight);
    if (plan.kind === 'offTable' || plan.cruise.cautions.length > 0) return null;

    const load = firstFound(100, () => drawLoad(aircraft, plan, loadFault, random));
    return (
      load && { day, route, departure, destination, flight, plan, load, loadFault, inoperative }
    );
  };

  const scenario = firstFound(200, () => {
    const route = drawRoute(airports, time, random);
    return route && firstFound(6, () => flyRoute(route));
  });
  if (!scenario)
    throw new Error('No practice trip can be flown with this aircraft and these airports');
  return scenario;
}
