import { parseMetar, type IMetar } from 'metar-taf-parser';

/**
 * The groups that metar-taf-parser reads correctly. Shown anything else, it may throw or take it
 * for another group: any five digits pass for a wind.
 */
export const GROUP = {
  wind: /^(VRB|[0-2]\d\d|3[0-5]\d|360)(\d{2,3})(G\d{2,3})?(KT|MPS|KM\/H)$/,
  windRange: /^[0-3]\d\dV[0-3]\d\d$/,
  visibility: /^(\d{4}|[PM]?(\d{1,3}|(\d )?\d\/[248])SM)$/,
  cloud: /^(FEW|SCT|BKN|OVC)(\d{3}|\/{3})(CB|TCU)?$/,
  verticalVisibility: /^VV\d{3}$/,
  temperature: /^M?\d\d\/M?\d\d$/,
  altimeter: /^(A(2[5-9]|3[0-2])|Q(0[89]|10))\d\d$/,
  weather: /^[-+]?([A-Z]{2}){1,5}$/,
};

/** Real groups that the parser does not know, and a spelling of each that it does. */
const RESPELLINGS: [RegExp, string][] = [
  // An estimated wind, a wind above the instrument's range, and a unit misspelt or left out.
  [/^E?(VRB|\d{3})P?(\d{2,3})(?:(G)P?(\d{2,3}))?(KT|MPS|KMH)S?$/, '$1$2$3$4$5'],
  [/^((?:VRB|[0-3]\d0)(?!00)\d\d(?:G\d\d)?)K?$/, '$1KT'],
  [/KMH$/, 'KM/H'],
  // A speed without a direction is as bad as a variable wind.
  [/^\/{3}(?=\d\d.*(KT|MPS)$)/, 'VRB'],
  // Visibility in one direction, which counts where no prevailing visibility comes first.
  [/^(\d{4})(NDV|M|[NS]?[EW]?)$/, '$1'],
  // Slashes for a cloud type that a machine cannot tell, and types that the code does not allow.
  [/^((?:FEW|SCT|BKN|OVC)(?:\d{3}|\/{3})(?:CB|TCU)?|VV\d{3})\D+$/, '$1'],
];

export function respell(group: string): string {
  return RESPELLINGS.reduce((mended, [fault, cure]) => mended.replace(fault, cure), group);
}

/** What the parser makes of the groups that it can be trusted with. They must be respelled. */
export function parseGroups(groups: readonly string[]): IMetar {
  const all = (kind: RegExp) => groups.filter((group) => kind.test(group));
  // Where a group is repeated the parser keeps the last, but that one belongs to a remark.
  const first = (kind: RegExp) => all(kind).slice(0, 1);
  const wind = first(GROUP.wind);
  const trusted = [
    // It would read a hurricane's 112 kt as 11, and lose the gust.
    ...wind.map((group) => group.replace(/^(...)\d(?=\d\d)/, '$1')),
    ...(wind.length > 0 ? first(GROUP.windRange) : []),
    ...all(GROUP.weather),
    ...first(GROUP.visibility),
    ...all(GROUP.cloud),
    ...first(GROUP.verticalVisibility),
    ...first(GROUP.temperature),
    ...first(GROUP.altimeter),
  ];
  return parseMetar(`XXXX 010000Z ${trusted.join(' ')}`);
}
