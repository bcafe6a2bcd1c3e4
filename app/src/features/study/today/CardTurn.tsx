import type { Card, Mark } from '@checkride/core/study';
import { useState, type ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';

import { Flashcard } from '../flashcard/Flashcard.tsx';
import { KeyHints } from '../flashcard/KeyHints.tsx';
import { MarkButtons } from '../flashcard/MarkButtons.tsx';

const KEY_HINTS = ['Space flips', '1 Review', '2 Known', 'Z undoes'];

interface Props {
  progress: ReactNode;
  card: Card;
  onMark: (card: Card, mark: Mark) => void;
}

/** The plan rests on these marks, so a card cannot be marked before its answer has been seen. */
export function CardTurn({ progress, card, onMark }: Props): ReactNode {
  const [flips, setFlips] = useState(0);
  const footer = (
    <>
      <MarkButtons disabled={flips === 0} onMark={(mark) => onMark(card, mark)} />
      <KeyHints hints={KEY_HINTS} />
    </>
  );
  return (
    <Screen layout="fill" footer={footer}>
      {progress}
      <Flashcard card={card} revealed={flips % 2 === 1} onFlip={() => setFlips(flips + 1)} />
    </Screen>
  );
}
