import { countOf } from '@checkride/core/numbers';
import { UNCATEGORIZED, type VideoCategory } from '@checkride/core/videos';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useStore } from '#store/useStore.ts';
import {
  deleteCategory,
  findOrCreateCategory,
  nameSchemaAmong,
  renameCategory,
} from '#store/videos/videoCategories.ts';
import type { CountedCategory } from '#store/videos/watchLibrary.ts';
import { NameSheet } from '#ui/dialogs/NameSheet.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { useAction } from '#ui/useAction.ts';

interface CategoryEditor {
  add: (name: string) => void;
  /** Asks for a name, then adds it. */
  create: () => void;
  showOptions: (category: CountedCategory) => void;
  /** Render this: it holds the name sheet while one is open. */
  sheet: ReactNode;
}

export function useCategoryEditor(categories: VideoCategory[]): CategoryEditor {
  const store = useStore();
  const { confirm, showMenu } = useDialogs();
  const [sheet, setSheet] = useState<ReactNode>(null);

  const askName = (category?: VideoCategory): void =>
    setSheet(
      <NameSheet
        title={category ? 'Rename category' : 'New category'}
        label="Category name"
        initialName={category?.name}
        schema={nameSchemaAmong(categories, category?.id)}
        onSave={(name) =>
          category ? renameCategory(store, category.id, name) : findOrCreateCategory(store, name)
        }
        onClose={() => setSheet(null)}
      />,
    );

  const add = useAction(
    (name: string) => findOrCreateCategory(store, name),
    'The category could not be added.',
  );

  const remove = useAction(async ({ id, name, count }: CountedCategory) => {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message:
        count > 0
          ? `Its ${countOf(count, 'video')} will move to ${UNCATEGORIZED.name}.`
          : 'It has no videos.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await deleteCategory(store, id);
  }, 'The category could not be deleted.');

  return {
    sheet,
    add: add.run,
    create: () => askName(),
    showOptions: (category) =>
      showMenu(category.name, [
        { label: 'Rename', icon: Pencil, onPress: () => askName(category) },
        {
          label: 'Delete category',
          icon: Trash,
          destructive: true,
          onPress: () => remove.run(category),
        },
      ]),
  };
}
