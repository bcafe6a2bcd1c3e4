import { DistanceUnit, SpeedUnit, ValueIndicator, type IMetar } from 'metar-taf-parser';
import { METERS_PER_FOOT, METERS_PER_NM, metersPerSecondToKnots } from '../units/index.ts';
import {
  categorise,
  type Conditions,
  type ReportedSky,
  type ReportedVisibility,
  type ReportedWind,
} from './Conditions.ts';
import { categoryOfCeiling } from './flightCategory.ts';
import { GROUP, parseGroups, respell } from './parseGroups.ts';
import { groupsBefore } from './splitGroups.ts';
import { weatherInWords } from './weatherInWords.ts';

const METERS_PER_SM = 5280 * METERS_PER_FOOT;
const KNOTS_PER_UNIT = {
  [SpeedUnit.Knot]: 1,
  [SpeedUnit.MetersPerSecond]: metersPerSecondToKnots(1),
  [SpeedUnit.KilometersPerHour]: 1000 / METERS_PER_NM,
};
const BOUNDS = { [ValueIndicator.GreaterThan]: 'more', [ValueIndicator.LessThan]: 'less' } as const;

const GARBLED_VISIBILITY = /^(\d+|.*SM)$/;
const NO_CEILING = /^(CLR|SKC|NSC|NCD|(FEW|SCT)\d{3}(CB|TCU)?)$/;
const CEILING = /^(BKN|OVC|VV)\d{3}(CB|TCU)?$/;
/** A ceiling without a readable height, or a low layer without a readable amount. */
const PERHAPS_A_CEILING = /BKN|OVC|VV|^(?!FEW|SCT)(0VC|\D{0,4})0([0-2]\d|30)(?![\dV]|\/\d)/;

/** Wind, visibility, weather and sky: the body of a METAR, or one period of a TAF. */
export function readConditions(written: readonly string[]): Conditions {
  const groups = written.flatMap(expand).map(respell);
  const parsed = parseGroups(groups);
  const weather = parsed.weatherConditions.map(weatherInWords);
  return categorise({
    ...readWind(parsed, groups),
    ...readVisibility(parsed, groups),
    ...readSky(parsed, groups),
    weather: weather.length > 0 || groups.includes('NSW') ? weather : null,
  });
}

/** Some groups stand for several: `CAVOK`, and alternatives such as `RA/-TSRA`. */
function expand(group: string): string[] {
  if (group === 'CAVOK') return ['9999', 'NSW', 'NSC'];
  return /^[-+A-Z]+[/(][-+A-Z/)]*[A-Z)]$/.test(group) && !GROUP.cloud.test(group)
    ? group.split(/[/()]/)
    : [group];
}

function readWind({ wind }: IMetar, groups: readonly string[]): ReportedWind {
  if (!wind) return { windDir: null, windKt: null, gustKt: null, windRange: null };
  const { degrees = null, gust, minVariation: from, maxVariation: to, unit } = wind;
  const knots = (speed: number) => Math.round(speed * KNOTS_PER_UNIT[unit]);
  // The parser is shown only the last two digits of the speed.
  const speed = Number(groups.map((group) => GROUP.wind.exec(group)).find(Boolean)?.[2]);
  return {
    windDir: degrees,
    windKt: knots(speed),
    gustKt: gust === undefined ? null : knots(gust),
    windRange: from === undefined || to === undefined ? null : [from, to],
  };
}

function readVisibility({ visibility }: IMetar, groups: readonly string[]): ReportedVisibility {
  // The parser knows neither sixteenths of a mile nor kilometres.
  const first = groups.find((group) => GROUP.visibility.test(group) || /\d(SM|KM)$/.test(group));
  const [, less, sixteenths, km] = /^(?:(M)?(\d)\/16SM|(\d\d?)KM)$/.exec(first ?? '') ?? [];
  if (sixteenths) return { visSm: Number(sixteenths) / 16, visQualifier: less ? 'less' : null };
  if (km) return { visSm: (Number(km) * 1000) / METERS_PER_SM, visQualifier: null };
  if (!visibility) {
    const garbled = groups.some((group) => GARBLED_VISIBILITY.test(group));
    return { visSm: null, visQualifier: garbled ? 'garbled' : null };
  }
  const { value, unit, indicator } = visibility;
  return {
    // It also rounds 5/8 to 0.63.
    visSm: unit === DistanceUnit.Meters ? value / METERS_PER_SM : Math.round(value * 8) / 8,
    visQualifier: indicator ? BOUNDS[indicator] : null,
  };
}

function readSky({ clouds, verticalVisibility }: IMetar, groups: readonly string[]): ReportedSky {
  // The parser gives a layer at 000 no height, like one at ///, so pair layers with their groups.
  const heights = groups
    .filter((group) => GROUP.cloud.test(group))
    .flatMap((group, layer) => (CEILING.test(group) ? (clouds[layer]?.height ?? 0) : []))
    .concat(verticalVisibility ?? []);
  const ceilingFt = heights.length > 0 ? Math.min(...heights) : null;

  // Layers are listed from the ground up, so only the first that may be a ceiling matters.
  const below = groupsBefore(groups, PERHAPS_A_CEILING);
  const lowest = groups[below.length];
  if (lowest === undefined) {
    return {
      ceilingFt,
      sky: groups.some((group) => NO_CEILING.test(group)) ? 'reported' : 'missing',
    };
  }
  if (CEILING.test(lowest)) return { ceilingFt, sky: 'reported' };
  const aboveFt = parseGroups(below).clouds.at(-1)?.height ?? 0;
  const isHigh = !/\d/.test(lowest) && categoryOfCeiling(aboveFt + 1) === 'VFR';
  return { ceilingFt, sky: isHigh ? 'high' : 'unclear' };
}
