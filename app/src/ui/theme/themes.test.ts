import { expect, test } from 'vitest';

import { themes } from './themes.ts';

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const levels = [first, second].map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.values(themes))('text in the $name theme has a contrast of 4.5', ({ colors }) => {
  for (const tone of ['text', 'muted', 'action', 'caution', 'vfr', 'mvfr', 'ifr', 'lifr']) {
    expect(contrast(colors[tone], colors.background), tone).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors[tone], colors.card), tone).toBeGreaterThanOrEqual(4.5);
  }
  for (const tone of ['text', 'muted', 'action']) {
    expect(contrast(colors[tone], colors.tint), tone).toBeGreaterThanOrEqual(4.5);
  }
});
