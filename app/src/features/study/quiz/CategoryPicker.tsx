import type { CardSource } from '@checkride/core/quiz';
import type { Shelf } from '@checkride/core/study';
import type { ReactNode } from 'react';

import { aircraft } from '#catalog/aircraft.ts';
import { Button } from '#ui/Button.tsx';
import { CheckRow } from '#ui/CheckRow.tsx';
import { List } from '#ui/List.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { countCards } from '../flashcard/countCards.ts';

const SHELVES = [
  ['aircraft', aircraft.shortName],
  ['own', 'My Cards'],
  ['oral', 'Oral Exam'],
] as const;

type Item = CardSource | { id: Shelf; name: string; members: CardSource[] };

interface Props {
  sources: Record<Shelf, CardSource[]>;
  selected: readonly CardSource[];
  onChange: (selected: CardSource[]) => void;
}

export function CategoryPicker({ sources, selected, onChange }: Props): ReactNode {
  const largeText = useFontScale() > 1.3;
  const items = SHELVES.flatMap(([id, name]): Item[] =>
    sources[id].length > 0 ? [{ id, name, members: sources[id] }, ...sources[id]] : [],
  );

  function select(changed: CardSource[], on: boolean): void {
    const others = selected.filter((source) => !changed.includes(source));
    onChange(on ? [...others, ...changed] : others);
  }

  function renderItem({ item }: { item: Item }) {
    if ('members' in item) {
      const all = item.members.every((source) => selected.includes(source));
      const label = all ? 'Clear' : 'Select all';
      return (
        <Row gap="none" spread wrap>
          <Text role="heading" aria-level={2} variant="overline" tone="muted">
            {item.name}
          </Text>
          <Button
            label={label}
            aria-label={`${label}: ${item.name}`}
            variant="plain"
            onPress={() => select(item.members, !all)}
          />
        </Row>
      );
    }
    const count = countCards(item.size);
    return (
      <ListGroup>
        <CheckRow
          label={item.name}
          detail={largeText ? count : undefined}
          trailing={
            !largeText && (
              <Text variant="caption" tone="muted">
                {count}
              </Text>
            )
          }
          checked={selected.includes(item)}
          onChange={(on) => select([item], on)}
        />
      </ListGroup>
    );
  }

  return (
    <List
      data={items}
      extraData={selected}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('members' in item ? 'shelf' : 'category')}
      renderItem={renderItem}
    />
  );
}
