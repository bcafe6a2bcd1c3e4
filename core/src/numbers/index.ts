export { clamp } from './clamp.ts';
export { countOf, formatCount } from './counts.ts';
export { formatNumber } from './formatNumber.ts';
export { readNumber, usesDecimalComma, type NumberReading } from './readNumber.ts';
