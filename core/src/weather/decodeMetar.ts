import { AltimeterUnit } from 'metar-taf-parser';
import { HPA_PER_INHG } from '../units/index.ts';
import { categorise, type Conditions } from './Conditions.ts';
import { GROUP, parseGroups } from './parseGroups.ts';
import { readConditions } from './readConditions.ts';
import { resolveTime } from './resolveTime.ts';
import { groupsBefore, splitGroups } from './splitGroups.ts';

interface Air {
  tempC: number | null;
  dewpointC: number | null;
  altimeterInHg: number | null;
}

export interface Metar extends Conditions, Air {
  observedAt: number;
}

/** Remarks and trend forecasts repeat the observation's groups with other meanings. */
const END_OF_OBSERVATION = /^(RMK|TEMPO|BECMG|INTER|NOSIG|PROB\d\d|FM\d{4,6})\b/;
/**
 * In manned Japanese reports, slashes above measured layers are taken for high cloud. This follows
 * the Aviation Weather Center's decoding of such reports, not a published rule.
 */
const JAPANESE_CIRRUS = /\bR[JO]\w\w \d{6}Z (?!AUTO).*(FEW|SCT)\d{3}\w* (BKN|OVC)\/{3}/;
const TEMPERATURE = /^(M?\d\d)\/(M?\d\d|\/*|M|XX)$/;

/** Never throws: whatever cannot be read is null. `issuedAt` supplies the month and year. */
export function decodeMetar(raw: string, issuedAt: Date): Metar {
  const groups = groupsBefore(splitGroups(raw), END_OF_OBSERVATION);
  const time = groups.findIndex((group) => /^\d{6}Z?$/.test(group));
  const observation = groups.slice(time + 1);
  // Military stations follow the altimeter with a forecast that no keyword announces.
  const conditions = readConditions(groupsBefore(observation, GROUP.altimeter));
  const isCirrus = conditions.sky === 'unclear' && JAPANESE_CIRRUS.test(groups.join(' '));
  return {
    observedAt: resolveTime(groups[time] ?? '', issuedAt) ?? issuedAt.getTime(),
    ...(isCirrus ? categorise({ ...conditions, sky: 'high' }) : conditions),
    ...readAir(observation),
  };
}

function readAir(groups: readonly string[]): Air {
  // The parser drops a temperature that has no dew point beside it, so lend it one.
  const [, temp, dew = ''] = groups.map((group) => TEMPERATURE.exec(group)).find(Boolean) ?? [];
  const hasDewpoint = /\d/.test(dew);
  const { temperature, dewPoint, altimeter } = parseGroups([
    `${temp}/${hasDewpoint ? dew : temp}`,
    // Where both are given, inches are the finer figure, and they sort first.
    ...groups.filter((group) => GROUP.altimeter.test(group)).sort(),
  ]);
  const perInHg = altimeter?.unit === AltimeterUnit.HPa ? HPA_PER_INHG : 1;
  return {
    // Adding zero turns the -0 of `M00` into 0.
    tempC: temperature === undefined ? null : temperature + 0,
    dewpointC: dewPoint === undefined || !hasDewpoint ? null : dewPoint + 0,
    altimeterInHg: altimeter ? altimeter.value / perInHg : null,
  };
}
