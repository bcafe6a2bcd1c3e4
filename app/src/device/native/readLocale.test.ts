import { readNumber } from '@checkride/core/numbers';
import { getLocales } from 'expo-localization';
import { expect, test, vi } from 'vitest';

import { readLocale } from './readLocale.ts';

vi.mock('expo-localization', () => ({ getLocales: vi.fn() }));

test.each([
  ['en-US', '.'],
  ['en-US', ','],
  ['de-DE', ','],
  ['de-DE', '.'],
])('a phone in %s reads the “%s” on its number pad', (languageTag, decimalSeparator) => {
  vi.mocked(getLocales).mockReturnValue([{ languageTag, decimalSeparator }]);
  expect(readNumber(`29${decimalSeparator}92`, readLocale())).toEqual({
    kind: 'number',
    value: 29.92,
  });
});
