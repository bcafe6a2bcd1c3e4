import type { Airport } from '../../airports/index.ts';
import type { Certificate } from '../../content/index.ts';
import { formatDirection } from '../../geo/index.ts';
import { formatDate } from '../../time/index.ts';
import { windInWords } from '../../trip/runway/runwayWind.ts';
import { figure, type Line } from '../../worksheet/index.ts';
import type { Scenario } from './drawScenario.ts';
import { practiceMetar } from './drawWeather.ts';
import type { Field } from './fieldIn.ts';

const describe = ({ name, code, city, state, elevationFt }: Airport) =>
  `${name} (${code}), ${[city, state].filter(Boolean).join(', ')}. Elevation ${figure(elevationFt)} ft`;

export function weatherLine({ day }: Scenario, { airport, weather }: Field): Line {
  return {
    label: `Practice weather at ${airport.code}, not real`,
    text: practiceMetar(airport.code, day, weather),
  };
}

export function loadLines({ load }: Scenario): Line[] {
  return [
    {
      label: 'Sample airplane, empty',
      text: `${figure(load.emptyWeightLb)} lb, moment ${figure(load.emptyMomentLbIn)} lb-in`,
    },
    {
      label: 'Aboard',
      text: `You ${load.pilotLb} lb, passenger ${load.passengerLb} lb, baggage ${load.baggageLb} lb`,
    },
  ];
}

/** The assignment as the examiner hands it over. It gives no answer away. */
export function briefingFor(scenario: Scenario, certificate: Certificate): Line[] {
  const { day, route, flight, load, inoperative } = scenario;
  return [
    {
      label: 'The flight',
      text: `Around midday on ${formatDate(day)}, as a ${certificate} pilot with any endorsements that it needs`,
    },
    { label: 'From', text: describe(route.from) },
    { label: 'To', text: describe(route.to) },
    {
      label: 'Route',
      text: `${figure(route.distanceNm, 1)} NM on ${formatDirection(route.magneticCourse)} magnetic, at ${figure(flight.altitudeFt)} ft and ${flight.rpm} RPM`,
    },
    ...loadLines(scenario),
    { label: 'In the tanks', text: `${load.fuelGal} gal` },
    { label: 'Found on preflight', text: `The ${inoperative.name} is inoperative` },
    weatherLine(scenario, scenario.departure),
    weatherLine(scenario, scenario.destination),
    { label: 'Practice wind aloft', text: `${windInWords(flight)}, ${figure(flight.tempC)} °C` },
  ];
}
