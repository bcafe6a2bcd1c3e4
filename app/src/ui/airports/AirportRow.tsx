import type { Airport } from '@checkride/core/airports';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { radius, space, touch } from '../theme/tokens.ts';
import { useFontScale } from '../theme/useFontScale.ts';
import { Touchable } from '../Touchable.tsx';

const CODE_WIDTH = 48;
const LEAST_NAME_WIDTH = 100;

interface Props {
  airport: Airport;
  detail: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function AirportRow({ airport, detail, trailing, onPress }: Props): ReactNode {
  const scale = useFontScale();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text mono tone="action" style={{ minWidth: CODE_WIDTH * scale }}>
        {airport.code}
      </Text>
      <Stack gap="none" grow style={{ minWidth: LEAST_NAME_WIDTH * Math.min(scale, 2) }}>
        <Text strong>{airport.name}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: touch.answer,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
