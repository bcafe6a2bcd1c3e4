/** The largest of 1, 2, 5, 10, 20, 50 and so on, or their tenths, that the value reaches. */
export function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((multiple) => multiple * power <= value) ?? 1);
}

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

/** A few round, whole ticks that cover zero and every value. */
export function axisFor(values: readonly number[]): Axis {
  const lowest = values.reduce((a, b) => Math.min(a, b), 0);
  const highest = values.reduce((a, b) => Math.max(a, b), 1);
  const step = Math.max(1, roundDownToStep((highest - lowest) / 2));
  const first = Math.ceil(lowest / step);
  const last = Math.ceil(highest / step);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
  // The bottom is not rounded: GPS altitude dips a few feet below zero at any seaside airport.
  return { min: lowest, max: last * step, ticks };
}
