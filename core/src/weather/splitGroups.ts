/** Several times the longest real report. Anything longer is not one, and reads as empty. */
const MAX_LENGTH = 5000;

/** Spaces that whoever typed the report put inside a group, or left out between two. */
const SPACING: [RegExp, string][] = [
  [/\b(FEW|SCT|BKN|OVC|VV) (\d{3})(?!\d|V)/g, '$1$2'],
  [/(\d) (KT|MPS|SM|KM)\b/g, '$1$2'],
  [/\b(PROB) (\d\d)\b/g, '$1$2'],
  [/\b(FM) (\d{6})\b/g, '$1$2'],
  [/\b(\d{4}) ?\/ ?(\d{4})\b/g, '$1/$2'],
  [/\b(\d) ?\/ ?(\d\d?SM)/g, '$1/$2'],
  [/(\dKT|\dMPS|\dSM|PROB\d\d)(?=[-+]|\w\w)/g, '$1 '],
  [/(TEMPO|BECMG)(?=\d)/g, '$1 '],
  [/([^ /-])(?=(?:FEW|SCT|BKN|OVC)\d{3}|TEMPO\b|BECMG\b|NOSIG\b|RMK\b)/g, '$1 '],
  [/\b([12])([1357]\/[248]SM)/g, '$1 $2'],
];

/** The groups of a report, as its writer meant them. `1 1/2SM` is one group. */
export function splitGroups(raw: string): string[] {
  if (raw.length > MAX_LENGTH) return [];
  const text = SPACING.reduce(
    (mended, [fault, cure]) => mended.replace(fault, cure),
    raw.toUpperCase().replace(/[\s=]+/g, ' '),
  );
  return text.match(/[PM]?\d \d\/\d\d?SM|\S+/g) ?? [];
}

/** The groups that come before the first to match `end`. */
export function groupsBefore(groups: readonly string[], end: RegExp): readonly string[] {
  const index = groups.findIndex((group) => end.test(group));
  return index < 0 ? groups : groups.slice(0, index);
}
