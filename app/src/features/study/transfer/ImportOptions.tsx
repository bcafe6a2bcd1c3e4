import { SEPARATORS } from '@checkride/core/cards';
import { categoryNameSchema } from '@checkride/core/ownCards';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { loadTakenNames } from '#store/cards/editCategories.ts';
import { loadCategories } from '#store/cards/readCategories.ts';
import type { ImportPreview, ImportRequest } from '#store/transfer/importCards.ts';
import { useStore } from '#store/useStore.ts';
import { CheckRow } from '#ui/CheckRow.tsx';
import { NameSheet } from '#ui/dialogs/NameSheet.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { useAction } from '#ui/useAction.ts';

interface Props {
  preview: ImportPreview;
  onChange: (change: Partial<ImportRequest>) => void;
}

export function ImportOptions({ preview: { request, sheet }, onChange }: Props): ReactNode {
  const store = useStore();
  const { showMenu } = useDialogs();
  const [takenNames, setTakenNames] = useState<string[]>();
  const namesCategories = sheet.cards.some(({ category }) => category);
  const putAllIn = (category: string): void => onChange({ category, keepCategories: false });

  const chooseCategory = useAction(async () => {
    const [categories, taken] = await Promise.all([loadCategories(store), loadTakenNames(store)]);
    showMenu('Category', [
      { label: 'New category', icon: Plus, onPress: () => setTakenNames(taken) },
      ...(namesCategories
        ? [{ label: 'As named in the file', onPress: () => onChange({ keepCategories: true }) }]
        : []),
      ...categories.map(({ name }) => ({ label: name, onPress: () => putAllIn(name) })),
    ]);
  }, 'Your categories could not be read.');

  const chooseSeparator = (): void =>
    showMenu(
      'Separator',
      SEPARATORS.map(({ label, value }) => ({
        label,
        onPress: () => onChange({ separator: value }),
      })),
    );

  return (
    <>
      <ListGroup>
        <ListRow
          title="Category"
          detail={
            namesCategories && request.keepCategories ? 'As named in the file' : request.category
          }
          onPress={chooseCategory.run}
        />
        {sheet.separator !== undefined && (
          <ListRow
            title="Separator"
            detail={SEPARATORS.find(({ value }) => value === sheet.separator)?.label}
            onPress={chooseSeparator}
          />
        )}
        <CheckRow
          label="Swap question and answer"
          checked={request.swapSides}
          onChange={(swapSides) => onChange({ swapSides })}
        />
      </ListGroup>
      {takenNames && (
        <NameSheet
          title="New category"
          label="Category name"
          schema={categoryNameSchema(takenNames)}
          onSave={(name) => Promise.resolve(putAllIn(name))}
          onClose={() => setTakenNames(undefined)}
        />
      )}
    </>
  );
}
