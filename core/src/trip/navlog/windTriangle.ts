import { windOnRunway } from '../../atmosphere/index.ts';
import type { DegreesTrue } from '../../units/index.ts';
import { round, roundDown } from '../../worksheet/index.ts';

export interface WindAloft {
  /** In degrees true. */
  windDir: number;
  windKt: number;
}

export interface WindTriangle {
  headwindKt: number;
  crosswindKt: number;
  /** Degrees to turn into the wind, right positive. */
  correction: number;
  groundKt: number;
}

/** Null when the wind is too strong for the course to be held. */
export function windTriangle(
  course: DegreesTrue,
  ktas: number,
  { windDir, windKt }: WindAloft,
): WindTriangle | null {
  const { headwindKt, crosswindKt, crosswindFrom } = windOnRunway({ windDir, windKt }, course);
  if (crosswindKt >= ktas) return null;

  const crab = Math.asin(crosswindKt / ktas);
  const groundKt = roundDown(ktas * Math.cos(crab) - headwindKt);
  const correction = round(((crosswindFrom === 'left' ? -crab : crab) * 180) / Math.PI);
  return groundKt > 0 ? { headwindKt, crosswindKt, correction, groundKt } : null;
}
