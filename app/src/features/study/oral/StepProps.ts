import type { Answer, Question } from '@checkride/core/oral';
import type { ReactNode } from 'react';

/** What the examiner hands the screen for each kind of question. */
export interface StepProps<Kind extends Question['kind']> {
  question: Extract<Question, { kind: Kind }>;
  heading: ReactNode;
  onAnswer: (answer: Answer) => void;
}
