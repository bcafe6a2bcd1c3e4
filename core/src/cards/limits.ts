import { formatCount } from '../numbers/index.ts';
import { InputError } from '../work/index.ts';

const MAX_CARDS = 100_000;
export const MAX_NEW_CATEGORIES = 500;
export const MAX_TEXT_BYTES = 50e6;
/** For an Anki package, and again for its notes once unpacked. */
export const MAX_PACKAGE_BYTES = 250e6;

export const NOT_UTF8 =
  'This file is not UTF-8 text. In Excel, choose Save As and “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.';

export function refuseLargerThan(limit: number, size: number, what = 'This file'): void {
  if (size > limit)
    throw new InputError(
      `${what} is larger than the limit of ${limit / 1e6} MB. Split it, and import each part.`,
    );
}

export function refuseTooManyCards(count: number): void {
  if (count > MAX_CARDS) {
    throw new InputError(
      `This holds more than ${formatCount(MAX_CARDS)} cards. Split it, and import each part.`,
    );
  }
}
