import { formatDirection } from '../../geo/index.ts';
import { figure, verdictOf, type Finding, type Worksheet } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { offTableWorksheet } from '../offTable.ts';
import { fieldAir } from './fieldAir.ts';
import type { Operation, RunwayConditions } from './RunwayConditions.ts';
import { runwayDistance } from './runwayDistance.ts';
import { windInWords, runwayWind } from './runwayWind.ts';

function lengthFinding(name: string, neededFt: number, lengthFt: number): Finding {
  const runway = `the ${figure(lengthFt)} ft runway`;
  return neededFt > lengthFt
    ? { standing: 'bad', text: `${name} is ${figure(neededFt - lengthFt)} ft more than ${runway}` }
    : { standing: 'good', text: `${name} leaves ${figure(lengthFt - neededFt)} ft of ${runway}` };
}

function crosswindFinding({ demonstratedCrosswindKt }: TripAircraft, crosswindKt: number): Finding {
  const start = `Crosswind ${figure(crosswindKt)} kt`;
  return crosswindKt > demonstratedCrosswindKt
    ? {
        standing: 'caution',
        text: `${start} is above the ${demonstratedCrosswindKt} kt demonstrated`,
      }
    : { standing: 'good', text: `${start}, demonstrated ${demonstratedCrosswindKt}` };
}

function cautionsFor({ performance }: TripAircraft, { wind, paved }: RunwayConditions): Finding[] {
  const { maxRecommendedKt } = performance.wind;
  return [
    Math.max(wind.windKt, wind.gustKt ?? 0) > maxRecommendedKt &&
      `The wind is above the ${maxRecommendedKt} kt that the handbook recommends as the most`,
    !paved &&
      'These figures are for a paved, level, dry runway. The handbook has no correction for any other',
  ]
    .filter((text) => text !== false)
    .map((text) => ({ standing: 'caution', text }));
}

export function runwayWorksheet(
  aircraft: TripAircraft,
  operation: Operation,
  conditions: RunwayConditions,
): Worksheet {
  const { performance } = aircraft;
  const { lengthFt, tempC, flapsUp } = conditions;
  const { pressureFt, densityFt, ...air } = fieldAir(conditions);
  const { headwindKt, crosswindKt, ...wind } = runwayWind(conditions.wind, conditions.heading);
  const distance = runwayDistance(performance, operation, {
    pressureFt,
    tempC,
    headwindKt,
    flapsUp,
  });

  const given = [
    {
      label: 'Runway',
      text: `${figure(lengthFt)} ft, ${formatDirection(conditions.heading)} true`,
    },
    { label: 'Elevation', text: `${figure(conditions.elevationFt)} ft` },
    { label: 'Air', text: `${figure(tempC)} °C, ${figure(conditions.altimeterInHg, 2)} inHg` },
    { label: 'Wind', text: windInWords(conditions.wind) },
  ];
  const working = [
    { title: 'Air', lines: air.working },
    { title: 'Wind', lines: wind.working },
  ].filter(({ lines }) => lines.length > 0);
  const sources = [
    `Distances and corrections: ${performance[operation].source}`,
    `Wind limits: ${performance.wind.source}`,
  ];
  if (distance.kind === 'offTable') return offTableWorksheet(distance, { given, working, sources });

  const findings = [
    lengthFinding('The ground roll', distance.rollFt, lengthFt),
    lengthFinding('The distance over 50 ft', distance.totalFt, lengthFt),
    crosswindFinding(aircraft, crosswindKt),
    ...cautionsFor(aircraft, conditions),
  ];
  return {
    given,
    verdict: verdictOf(findings, {
      good: `Fits, with ${figure(lengthFt - distance.totalFt)} ft to spare`,
      caution: 'Fits on paper, with cautions',
      bad: 'The runway is too short',
    }),
    figures: [
      { label: 'Ground roll', text: `${figure(distance.rollFt)} ft` },
      { label: 'Over 50 ft', text: `${figure(distance.totalFt)} ft` },
      { label: 'Density altitude', text: `${figure(densityFt)} ft` },
      { label: 'Crosswind', text: `${figure(crosswindKt)} kt` },
    ],
    table: distance.cells,
    // A table's edge errs on the safe side, so it is told but leaves the verdict alone.
    findings: [
      ...findings,
      ...distance.edges.map((text): Finding => ({ standing: 'caution', text })),
    ],
    working: [...working, { title: 'Distance', lines: distance.working }],
    assumptions: [
      performance[operation].conditions,
      'Book figures, rounded against you, with no safety margin added.',
    ],
    sources,
  };
}
