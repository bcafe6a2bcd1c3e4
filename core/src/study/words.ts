const ACCENTS = /[\u0300-\u036f]/g;
const THOUSANDS_SEPARATOR = /(\d),(?=\d{3}(?!\d))/g;
/** A hyphen after a letter or digit joins two things, and only elsewhere is a minus. */
const JOINING_HYPHEN = /([\p{L}\d])-/gu;
const TOKEN = /-?\d*\.?\d+(?:\/\d+)?|\p{L}[\p{L}\p{M}\d]*|[\p{S}%]/gu;

/**
 * The words, numbers and symbols of a text, spelled one way however they were typed:
 * `1,320LB` and `1320 lb` both give `1320` and `lb`.
 */
export function words(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replaceAll('\u2044', '/')
    .replace(THOUSANDS_SEPARATOR, '$1')
    .replace(JOINING_HYPHEN, '$1 ')
    // Pilots say and type the zero of VS0 as a letter.
    .replace(/\bvso\b/g, 'vs0');
  return plain.match(TOKEN) ?? [];
}
