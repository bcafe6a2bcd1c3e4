/** The same direction, from 0 up to 360. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** A direction as pilots write it: three digits, with north as `360°`. */
export function formatDirection(degrees: number): string {
  const whole = normalizeDegrees(Math.round(degrees)) || 360;
  return `${String(whole).padStart(3, '0')}°`;
}
