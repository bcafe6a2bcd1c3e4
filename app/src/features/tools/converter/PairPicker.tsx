import { UNIT_PAIRS, type UnitPairId } from '@checkride/core/converter';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '#ui/Chip.tsx';
import { Section } from '#ui/Section.tsx';
import { Row } from '#ui/Stack.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';

/** The share of the screen's width that the longest label needs. */
const COLUMN_WIDTH = 125;
const MAX_COLUMNS = 4;

interface Props {
  value: UnitPairId;
  onChange: (id: UnitPairId) => void;
}

/** All the pairs in an even grid, each one tap away. */
export function PairPicker({ value, onChange }: Props): ReactNode {
  const room = useWindowDimensions().width / useFontScale();
  const columns = Math.min(MAX_COLUMNS, Math.floor(room / COLUMN_WIDTH) || 1);
  return (
    <Section title="Units">
      <Row wrap gap="none" role="radiogroup" aria-label="Units" style={{ margin: -space.xs }}>
        {Object.entries(UNIT_PAIRS).map(([id, { first, second, factor }]) => (
          <View key={id} style={{ width: `${99.9 / columns}%`, padding: space.xs }}>
            <Chip
              role="radio"
              label={factor === 'fuelDensity' ? 'Fuel gal–lb' : `${first.symbol}–${second.symbol}`}
              selected={id === value}
              onPress={() => onChange(id as UnitPairId)}
            />
          </View>
        ))}
      </Row>
    </Section>
  );
}
