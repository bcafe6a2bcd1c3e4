import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import type { CategoryRecord } from '#store/cards/categorySchema.ts';
import { deleteCategory, loadTakenNames } from '#store/cards/editCategories.ts';
import { exportCategory } from '#store/transfer/exportCategory.ts';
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
  const { documents } = usePorts();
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

  const share = useAction(
    ({ id, name }: CategoryRecord) =>
      documents.save({ name: `${name}.csv`, mimeType: 'text/csv' }, exportCategory(store, id)),
    'The cards could not be exported.',
  );

  return {
    create: () => askName.run(),
    showOptions: (category) =>
      showMenu(category.name, [
        { label: 'Rename', icon: Pencil, onPress: () => askName.run(category) },
        { label: 'Export as CSV', icon: Share, onPress: () => share.run(category) },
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
