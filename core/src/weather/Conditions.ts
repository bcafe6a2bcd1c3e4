import {
  categoryOfCeiling,
  categoryOfVisibility,
  worstCategory,
  type FlightCategory,
} from './flightCategory.ts';

export interface ReportedWind {
  /** Degrees true. Null when variable or not reported, and 0 when calm. */
  windDir: number | null;
  /** Null only when the wind is not reported. */
  windKt: number | null;
  gustKt: number | null;
  windRange: [from: number, to: number] | null;
}

export interface ReportedVisibility {
  visSm: number | null;
  /** `P6SM` is more than `visSm`, and `M1/4SM` less. A garbled group has no `visSm`. */
  visQualifier: 'more' | 'less' | 'garbled' | null;
}

export interface ReportedSky {
  /**
   * `high`: there is a ceiling of unknown height, but it is too high to matter.
   * `unclear`: something unreadable could be a ceiling, and lower than `ceilingFt`.
   */
  sky: 'reported' | 'high' | 'unclear' | 'missing';
  /** Above the ground. Null means "no ceiling" only if `sky` is `reported`. */
  ceilingFt: number | null;
}

export interface Conditions extends ReportedWind, ReportedVisibility, ReportedSky {
  /** In words, such as `light rain`. Null if not mentioned, and empty if said to be none. */
  weather: string[] | null;
  flightCategory: FlightCategory | null;
}

export function categorise(elements: Omit<Conditions, 'flightCategory'>): Conditions {
  const { sky, ceilingFt, visSm } = elements;
  const flightCategory = worstCategory([
    sky === 'reported' || sky === 'high' ? 'VFR' : null,
    categoryOfCeiling(ceilingFt ?? Infinity),
    visSm === null ? null : categoryOfVisibility(visSm),
  ]);
  return { ...elements, flightCategory };
}

/** The conditions after a forecast change: whatever the change does not mention stays. */
export function applyChange(before: Conditions, change: Conditions): Conditions {
  const { windDir, windKt, gustKt, windRange } = change.windKt === null ? before : change;
  const { visSm, visQualifier } = (change.visSm ?? change.visQualifier) === null ? before : change;
  const { sky, ceilingFt } = change.sky === 'missing' ? before : change;
  const weather = change.weather ?? before.weather;
  return categorise({
    windDir,
    windKt,
    gustKt,
    windRange,
    visSm,
    visQualifier,
    sky,
    ceilingFt,
    weather,
  });
}
