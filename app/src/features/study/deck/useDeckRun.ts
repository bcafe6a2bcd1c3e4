import {
  moveTo,
  resumeRun,
  startRun,
  type Card,
  type DeckOptions,
  type DeckPlace,
  type DeckRun,
  type Mark,
  type Statuses,
} from '@checkride/core/study';
import { useState } from 'react';

import { markCard } from '#store/progress/markCard.ts';
import type { Undo } from '#store/Undo.ts';
import { useStore } from '#store/useStore.ts';
import { useAction } from '#ui/useAction.ts';

/** A mark shows this long before the next card comes, so a double tap cannot mark that one too. */
const MARK_SHOWN_MS = 300;

interface DeckControls {
  run: DeckRun;
  /** The mark that was just given to the card in view, ahead of the store. */
  freshMark: Mark | undefined;
  flip: () => void;
  step: (by: number) => void;
  restart: (changes?: Partial<DeckOptions>) => void;
  mark: (mark: Mark) => void;
  canUndo: boolean;
  undo: () => void;
}

export function useDeckRun(
  deck: readonly Card[],
  statuses: Statuses,
  place: DeckPlace,
): DeckControls {
  const store = useStore();
  const [run, setRun] = useState(() => resumeRun(deck, statuses, place));
  const [latest, setLatest] = useState<{ card: Card; mark: Mark }>();
  const [history, setHistory] = useState<{ card: Card; undo: Undo }[]>([]);
  const card = run.cards[run.index];

  const marking = useAction(async (mark: Mark) => {
    if (!card) return;
    setLatest({ card, mark });
    const shown = new Promise<void>((resolve) => setTimeout(resolve, MARK_SHOWN_MS));
    const undo = await markCard(store, card, mark);
    await shown;
    setHistory((marks) => [...marks, { card, undo }]);
    setRun((now) =>
      now.cards === run.cards && now.index === run.index ? moveTo(now, now.index + 1) : now,
    );
  }, 'The card could not be marked.');

  const undoing = useAction(async () => {
    const last = history.at(-1);
    if (!last || marking.pending) return;
    await last.undo();
    setHistory((marks) => marks.filter((entry) => entry !== last));
    setRun((now) => moveTo(now, now.cards.indexOf(last.card)));
  }, 'That could not be undone.');

  return {
    run,
    freshMark: marking.pending && latest?.card === card ? latest?.mark : undefined,
    flip: () => setRun((now) => ({ ...now, revealed: !now.revealed })),
    step: (by) => setRun((now) => moveTo(now, now.index + by)),
    restart: (changes) =>
      setRun((now) => startRun(deck, statuses, { ...now, ...changes, cardId: null })),
    mark: marking.run,
    canUndo: history.length > 0,
    undo: undoing.run,
  };
}
