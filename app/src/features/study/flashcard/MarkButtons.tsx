import type { CardStatus, Mark } from '@checkride/core/study';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { radius, space, touch } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { Touchable } from '#ui/Touchable.tsx';
import { useKeys } from '#ui/useKeys.ts';

import { MARKS } from './marks.ts';

interface Props {
  /** The button for this status is filled in. */
  status?: CardStatus;
  disabled?: boolean;
  onMark: (mark: Mark) => void;
}

/** Review and Known, which the keys 1 and 2 press too. */
export function MarkButtons({ status, disabled, onMark }: Props): ReactNode {
  const { colors } = useTheme();
  useKeys(disabled ? {} : { 1: () => onMark('review'), 2: () => onMark('known') });

  return (
    <Row style={styles.row}>
      {(['review', 'known'] as const).map((mark) => {
        const { label, icon, tone } = MARKS[mark];
        const ink = status === mark ? 'card' : tone;
        const fill = status === mark ? tone : 'card';
        return (
          <Touchable
            key={mark}
            disabled={disabled}
            onPress={() => onMark(mark)}
            style={[styles.button, { borderColor: colors[tone], backgroundColor: colors[fill] }]}
          >
            <Icon icon={icon} tone={ink} size={18} />
            <Text variant="small" strong tone={ink} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touch.answer,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
