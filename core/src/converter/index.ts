export { convertEntry, readFuelDensity, type Entry, type Side } from './convertEntry.ts';
export { UNIT_PAIRS, type UnitPair, type UnitPairId } from './unitPairs.ts';
