import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FirstLine } from './FirstLine.tsx';
import { Icon } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { radius, space, touch } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  detail?: string;
  trailing?: ReactNode;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

/** A checkbox with its label, made to sit in a `ListGroup`. */
export function CheckRow({
  label,
  detail,
  trailing,
  checked,
  disabled,
  onChange,
}: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <FirstLine of="body">
        <Icon icon={checked ? SquareCheck : Square} tone={checked ? 'action' : 'muted'} size={24} />
      </FirstLine>
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.minimum,
    padding: space.md,
    borderRadius: radius.card,
  },
});
