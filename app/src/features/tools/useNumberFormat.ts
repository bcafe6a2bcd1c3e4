import { formatNumber } from '@checkride/core/numbers';
import { usePorts } from '#ports/usePorts.ts';

interface NumberFormat {
  /** Without grouping, as on an instrument. */
  plain: (value: number, decimals?: number) => string;
  distance: (nauticalMiles: number) => string;
}

export function useNumberFormat(): NumberFormat {
  const { locale } = usePorts().system;
  return {
    plain: (value, decimals) => formatNumber(value, locale, { decimals, grouped: false }),
    distance: (nauticalMiles) => `${formatNumber(nauticalMiles, locale, { decimals: 1 })} NM`,
  };
}
