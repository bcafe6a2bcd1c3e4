/** Worst first. */
export const FLIGHT_CATEGORIES = ['LIFR', 'IFR', 'MVFR', 'VFR'] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

// The limits are those of AIM 7-1-7. Throughout, null is a category that cannot be known.

export function categoryOfCeiling(feet: number): FlightCategory {
  if (feet < 500) return 'LIFR';
  if (feet < 1000) return 'IFR';
  return feet <= 3000 ? 'MVFR' : 'VFR';
}

export function categoryOfVisibility(statuteMiles: number): FlightCategory {
  if (statuteMiles < 1) return 'LIFR';
  if (statuteMiles < 3) return 'IFR';
  return statuteMiles <= 5 ? 'MVFR' : 'VFR';
}

/** The worst of several. An unknown one hides no bad news, but it does rule out VFR. */
export function worstCategory(
  categories: readonly (FlightCategory | null)[],
): FlightCategory | null {
  const worst = FLIGHT_CATEGORIES.find((category) => categories.includes(category)) ?? null;
  return worst === 'VFR' && categories.includes(null) ? null : worst;
}
