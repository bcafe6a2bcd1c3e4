import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { CategoryRecord } from '#store/cards/categorySchema.ts';
import { deleteCategory, loadTakenNames } from '#store/cards/editCategories.ts';
import { useStore } from '#store/useStore.ts';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { useAction } from '#ui/useAction.ts';

import { countCards } from '../flashcard/countCards.ts';
import { CategoryNameSheet, type Naming } from './CategoryNameSheet.tsx';

interface CategoryActions {
  create: () => void;
  showOptions: (category: CategoryRecord) => void;
  /** Render this: it holds the name sheet while one is open. */
  sheet: ReactNode;
}

export function useCategoryActions(): CategoryActions {
  const store = useStore();
  const { confirm, showMenu } = useDialogs();
  const [naming, setNaming] = useState<Naming>();

  const askName = useAction(async (category?: CategoryRecord) => {
    setNaming({ category, takenNames: await loadTakenNames(store, category?.id) });
  }, 'Your categories could not be read.');

  const remove = useAction(async ({ id, name, cardCount }: CategoryRecord) => {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message:
        cardCount > 0
          ? `Its ${countCards(cardCount)} will be deleted too. This cannot be undone.`
          : 'It has no cards.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await deleteCategory(store, id);
  }, 'The category could not be deleted.');

  return {
    create: () => askName.run(),
    showOptions: (category) =>
      showMenu(category.name, [
        { label: 'Rename', icon: Pencil, onPress: () => askName.run(category) },
        {
          label: 'Delete category',
          icon: Trash,
          destructive: true,
          onPress: () => remove.run(category),
        },
      ]),
    sheet: naming && <CategoryNameSheet {...naming} onClose={() => setNaming(undefined)} />,
  };
}
