import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '#ui/Icon.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space, touch } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';

const MARKER_SIZE = 28;

const VERDICTS = {
  right: { icon: CircleCheck, spoken: 'correct answer' },
  wrong: { icon: CircleX, spoken: 'your answer, wrong' },
};

export type ChoiceState = 'open' | 'right' | 'wrong' | 'passedOver';

interface Props {
  /** The key that picks it. */
  letter: string;
  text: string;
  state: ChoiceState;
  onPress: () => void;
}

export function AnswerChoice({ letter, text, state, onPress }: Props): ReactNode {
  const styles = useStyles();
  const verdict = state === 'right' || state === 'wrong' ? VERDICTS[state] : undefined;
  const ink = state === 'open' ? 'text' : 'muted';
  return (
    <Touchable
      testID="choice"
      aria-label={verdict ? `${text}, ${verdict.spoken}` : `${letter}, ${text}`}
      disabled={state !== 'open'}
      onPress={onPress}
      style={[styles.choice, styles[state]]}
    >
      {verdict ? (
        <Icon icon={verdict.icon} tone="card" size={MARKER_SIZE} />
      ) : (
        <View aria-hidden style={styles.letter}>
          <Text variant="small" mono tone={ink} maxFontSizeMultiplier={1.2}>
            {letter}
          </Text>
        </View>
      )}
      <Text tone={verdict ? 'card' : ink} grow>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.answer,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.card,
    // A settled choice is disabled, but must stay as readable as before.
    opacity: 1,
  },
  open: { borderColor: colors.outline },
  passedOver: { borderColor: colors.hairline },
  right: { borderColor: colors.success, backgroundColor: colors.success },
  wrong: { borderColor: colors.danger, backgroundColor: colors.danger },
  letter: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
