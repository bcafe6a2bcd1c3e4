import type { DeckOptions, Tally } from '@checkride/core/study';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';

import { countCards } from '../flashcard/countCards.ts';
import { MARKS } from '../flashcard/marks.ts';
import { describeProgress } from '../flashcard/TallyBar.tsx';

interface Props {
  /** The Review filter left no cards. */
  empty: boolean;
  progress: Tally;
  onRestart: (changes: Partial<DeckOptions>) => void;
}

export function DeckEnd({ empty, progress, onRestart }: Props): ReactNode {
  const { total, known, review } = progress;
  const showAll = () => onRestart({ reviewOnly: false });

  if (empty) {
    return (
      <EmptyState
        icon={MARKS.review.icon}
        title="Nothing to review"
        message="Cards that you mark Review, or miss in a quiz, collect here."
      >
        <Button label="Show all cards" onPress={showAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={PlaneLanding}
      title={known === total ? 'You know them all' : 'End of the deck'}
      message={`${describeProgress(progress)}, ${total - known - review} not marked`}
    >
      {review > 0 && (
        <Button
          label={`Review ${countCards(review)}`}
          onPress={() => onRestart({ reviewOnly: true })}
        />
      )}
      <Button label="Start over" variant={review > 0 ? 'outlined' : 'filled'} onPress={showAll} />
    </EmptyState>
  );
}
