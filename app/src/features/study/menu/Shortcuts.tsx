import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { Touchable } from '#ui/Touchable.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

const MIN_WIDTH = 80;

const SHORTCUTS = [
  { screen: 'MemoryItems', label: 'Memory Items', icon: Siren },
  { screen: 'QuizSetup', label: 'Quizzes', icon: ListChecks },
  { screen: 'Panel', label: 'Cockpit Panel', icon: CircleGauge },
] as const;

export function Shortcuts(): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Row wrap style={styles.row}>
      {SHORTCUTS.map(({ screen, label, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.shortcut, { flexBasis }]}
        >
          <Icon icon={icon} tone="action" />
          <Text variant="caption" strong center tone="action">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { alignItems: 'stretch' },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
