import { categoryNameSchema } from '@checkride/core/ownCards';
import type { ReactNode } from 'react';

import type { CategoryRecord } from '#store/cards/categorySchema.ts';
import { createCategory, renameCategory } from '#store/cards/editCategories.ts';
import { useStore } from '#store/useStore.ts';
import { NameSheet } from '#ui/dialogs/NameSheet.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export interface Naming {
  /** The category to rename, or none for a new one. */
  category?: CategoryRecord;
  takenNames: string[];
}

export function CategoryNameSheet({
  category,
  takenNames,
  onClose,
}: Naming & { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();

  async function save(name: string): Promise<void> {
    if (category) return renameCategory(store, category.id, name);
    const { id } = await createCategory(store, name);
    navigation.navigate('Category', { categoryId: id });
  }

  return (
    <NameSheet
      title={category ? 'Rename category' : 'New category'}
      label="Category name"
      initialName={category?.name}
      schema={categoryNameSchema(takenNames)}
      onSave={save}
      onClose={onClose}
    />
  );
}
