import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space, touch } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { Touchable } from '#ui/Touchable.tsx';

const SMALLEST_KEY = 88;

/** The key width that sets so many keys in three rows on a phone, with none standing out by size. */
function keyWidth(count: number): number {
  if (count <= 3) return 200;
  if (count === 5) return 110;
  return count <= 6 ? 150 : SMALLEST_KEY;
}

interface Props {
  label: string;
  keys: { label: string; marked?: boolean; onPress: () => void }[];
}

export function KeyGrid({ label, keys }: Props): ReactNode {
  const styles = useStyles();
  const width = keyWidth(keys.length);
  const flexBasis = width * useFontScale();
  return (
    <Row wrap gap="xs" role="group" aria-label={label} style={styles.grid}>
      {keys.map((key) => (
        <Touchable
          key={key.label}
          onPress={key.onPress}
          style={[styles.key, key.marked && styles.marked, { flexBasis }]}
        >
          {key.marked && <Icon icon={Check} tone="card" size={16} />}
          <Text
            variant={width === SMALLEST_KEY ? 'caption' : 'small'}
            tone={key.marked ? 'card' : 'text'}
            strong
            center
            style={styles.label}
          >
            {key.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: {
    minHeight: 3 * touch.minimum + 2 * space.xs,
    alignItems: 'stretch',
    alignContent: 'stretch',
  },
  key: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: touch.minimum,
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  marked: { borderColor: colors.success, backgroundColor: colors.success },
  label: { flexShrink: 1 },
}));
