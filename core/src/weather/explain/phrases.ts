import { formatFeet } from '../describeConditions.ts';
import { readConditions } from '../readConditions.ts';

export const POINT = '(?:[NS][EW]?|[EW])';

const WORDS: Record<string, string> = {
  N: 'north',
  NE: 'northeast',
  E: 'east',
  SE: 'southeast',
  S: 'south',
  SW: 'southwest',
  W: 'west',
  NW: 'northwest',
  '-': 'through',
  THRU: 'through',
  ALQDS: 'in all quadrants',
  ALQS: 'in all quadrants',
  DSNT: 'distant',
  OHD: 'overhead',
  VC: 'in the vicinity',
  MOV: 'moving',
  STNR: 'stationary',
  FEW: 'few',
  SCT: 'scattered',
  BKN: 'broken',
  OVC: 'overcast',
  CB: 'cumulonimbus',
  TCU: 'towering cumulus',
  ACSL: 'altocumulus standing lenticular',
  SCSL: 'stratocumulus standing lenticular',
  CCSL: 'cirrocumulus standing lenticular',
  TS: 'thunderstorm',
  VCSH: 'showers in the vicinity',
  VCFG: 'fog in the vicinity',
  OCNL: 'occasional',
  FRQ: 'frequent',
  CONS: 'continuous',
  LTG: 'lightning',
  IC: 'in cloud',
  CG: 'cloud to ground',
  CC: 'cloud to cloud',
  CA: 'cloud to air',
  CLD: 'clouds',
  VIS: 'visibility',
  M: 'less than',
  P: 'more than',
};

/** Spells out contractions: `CB DSNT W` is `cumulonimbus distant west`. */
export function spellOut(contractions: string): string {
  const words = contractions.match(/-|[A-Z]+|[\d/]+/g) ?? [];
  return words.map((word) => WORDS[word] ?? word.toLowerCase()).join(' ');
}

export function weatherOf(group: string): string | null {
  return readConditions([group]).weather?.join(' or ') || null;
}

export function hundredsOfFeet(digits: string): string {
  return formatFeet(Number(digits) * 100);
}

/** `DDHH` or `DDHHmm`, as `17:53Z on the 12th`. */
export function dayAndTime(digits: string): string {
  const day = Number(digits.slice(0, 2));
  const ending = (day < 11 || day > 13) && ['st', 'nd', 'rd'][(day % 10) - 1];
  return `${clockTime(digits.slice(2).padEnd(4, '0'))} on the ${day}${ending || 'th'}`;
}

/** `HHmm`, or in a remark just the minutes when the hour is the report's own. */
export function clockTime(digits: string): string {
  return digits.length === 2
    ? `${Number(digits)} past the hour`
    : `${digits.slice(0, 2)}:${digits.slice(2)}Z`;
}

/** `M02` in whole degrees, or in a remark a sign digit and tenths: `1017`. */
export function celsius(coded: string): string {
  const [below, degrees] =
    coded.length === 4
      ? [coded.startsWith('1'), (Number(coded.slice(1)) / 10).toFixed(1)]
      : [coded.startsWith('M'), Number(coded.slice(-2))];
  return `${below && Number(degrees) > 0 ? '−' : ''}${degrees} °C`;
}

export function hundredths(digits: string): string {
  return (Number(digits) / 100).toFixed(2);
}
