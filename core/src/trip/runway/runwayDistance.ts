import { figure, roundDown, roundUp, type Line, type Table } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { bracket, bracketColumns, entriesOf, interpolate, readRow } from '../bracket.ts';
import { offTable, type OffTable } from '../offTable.ts';
import type { Operation } from './RunwayConditions.ts';

type Performance = TripAircraft['performance'];

interface Distances {
  rollFt: number;
  /** Over a 50 ft obstacle. */
  totalFt: number;
}

export interface RunwayDistance extends Distances {
  kind: 'distance';
  /** The handbook's cells that were read. */
  cells: Table;
  /** Where the edge of the handbook's data stood in for the real conditions. */
  edges: string[];
  working: Line[];
}

interface Conditions {
  pressureFt: number;
  tempC: number;
  headwindKt: number;
  flapsUp: boolean;
}

interface Correction {
  label: string;
  percent: number;
  /** How the percentage comes about. */
  reckoning: string;
}

const both = ({ rollFt, totalFt }: Distances) =>
  `${figure(rollFt)} ft roll, ${figure(totalFt)} ft over 50 ft`;

function windCorrections({ corrections, wind }: Performance, headwindKt: number): Correction[] {
  if (headwindKt === 0) return [];
  const isTailwind = headwindKt < 0;
  const rate = isTailwind ? corrections.tailwind : corrections.headwind;
  const knots = isTailwind ? -headwindKt : Math.min(headwindKt, wind.maxRecommendedKt);
  const size = (isTailwind ? roundUp : roundDown)((knots / rate.perKt) * rate.percent);
  return [
    {
      label: isTailwind ? 'Tailwind' : 'Headwind',
      percent: isTailwind ? size : -size,
      reckoning: `${figure(knots)} ÷ ${rate.perKt} × ${rate.percent}% = ${size}% ${isTailwind ? 'longer' : 'shorter'}`,
    },
  ];
}

/** Interpolates the handbook's table and corrects it. Every rounding lengthens the distance. */
export function runwayDistance(
  performance: Performance,
  operation: Operation,
  { pressureFt, tempC, headwindKt, flapsUp }: Conditions,
): RunwayDistance | OffTable {
  const table = performance[operation];
  const { tailwind, flapsUpLanding } = performance.corrections;
  const { maxRecommendedKt } = performance.wind;

  const rows = bracket(table.rows, (row) => row.altitudeFt, pressureFt);
  const columns = bracketColumns(table.temperaturesC, tempC);
  if (!rows) {
    const top = Math.max(...table.rows.map((row) => row.altitudeFt));
    return offTable(
      `Pressure altitude is ${figure(pressureFt)} ft, and the table ends at ${figure(top)} ft`,
    );
  }
  if (!columns) {
    return offTable(
      `It is ${figure(tempC)} °C, and the table ends at ${Math.max(...table.temperaturesC)} °C`,
    );
  }
  if (-headwindKt > tailwind.maxKt) {
    return offTable(
      `The tailwind is ${figure(-headwindKt)} kt, and the handbook’s correction ends at ${tailwind.maxKt} kt`,
    );
  }

  let distances: Distances = {
    rollFt: roundUp(interpolate(rows, (row) => readRow(row.rollFt, columns))),
    totalFt: roundUp(interpolate(rows, (row) => readRow(row.totalFt, columns))),
  };
  const atTemperature = `${figure(Math.max(tempC, columns.low.heading))} °C`;
  const working = entriesOf(rows).map((row) => ({
    label: `Table at ${figure(row.altitudeFt)} ft and ${atTemperature}`,
    text: both({ rollFt: readRow(row.rollFt, columns), totalFt: readRow(row.totalFt, columns) }),
  }));
  if (columns.low !== columns.high) {
    working.unshift({
      label: 'Temperature',
      text: `${figure(columns.fraction * 100)}% of the way from ${columns.low.heading} to ${columns.high.heading} °C`,
    });
  }
  if (rows.low !== rows.high) {
    working.push({
      label: `At ${figure(pressureFt)} ft, ${figure(rows.fraction * 100)}% of the way between`,
      text: both(distances),
    });
  }

  const corrections = windCorrections(performance, headwindKt);
  if (operation === 'landing' && flapsUp) {
    const { percent, extraKias } = flapsUpLanding;
    corrections.push({
      label: `Flaps up, flown ${extraKias} KIAS faster`,
      percent,
      reckoning: `${percent}% longer`,
    });
  }
  for (const { label, percent, reckoning } of corrections) {
    const correct = (feet: number) => roundUp((feet * (100 + percent)) / 100);
    distances = { rollFt: correct(distances.rollFt), totalFt: correct(distances.totalFt) };
    working.push({ label, text: `${reckoning}: ${both(distances)}` });
  }

  const edges = [
    rows.belowTable &&
      `Pressure altitude is below the table, so its ${figure(rows.low.altitudeFt)} ft row is used`,
    columns.belowTable &&
      `It is colder than the table, so its ${figure(columns.low.heading)} °C column is used`,
    headwindKt > maxRecommendedKt && `Only ${maxRecommendedKt} kt of the headwind is credited`,
  ];
  return {
    kind: 'distance',
    ...distances,
    cells: {
      columns: [
        'Roll / over 50 ft',
        ...entriesOf(columns).map(({ heading }) => `${figure(heading)} °C`),
      ],
      rows: entriesOf(rows).map((row) => ({
        cells: [
          `${figure(row.altitudeFt)} ft`,
          ...entriesOf(columns).map(({ index }) => `${row.rollFt[index]} / ${row.totalFt[index]}`),
        ],
      })),
    },
    edges: edges.filter((edge) => edge !== false),
    working,
  };
}
