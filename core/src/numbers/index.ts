export { formatNumber } from './formatNumber.ts';
export { readNumber, usesDecimalComma, type NumberReading } from './readNumber.ts';
