import type { FlightCategory } from '@checkride/core/weather';
import type { Tone } from '../theme/themes.ts';

interface Look {
  tone: Tone;
  /** An SVG path in a 12-point square, so that colour is never the only sign. */
  shape: string;
}

const LOOKS: Record<FlightCategory, Look> = {
  VFR: { tone: 'vfr', shape: 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1z' },
  MVFR: { tone: 'mvfr', shape: 'M6 0l6 6-6 6-6-6z' },
  IFR: { tone: 'ifr', shape: 'M6 .5L12 11H0z' },
  LIFR: { tone: 'lifr', shape: 'M1 1h10v10H1z' },
};

export function lookOf(category: FlightCategory | null): Look {
  return category ? LOOKS[category] : { tone: 'muted', shape: 'M1 5h10v2H1z' };
}
