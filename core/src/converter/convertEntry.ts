import { formatNumber, readNumber, type NumberReading } from '../numbers/index.ts';
import type { UnitPair } from './unitPairs.ts';

export type Side = 'first' | 'second';

/** What the pilot typed, and where. It stays the source, so a rounded result never feeds back. */
export interface Entry {
  side: Side;
  text: string;
}

/** The text of the other field: blank unless the entry, and for fuel the density, is a number. */
export function convertEntry(
  pair: UnitPair,
  entry: Entry,
  { locale, fuelDensity }: { locale: string; fuelDensity: number | null },
): string {
  const reading = readNumber(entry.text, locale);
  const factor = pair.factor === 'fuelDensity' ? fuelDensity : pair.factor;
  if (reading.kind !== 'number' || factor === null) return '';

  const { offset = 0 } = pair;
  const result =
    entry.side === 'first' ? (reading.value - offset) * factor : reading.value / factor + offset;
  return Number.isFinite(result)
    ? formatNumber(result, locale, { decimals: 2, grouped: false })
    : '';
}

/** Reads a custom fuel density in pounds per US gallon. */
export function readFuelDensity(text: string, locale: string): NumberReading {
  const reading = readNumber(text, locale);
  return reading.kind === 'number' && reading.value <= 0
    ? { kind: 'invalid', message: 'Enter a density above zero.' }
    : reading;
}
