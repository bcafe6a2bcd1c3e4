import {
  DECK_START,
  placeOf,
  tally,
  type Card,
  type DeckPlace,
  type Statuses,
} from '@checkride/core/study';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '#ui/IconButton.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useKeys } from '#ui/useKeys.ts';

import { Flashcard } from '../flashcard/Flashcard.tsx';
import { KeyHints } from '../flashcard/KeyHints.tsx';
import { MarkButtons } from '../flashcard/MarkButtons.tsx';
import { Position } from '../flashcard/Position.tsx';
import { Swipeable } from '../flashcard/Swipeable.tsx';
import { DeckEnd } from './DeckEnd.tsx';
import { DeckToggles } from './DeckToggles.tsx';
import { useDeckRun } from './useDeckRun.ts';

interface Props {
  cards: readonly Card[];
  statuses: Statuses;
  startAt?: DeckPlace;
  onMove?: (place: DeckPlace) => void;
}

const KEY_HINTS = ['Space flips', '← → move', '1 Review', '2 Known', 'Z undoes'];

/** On a shorter screen, or with larger text, the toggles give their row up to the card. */
const ROOMY_HEIGHT = 660;

export function DeckPlayer({ cards, statuses, startAt = DECK_START, onMove }: Props): ReactNode {
  const { run, freshMark, flip, step, restart, mark, canUndo, undo } = useDeckRun(
    cards,
    statuses,
    startAt,
  );
  const card = run.cards[run.index];
  const status = freshMark ?? (card && statuses.get(card.id));
  useKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1), z: undo });

  const { cardId, reviewOnly, shuffleSeed } = placeOf(run);
  const reportMove = useEffectEvent((place: DeckPlace) => onMove?.(place));
  useEffect(
    () => reportMove({ cardId, reviewOnly, shuffleSeed }),
    [cardId, reviewOnly, shuffleSeed],
  );

  const options = { reviewOnly, shuffleSeed };
  const cramped = useWindowDimensions().height < ROOMY_HEIGHT * useFontScale();

  const footer = (
    <>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous card"
          disabled={run.index === 0}
          onPress={() => step(-1)}
        />
        <MarkButtons status={status} disabled={!card} onMark={mark} />
        <IconButton
          icon={ChevronRight}
          label="Next card"
          disabled={!card}
          onPress={() => step(1)}
        />
      </Row>
      <KeyHints hints={KEY_HINTS} />
    </>
  );

  return (
    <Screen layout="fill" footer={footer}>
      <Row gap="xs">
        <Position label="Position in the deck" index={run.index} total={run.cards.length} />
        {cramped && <DeckToggles {...options} iconsOnly onChange={restart} />}
        <IconButton icon={Undo2} label="Undo last mark" disabled={!canUndo} onPress={undo} />
      </Row>
      <Swipeable position={run.index} onSwipe={step}>
        {card ? (
          <Flashcard card={card} status={status} revealed={run.revealed} onFlip={flip} />
        ) : (
          <DeckEnd
            empty={run.cards.length === 0}
            progress={tally(cards, statuses)}
            onRestart={restart}
          />
        )}
      </Swipeable>
      {!cramped && <DeckToggles {...options} onChange={restart} />}
    </Screen>
  );
}
