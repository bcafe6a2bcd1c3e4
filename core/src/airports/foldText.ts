/** Letters that Unicode does not split into a base letter and an accent. */
const LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const ODD_LETTER = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

/**
 * Text as a search compares it: lower case, without accents or apostrophes, and with one space for
 * any other punctuation. Tabs and line breaks stay, so that a whole table can be folded at once.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(ODD_LETTER, (letter) => LETTERS[letter] ?? letter)
    .replace(/[^a-z0-9\t\n]{2,}|[^a-z0-9\t\n ]/g, ' ')
    .replace(/\bmc (?=[a-z])/g, 'mc');
}
