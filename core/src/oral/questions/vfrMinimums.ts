export interface Situation {
  airspace: 'B' | 'C' | 'D' | 'E' | 'G';
  altitudeFt: number;
  aboveGroundFt: number;
  night: boolean;
}

interface Minimums {
  visibilitySm: number;
  /** Zero is clear of clouds. */
  belowCloudFt: number;
}

/** The table of 14 CFR 91.155(a), for an airplane away from a traffic pattern. */
export function vfrMinimums({ airspace, altitudeFt, aboveGroundFt, night }: Situation): Minimums {
  const usual = { visibilitySm: 3, belowCloudFt: 500 };
  if (airspace === 'B') return { visibilitySm: 3, belowCloudFt: 0 };
  if (airspace === 'C' || airspace === 'D') return usual;
  if (airspace === 'G' && aboveGroundFt <= 1200)
    return night ? usual : { visibilitySm: 1, belowCloudFt: 0 };
  if (altitudeFt >= 10_000) return { visibilitySm: 5, belowCloudFt: 1000 };
  return airspace === 'G' && !night ? { visibilitySm: 1, belowCloudFt: 500 } : usual;
}
