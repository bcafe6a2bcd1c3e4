import { answerItem, skipItem, type Review } from '@checkride/core/plan';
import type { Card, Mark } from '@checkride/core/study';
import { useState } from 'react';

import { markCard } from '#store/progress/markCard.ts';
import { loadTurn, type Turn } from '#store/reviews/todayRun.ts';
import type { Undo } from '#store/Undo.ts';
import { useStore } from '#store/useStore.ts';
import { useAction } from '#ui/useAction.ts';

export interface Answer {
  turn: Turn;
  correct: boolean;
  /** A drill was flown as it was flown, and cannot be taken back. */
  undo?: Undo;
}

interface TodayRun {
  turn: Turn;
  answers: Answer[];
  mark: (card: Card, mark: Mark) => void;
  finishDrill: (passed: boolean) => void;
  skip: () => void;
  undo: (() => void) | null;
}

export function useTodayRun(first: Turn): TodayRun {
  const store = useStore();
  const [{ turn, answers }, setProgress] = useState({ turn: first, answers: [] as Answer[] });
  // One action for every kind of step, so that no two overlap.
  const step = useAction((work: () => Promise<void>) => work(), 'That could not be saved.');

  async function advance(kind: Review['kind'], correct: boolean, undo?: Undo): Promise<void> {
    const next = await loadTurn(store, answerItem(turn.run, { kind, correct, at: store.now() }));
    setProgress({ turn: next, answers: [...answers, { turn, correct, undo }] });
  }

  async function takeBack(answer: Answer): Promise<void> {
    await answer.undo?.();
    setProgress({ turn: answer.turn, answers: answers.slice(0, -1) });
  }

  const last = answers.at(-1);
  return {
    turn,
    answers,
    mark: (card, mark) =>
      step.run(async () => advance('recall', mark === 'known', await markCard(store, card, mark))),
    finishDrill: (passed) => step.run(() => advance('drill', passed)),
    skip: () =>
      step.run(async () =>
        setProgress({ turn: await loadTurn(store, skipItem(turn.run)), answers }),
      ),
    undo: last?.undo ? () => step.run(() => takeBack(last)) : null,
  };
}
