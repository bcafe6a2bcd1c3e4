import { stage } from '@checkride/core/work';
import FileUp from 'lucide-react-native/icons/file-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import {
  importCards,
  previewImport,
  type ImportPreview,
  type ImportRequest,
} from '#store/transfer/importCards.ts';
import { readCardFile } from '#store/transfer/readCardFile.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { TextField } from '#ui/TextField.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useDiscardGuard } from '#ui/useDiscardGuard.ts';

import { countCards } from '../flashcard/countCards.ts';
import { ImportPreviewList } from './ImportPreviewList.tsx';
import { JobFooter } from './JobFooter.tsx';
import { useJob } from './useJob.ts';

const DEFAULTS = { category: 'Imported cards', keepCategories: true, swapSides: false };
const READING = { label: 'Reading the cards', ifStopped: 'Nothing was imported.' };
const IMPORTING = {
  label: 'Importing',
  ifStopped: 'Any cards added so far are kept. Import again to add the rest.',
};

export function ImportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { documents } = usePorts();
  const job = useJob();
  const [pasted, setPasted] = useState('');
  const [preview, setPreview] = useState<ImportPreview>();
  const [imported, setImported] = useState<number>();
  useDiscardGuard(pasted.trim() !== '' && imported === undefined);

  const show = (request: ImportRequest): void =>
    job.start(READING, async (pace) => setPreview(await previewImport(store, request, pace)));

  const chooseFile = useAction(async () => {
    const file = await documents.pick();
    if (!file) return;
    job.start(READING, async (pace) => {
      const source = await readCardFile(file, documents.openSqlite, stage(pace, 0, 0.4));
      const category = file.name.replace(/\.\w+$/, '').trim() || DEFAULTS.category;
      setPreview(
        await previewImport(store, { ...DEFAULTS, source, category }, stage(pace, 0.4, 1)),
      );
    });
  }, 'The file could not be opened.');

  const runImport = ({ request, sheet }: ImportPreview): void =>
    job.start(IMPORTING, async (pace) => {
      // Planned afresh, since an earlier try may have added some of the cards.
      const { plan } = await previewImport(
        store,
        { ...request, source: sheet },
        stage(pace, 0, 0.1),
      );
      await importCards(store, plan, stage(pace, 0.1, 1));
      setImported(plan.cards.length);
    });

  if (imported !== undefined) {
    return (
      <Screen
        footer={<Button label="Go to My Cards" onPress={() => navigation.popTo('MyCards')} />}
      >
        <EmptyState
          icon={CircleCheck}
          title={`${countCards(imported)} imported`}
          message="They are in My Cards, ready to study and part of your plan."
        />
      </Screen>
    );
  }

  if (preview) {
    const { length } = preview.plan.cards;
    return (
      <Screen
        layout="list"
        footer={
          <JobFooter job={job}>
            <Button
              label="Start over"
              variant="outlined"
              grow
              onPress={() => setPreview(undefined)}
            />
            <Button
              label={`Import ${countCards(length)}`}
              disabled={length === 0}
              grow
              onPress={() => runImport(preview)}
            />
          </JobFooter>
        }
      >
        <ImportPreviewList
          preview={preview}
          onChange={(change) => show({ ...preview.request, ...change })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <JobFooter job={job}>
          <Button
            label="Preview"
            disabled={pasted.trim() === ''}
            grow
            onPress={() => show({ ...DEFAULTS, source: pasted })}
          />
        </JobFooter>
      }
    >
      <ListGroup>
        <ListRow
          icon={FileUp}
          title="Choose a file"
          detail="CSV or TSV from a spreadsheet, or Anki’s .txt or .apkg"
          onPress={chooseFile.run}
        />
      </ListGroup>
      <TextField
        label="Or paste cards"
        hint="From Quizlet’s Export or a spreadsheet: one card to a line, question first."
        placeholder={'First question, its answer\nSecond question, its answer'}
        multiline
        numberOfLines={8}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
      />
    </Screen>
  );
}
