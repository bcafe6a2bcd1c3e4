export { formatNumber } from './formatNumber.ts';
export { readNumber, type NumberReading } from './readNumber.ts';
