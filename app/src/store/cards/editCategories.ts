import { categoryNameSchema } from '@checkride/core/ownCards';

import { loadBuiltInDecks } from '#catalog/builtInDecks.ts';

import { deckPlaceSetting } from '../progress/deckPlaceSetting.ts';
import type { Store } from '../Store.ts';
import { written } from '../written.ts';
import type { CategoryRecord } from './categorySchema.ts';
import { loadCategories } from './readCategories.ts';

/** The names that a category may not take: the built-in ones, and those of the student's others. */
export async function loadTakenNames(store: Store, exceptId?: string): Promise<string[]> {
  const [builtIn, own] = await Promise.all([loadBuiltInDecks(null), loadCategories(store)]);
  const others = [...builtIn, ...own].filter(({ id }) => id !== exceptId);
  return ['Memory Items', ...others.map(({ name }) => name)];
}

export async function createCategory(store: Store, typedName: string): Promise<CategoryRecord> {
  const name = categoryNameSchema(await loadTakenNames(store)).parse(typedName);
  const last = (await loadCategories(store)).at(-1);
  const now = store.now();
  const category = {
    id: store.newId(),
    name,
    sortOrder: (last?.sortOrder ?? 0) + 1,
    cardCount: 0,
    createdAt: now,
    updatedAt: now,
  };
  await store.categories.insert(category);
  return category;
}

export async function renameCategory(store: Store, id: string, typedName: string): Promise<void> {
  const name = categoryNameSchema(await loadTakenNames(store, id)).parse(typedName);
  const category = await store.categories.findOne(id).exec(true);
  await category.incrementalPatch({ name, updatedAt: store.now() });
}

/** The category goes last, so that an interruption never leaves cards that nothing lists. */
export async function deleteCategory(store: Store, id: string): Promise<void> {
  const inCategory = { selector: { categoryId: id } };
  await written(store.progress.bulkRemove(await store.progress.find(inCategory).exec()));
  await written(store.cards.bulkRemove(await store.cards.find(inCategory).exec()));
  await written(store.settings.bulkRemove([deckPlaceSetting(id).key]));
  await written(store.categories.bulkRemove([id]));
}
