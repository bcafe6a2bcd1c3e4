import { HPA_PER_INHG, METERS_PER_FOOT, METERS_PER_NM } from '../units/index.ts';

interface Unit {
  name: string;
  symbol: string;
}

export interface UnitPair {
  first: Unit;
  second: Unit;
  /** second = (first − offset) × factor. Fuel's factor is the density that the pilot picks. */
  factor: number | 'fuelDensity';
  offset?: number;
  /** Whether values below zero make sense: an elevation, an arm or a temperature. */
  signed?: boolean;
}

const METERS = { name: 'Meters', symbol: 'm' };
const NAUTICAL_MILES = { name: 'Nautical miles', symbol: 'NM' };
const POUNDS = { name: 'Pounds', symbol: 'lb' };
const US_GALLONS = { name: 'US gallons', symbol: 'US gal' };
const LITERS = { name: 'Liters', symbol: 'L' };
const STATUTE_MILES_PER_NM = 1.15078;

export const UNIT_PAIRS = {
  'ft-m': {
    first: { name: 'Feet', symbol: 'ft' },
    second: METERS,
    factor: METERS_PER_FOOT,
    signed: true,
  },
  'nm-sm': {
    first: NAUTICAL_MILES,
    second: { name: 'Statute miles', symbol: 'SM' },
    factor: STATUTE_MILES_PER_NM,
  },
  'nm-km': {
    first: NAUTICAL_MILES,
    second: { name: 'Kilometers', symbol: 'km' },
    factor: METERS_PER_NM / 1000,
  },
  'in-m': { first: { name: 'Inches', symbol: 'in' }, second: METERS, factor: 0.0254, signed: true },
  'lb-kg': { first: POUNDS, second: { name: 'Kilograms', symbol: 'kg' }, factor: 0.45359237 },
  'gal-l': { first: US_GALLONS, second: LITERS, factor: 3.785411784 },
  'impgal-l': {
    first: { name: 'Imperial gallons', symbol: 'Imp gal' },
    second: LITERS,
    factor: 4.54609,
  },
  'f-c': {
    first: { name: 'Fahrenheit', symbol: '°F' },
    second: { name: 'Celsius', symbol: '°C' },
    factor: 5 / 9,
    offset: 32,
    signed: true,
  },
  'inhg-hpa': {
    first: { name: 'Inches of mercury', symbol: 'inHg' },
    second: { name: 'Hectopascals', symbol: 'hPa' },
    factor: HPA_PER_INHG,
  },
  'gal-lb': { first: US_GALLONS, second: POUNDS, factor: 'fuelDensity' },
  'kt-mph': {
    first: { name: 'Knots', symbol: 'kt' },
    second: { name: 'Miles per hour', symbol: 'mph' },
    factor: STATUTE_MILES_PER_NM,
  },
} satisfies Record<string, UnitPair>;

export type UnitPairId = keyof typeof UNIT_PAIRS;
