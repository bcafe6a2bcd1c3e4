import {
  convertEntry,
  readFuelDensity,
  UNIT_PAIRS,
  type Entry,
  type Side,
  type UnitPair,
  type UnitPairId,
} from '@checkride/core/converter';
import { AVGAS_LB_PER_GALLON } from '@checkride/core/units';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { NumberField } from '#ui/NumberField.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { touch, typeScale } from '#ui/theme/tokens.ts';
import { browserFontScale } from '#ui/theme/useFontScale.ts';
import { useNumberFormat } from '../useNumberFormat.ts';
import { FuelChoice, type Fuel } from './FuelChoice.tsx';
import { PairPicker } from './PairPicker.tsx';

const NOTHING_TYPED: Entry = { side: 'first', text: '' };
/** These numerals start large, and a result must still fit its box. */
const MAX_FONT_SCALE = 1.3;

export function ConverterScreen(): ReactNode {
  const { locale } = usePorts().system;
  const [pairId, setPairId] = useState<UnitPairId>('inhg-hpa');
  const [entries, setEntries] = useState<Partial<Record<UnitPairId, Entry>>>({});
  const [swapped, setSwapped] = useState(false);
  const [fuel, setFuel] = useState<Fuel>({ type: 'avgas', density: '' });

  const pair: UnitPair = UNIT_PAIRS[pairId];
  const entry = entries[pairId] ?? NOTHING_TYPED;
  const fuelDensity = densityOf(fuel, locale);
  const result = convertEntry(pair, entry, { locale, fuelDensity });

  const field = (side: Side) => (
    <NumberField
      key={side}
      label={`${pair[side].name} (${pair[side].symbol})`}
      value={side === entry.side ? entry.text : result}
      onChangeText={(text) => setEntries({ ...entries, [pairId]: { side, text } })}
      signed={pair.signed}
      selectTextOnFocus={side !== entry.side && result !== ''}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.value}
    />
  );

  return (
    <Screen>
      <Card>
        {field(swapped ? 'second' : 'first')}
        <Row spread wrap>
          <Formula pair={pair} fuelDensity={fuelDensity} />
          <Button
            label="Swap"
            icon={ArrowUpDown}
            variant="plain"
            onPress={() => setSwapped(!swapped)}
          />
        </Row>
        {field(swapped ? 'first' : 'second')}
      </Card>
      {pair.factor === 'fuelDensity' && <FuelChoice fuel={fuel} onChange={setFuel} />}
      <PairPicker value={pairId} onChange={setPairId} />
    </Screen>
  );
}

function densityOf(fuel: Fuel, locale: string): number | null {
  if (fuel.type === 'avgas') return AVGAS_LB_PER_GALLON;
  const reading = readFuelDensity(fuel.density, locale);
  return reading.kind === 'number' ? reading.value : null;
}

/** The working, since an examiner may ask for it on paper. */
function Formula({ pair, fuelDensity }: { pair: UnitPair; fuelDensity: number | null }): ReactNode {
  const format = useNumberFormat();
  const { first, second, offset } = pair;
  const factor = pair.factor === 'fuelDensity' ? fuelDensity : pair.factor;
  const working =
    offset && factor
      ? `(${first.symbol} − ${offset}) ÷ ${format.plain(1 / factor)}`
      : `${first.symbol} × ${factor ? format.plain(factor) : 'density'}`;
  return (
    <Text variant="caption" tone="muted">
      {working} = {second.symbol}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: {
    minHeight: touch.answer,
    fontSize: typeScale.title.fontSize * Math.min(browserFontScale, MAX_FONT_SCALE),
  },
});
