import { figure, round, roundDown, roundUp, type Line } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { bracket, bracketColumns, entriesOf, interpolate, readRow } from '../bracket.ts';
import { offTable, type OffTable } from '../offTable.ts';
import { standardTempC } from '../standardTempC.ts';

type CruiseTable = TripAircraft['performance']['cruise'];

interface Cell {
  power: number;
  ktas: number;
  gph: number;
}

export interface Cruise extends Cell {
  kind: 'cruise';
  cautions: string[];
  working: Line[];
}

export interface CruiseSetting {
  altitudeFt: number;
  rpm: number;
  tempC: number;
}

const describe = ({ power, ktas, gph }: Cell) =>
  `${figure(power)}% power, ${figure(ktas)} KTAS, ${figure(gph)} gal/h`;

/** Interpolates by temperature, RPM and altitude. Speed is rounded down, and fuel flow up. */
export function cruiseAt(
  table: CruiseTable,
  { altitudeFt, rpm, tempC }: CruiseSetting,
): Cruise | OffTable {
  const standardC = standardTempC(altitudeFt);
  const deviationC = round(tempC - standardC, 2);
  const rows = bracket(table.rows, (row) => row.altitudeFt, altitudeFt);
  const columns = bracketColumns(table.isaDeviationsC, deviationC);
  if (!rows) {
    return offTable(
      `The cruise table ends at ${figure(Math.max(...table.rows.map((row) => row.altitudeFt)))} ft`,
    );
  }
  if (!columns) {
    return offTable(
      `It is ${figure(deviationC)} °C above standard, and the cruise table ends at ${Math.max(...table.isaDeviationsC)} °C above`,
    );
  }

  const cellOf = (row: CruiseTable['rows'][number]): Cell => {
    const settings = bracket(row.settings, (setting) => setting.rpm, rpm);
    // The lowest RPM cannot stand in for a lower one: it would overstate the speed.
    const read = (quantity: keyof Cell) =>
      settings && !settings.belowTable
        ? interpolate(settings, (setting) => readRow(setting[quantity], columns))
        : NaN;
    return { power: read('power'), ktas: read('ktas'), gph: read('gph') };
  };
  const gap = entriesOf(rows).find((row) => Number.isNaN(cellOf(row).power));
  if (gap) {
    const listed = gap.settings
      .filter(({ power }) => !Number.isNaN(readRow(power, columns)))
      .map((setting) => setting.rpm);
    return offTable(
      `At ${figure(gap.altitudeFt)} ft and this temperature, the cruise table runs from ${Math.min(...listed)} to ${Math.max(...listed)} RPM`,
    );
  }

  const cell = {
    power: roundUp(interpolate(rows, (row) => cellOf(row).power)),
    ktas: roundDown(interpolate(rows, (row) => cellOf(row).ktas)),
    gph: roundUp(
      interpolate(rows, (row) => cellOf(row).gph),
      1,
    ),
  };
  const { min, max } = table.normalPower;
  if (cell.power > max) {
    return offTable(
      `That is ${cell.power}% power. Above ${max}% the mixture must be full rich, and the table’s fuel flows are for a lean one. Choose a lower RPM`,
    );
  }

  const cautions = [
    rows.belowTable &&
      `The altitude is below the cruise table, so its ${figure(rows.low.altitudeFt)} ft row is used. Expect a higher fuel flow`,
    columns.belowTable &&
      `It is colder than the cruise table, so its column for ${-columns.low.heading} °C below standard is used. Expect a higher fuel flow`,
    cell.power < min &&
      `${cell.power}% power is below normal cruise (${min} to ${max}%), at which a legal reserve is figured`,
  ];
  return {
    kind: 'cruise',
    ...cell,
    cautions: cautions.filter((text) => text !== false),
    working: [
      {
        label: 'Temperature',
        text: `${figure(tempC)} °C is ${figure(Math.abs(deviationC))} °C ${deviationC < 0 ? 'below' : 'above'} the standard ${figure(standardC)} °C`,
      },
      ...entriesOf(rows).map((row) => ({
        label: `Table at ${figure(row.altitudeFt)} ft and ${rpm} RPM`,
        text: describe(cellOf(row)),
      })),
      { label: `Cruise at ${figure(altitudeFt)} ft`, text: describe(cell) },
    ],
  };
}
