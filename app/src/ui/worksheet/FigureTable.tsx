import type { Table } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '../Card.tsx';
import { ListGroup } from '../ListGroup.tsx';
import { Row, Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { makeStyles } from '../theme/makeStyles.ts';
import { column, space } from '../theme/tokens.ts';
import { useFontScale } from '../theme/useFontScale.ts';
import { Figures } from './Figures.tsx';

const LEAST_COLUMN_WIDTH = 80;

/** A grid where its columns fit, and otherwise one labelled block for each row. */
export function FigureTable({ columns, rows }: Table): ReactNode {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const fits = width >= columns.length * LEAST_COLUMN_WIDTH * useFontScale();

  if (!fits) {
    return (
      <ListGroup>
        {rows.map(({ cells }, index) => (
          <Stack key={index} gap="sm" style={styles.block}>
            <Text strong tone="action">
              {cells[0]}
            </Text>
            <Figures
              figures={columns
                .map((label, at) => ({ label, text: cells[at] ?? '' }))
                .filter(({ text }, at) => at > 0 && text !== '')}
            />
          </Stack>
        ))}
      </ListGroup>
    );
  }

  return (
    <Card role="table" style={styles.grid}>
      <Row role="row" gap="xs" style={styles.row}>
        {columns.map((name, at) => (
          <Text
            key={name}
            role="columnheader"
            variant="caption"
            tone="muted"
            style={at > 0 ? styles.number : styles.name}
          >
            {name}
          </Text>
        ))}
      </Row>
      {rows.map(({ cells, total }, index) => (
        <Row key={index} role="row" gap="xs" style={[styles.row, total && styles.total]}>
          {cells.map((cell, at) => (
            <Text
              key={at}
              role={at > 0 ? 'cell' : 'rowheader'}
              variant="caption"
              strong={total}
              style={at > 0 ? styles.number : styles.name}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { padding: space.lg },
  grid: { gap: 0, padding: 0, overflow: 'hidden' },
  row: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingVertical: space.sm },
  total: { backgroundColor: colors.tint },
  name: { flex: 1.15 },
  number: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
