import { describe, expect, test } from 'vitest';

import {
  categoryChoices,
  compareFiles,
  formatBytes,
  storageLevel,
  UNCATEGORIZED,
  videoDetailsSchema,
} from './index.ts';

test.each([
  [0, '0 KB'],
  [640_000, '640 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [8_240_000, '8.2 MB'],
  [9_960_000, '10 MB'],
  [500e6, '500 MB'],
  [12.4e9, '12 GB'],
  [1.5e12, '1.5 TB'],
])('%d bytes read %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test.each([
  [500e6, 'ample'],
  [500e6 - 1, 'low'],
  [100e6, 'low'],
  [100e6 - 1, 'full'],
])('with %d bytes free, storage is %s', async (free, level) => {
  expect(await storageLevel(async (bytes) => free >= bytes)).toBe(level);
});

test('a suggestion is offered until a category has its name', () => {
  expect(categoryChoices([{ id: 'a', name: 'FLIGHTS' }, UNCATEGORIZED])).toEqual([
    'FLIGHTS',
    'Walk-arounds',
    'Ground school',
    'Uncategorized',
  ]);
});

describe('a title', () => {
  const { title } = videoDetailsSchema.shape;

  test('is trimmed', () => {
    expect(title.parse('  Preflight ')).toBe('Preflight');
  });

  test.each(['', '   ', '\u200b', 'x'.repeat(81)])('may not be %j', (typed) => {
    expect(title.safeParse(typed).success).toBe(false);
  });
});

test('comparing records with files finds each kind of mismatch', () => {
  const whole = { path: 'whole', thumbnailPath: 'whole.jpg' };
  const dead = { path: 'gone', thumbnailPath: 'gone.jpg' };
  const neverPictured = { path: 'new', thumbnailPath: null };
  const pictureLost = { path: 'old', thumbnailPath: 'lost.jpg' };

  expect(
    compareFiles([whole, dead, neverPictured, pictureLost], {
      clips: ['whole', 'new', 'old', 'orphan'],
      thumbnails: ['whole.jpg', 'gone.jpg', 'stray.jpg'],
    }),
  ).toEqual({
    unlisted: ['orphan'],
    dead: [dead],
    unpictured: [neverPictured, pictureLost],
    strayThumbnails: ['gone.jpg', 'stray.jpg'],
  });
});
