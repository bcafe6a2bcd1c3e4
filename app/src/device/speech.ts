import type { Speech } from '#ports/Speech.ts';

export const speech: Speech = {};
