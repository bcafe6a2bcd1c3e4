import type { ImportPlan, Problem } from '@checkride/core/cards';
import { countOf, formatCount } from '@checkride/core/numbers';
import { useState, type ReactNode } from 'react';

import type { ImportPreview, ImportRequest } from '#store/transfer/importCards.ts';
import { Banner } from '#ui/Banner.tsx';
import { Card } from '#ui/Card.tsx';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { List } from '#ui/List.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

import { countCards } from '../flashcard/countCards.ts';
import { ImportOptions } from './ImportOptions.tsx';

interface Props {
  preview: ImportPreview;
  onChange: (change: Partial<ImportRequest>) => void;
}

export function ImportPreviewList({ preview, onChange }: Props): ReactNode {
  const { cards, duplicates, problems } = preview.plan;
  const { unused, separator } = preview.sheet;
  const [wantsProblems, setWantsProblems] = useState<boolean>();
  const showsProblems = problems.length > 0 && (wantsProblems ?? cards.length === 0);

  const leftOut = [
    problems.length > 0 && `${countOf(problems.length, 'row')} cannot be used.`,
    duplicates > 0 && `${countCards(duplicates)} will be skipped as already there.`,
    unused.length > 0 && `Not imported: ${unused.join(', ')}.`,
  ].filter(Boolean);

  return (
    <List<ImportPlan['cards'][number] | Problem>
      data={showsProblems ? problems : cards}
      keyExtractor={({ line }) => String(line)}
      ListHeaderComponent={
        <Stack gap="lg" style={{ marginBottom: space.md }}>
          <ImportOptions preview={preview} onChange={onChange} />
          {leftOut.length > 0 && <Banner tone="caution" message={leftOut.join(' ')} />}
          {problems.length > 0 && (
            <ChoiceGroup
              label="Show"
              choices={[
                { value: false, label: countCards(cards.length) },
                { value: true, label: `${formatCount(problems.length)} not usable` },
              ]}
              value={showsProblems}
              onChange={setWantsProblems}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <Text tone="muted" center>
          There are no new cards to import.
        </Text>
      }
      renderItem={({ item }) => (
        <Card style={{ gap: space.xs }}>
          {'reason' in item ? (
            <>
              <Text variant="overline" tone="caution">
                {separator ? 'Line' : 'Note'} {item.line}
              </Text>
              <Text variant="small">{item.reason}</Text>
            </>
          ) : (
            <>
              <Text variant="small">{item.question}</Text>
              <Text strong tone="action">
                {item.answer}
              </Text>
              <Text variant="caption" tone="muted">
                {item.category}
              </Text>
            </>
          )}
        </Card>
      )}
    />
  );
}
