import type { Airport } from '@checkride/core/airports';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '#ui/Card.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

interface Props {
  title: string;
  airport: Airport | undefined;
  actions?: ReactNode;
  children: ReactNode;
}

export function AirportPanel({ title, airport, actions, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="caption" strong tone="muted">
            {title}
            {airport?.privateUse && ' (private use)'}
          </Text>
          <Text strong numberOfLines={1}>
            {airport ? `${airport.code} · ${airport.name}` : '–'}
          </Text>
        </Stack>
        {actions}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
