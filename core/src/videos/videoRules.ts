import dayjs from 'dayjs';
import { z } from 'zod';

import { categoryNameSchema, duplicateKey, requiredText } from '../ownCards/ownCardRules.ts';

export interface VideoCategory {
  id: string;
  name: string;
}

/** Always there, and never stored. */
export const UNCATEGORIZED: VideoCategory = { id: 'uncategorized', name: 'Uncategorized' };

const SUGGESTED_CATEGORIES = ['Walk-arounds', 'Flights', 'Ground school'];
const MAX_TITLE_LENGTH = 80;

/** The category goes by name, so that choosing a suggestion or typing a new name creates it. */
export const videoDetailsSchema = z.object({
  title: requiredText(MAX_TITLE_LENGTH, 'Enter a name.'),
  category: categoryNameSchema([]),
});

export type VideoDetails = z.infer<typeof videoDetailsSchema>;

export function defaultTitle(recordedAt: number): string {
  return dayjs(recordedAt).format('[Video] MMM D, h:mm A');
}

export function findByName(
  categories: readonly VideoCategory[],
  name: string,
): VideoCategory | undefined {
  return categories.find((category) => duplicateKey(category.name) === duplicateKey(name));
}

/** The usual categories that the pilot does not have yet. */
export function suggestCategories(categories: readonly VideoCategory[]): string[] {
  return SUGGESTED_CATEGORIES.filter((name) => !findByName(categories, name));
}

/** Where a video can be filed: the pilot's categories, the suggestions, and last Uncategorized. */
export function categoryChoices(categories: readonly VideoCategory[]): string[] {
  const own = categories.filter(({ id }) => id !== UNCATEGORIZED.id).map(({ name }) => name);
  return [...own, ...suggestCategories(categories), UNCATEGORIZED.name];
}
