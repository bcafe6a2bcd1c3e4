import { formatNumber } from '../numbers/index.ts';

/** Binary noise must not tip a figure that is already round: 1.1 × 3 is 3.3, not 3.4. */
function scaled(value: number, decimals: number): number {
  return Math.round(value * 10 ** (decimals + 6)) / 1e6;
}

export function round(value: number, decimals = 0): number {
  return Math.round(scaled(value, decimals)) / 10 ** decimals + 0;
}

export function roundUp(value: number, decimals = 0): number {
  return Math.ceil(scaled(value, decimals)) / 10 ** decimals + 0;
}

export function roundDown(value: number, decimals = 0): number {
  return Math.floor(scaled(value, decimals)) / 10 ** decimals + 0;
}

/**
 * A number as the handbook and the examiner write it, whatever the device's locale. Without
 * `decimals` it keeps up to two.
 */
export function figure(value: number, decimals?: number): string {
  return formatNumber(round(value, decimals ?? 2), 'en-US', { decimals }).replace('-', '−');
}

/** A term of a sum: `+ 4` or `− 4`. */
export function term(value: number, decimals?: number): string {
  return `${value < 0 ? '−' : '+'} ${figure(Math.abs(value), decimals)}`;
}
