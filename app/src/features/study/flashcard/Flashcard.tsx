import type { Card, CardStatus } from '@checkride/core/study';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView } from 'react-native';

import { Badge } from '#ui/Badge.tsx';
import { Divider } from '#ui/Divider.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space, typeScale } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useKeys } from '#ui/useKeys.ts';

import { MARKS } from './marks.ts';
import { useSettle } from './useSettle.ts';

interface Props {
  card: Card;
  status?: CardStatus;
  revealed: boolean;
  onFlip: () => void;
}

/** A card that a tap or the space bar turns over. It fills its parent, and scrolls if it must. */
export function Flashcard({ card, status = 'new', revealed, onFlip }: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [turn, settle] = useSettle();
  const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '60deg'] });

  // The new side shows at once and swings into place, so the animation never delays the answer.
  function flip(): void {
    scroller.current?.scrollTo({ y: 0, animated: false });
    settle(revealed ? 1 : -1);
    onFlip();
  }
  useKeys({ ' ': flip });

  return (
    <Animated.View style={[styles.card, { transform: [{ perspective: 1600 }, { rotateY }] }]}>
      <ScrollView
        key={card.id}
        ref={scroller}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fill}
      >
        <Pressable
          role="button"
          testID="flashcard"
          aria-live="polite"
          accessibilityHint="Turns the card over"
          onPress={flip}
          onPressOut={(event) => {
            // A browser's click comes a frame after the finger lifts. Turn now, and cancel it.
            if (event.type !== 'touchend' || !event.cancelable) return;
            event.preventDefault();
            flip();
          }}
          style={({ pressed }) => [styles.face, pressed && styles.pressed]}
        >
          <Row spread wrap style={styles.heading}>
            <Text variant="overline" tone={revealed ? 'action' : 'muted'}>
              {revealed ? 'Answer' : 'Question'}
            </Text>
            {status !== 'new' && <Badge {...MARKS[status]} />}
          </Row>
          {revealed ? <Back card={card} /> : <Front card={card} />}
        </Pressable>
      </ScrollView>
    </Animated.View>
  );
}

/** The most characters that each size of type holds well on a phone. */
const FITS = { readout: 9, title: 40, question: 160 };

/** Enlarged type stops here, so that a figure and its unit still share a line. */
const MAX_FONT_SIZE = typeScale.readout.fontSize;

function Front({ card: { question } }: { card: Card }): ReactNode {
  const styles = useStyles();
  const short = question.length <= FITS.question;
  return (
    <>
      <Stack style={styles.middle}>
        <Text
          variant={short ? 'question' : 'body'}
          strong
          center={short}
          maxFontSizeMultiplier={short ? 1.6 : undefined}
        >
          {question}
        </Text>
      </Stack>
      <Text variant="caption" tone="muted" center>
        Tap to see the answer
      </Text>
    </>
  );
}

function answerVariant(answer: string) {
  if (answer.length <= FITS.readout && /\d/.test(answer)) return 'readout';
  if (answer.length <= FITS.title) return 'title';
  return answer.length <= FITS.question ? 'question' : 'body';
}

function Back({ card: { question, answer, why, source } }: { card: Card }): ReactNode {
  const styles = useStyles();
  const variant = answerVariant(answer);
  // A long or enlarged question would push the answer out of view.
  const repeatsQuestion = useFontScale() < 1.5 && question.length <= FITS.question;
  return (
    <>
      <Stack style={styles.middle}>
        {repeatsQuestion && (
          <Text variant="small" tone="muted" center>
            {question}
          </Text>
        )}
        <Text
          variant={variant}
          tone="action"
          center={variant !== 'body'}
          maxFontSizeMultiplier={MAX_FONT_SIZE / typeScale[variant].fontSize}
        >
          {answer}
        </Text>
      </Stack>
      {why ? (
        <>
          <Divider />
          <Text variant="small">{why}</Text>
        </>
      ) : null}
      {source ? <SourceNote source={source} /> : null}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    userSelect: 'none',
    // A browser would otherwise take a swipe to the right for its own Back.
    touchAction: 'pan-y pinch-zoom',
  },
  pressed: { backgroundColor: colors.tint },
  heading: { minHeight: space.xl },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
  },
}));
