import type { Question } from './writeQuestions.ts';

export interface QuizRun {
  questions: readonly Question[];
  index: number;
  /** What was chosen for each question so far. */
  chosen: readonly string[];
}

export interface QuizScore {
  total: number;
  correct: number;
  missedIds: string[];
}

export function startQuiz(questions: readonly Question[]): QuizRun {
  return { questions, index: 0, chosen: [] };
}

/** The first choice stands: a second one gives the same run back. */
export function choose(run: QuizRun, choice: string): QuizRun {
  const isOpen = run.chosen.length === run.index;
  const isOffered = run.questions[run.index]?.choices.includes(choice);
  return isOpen && isOffered ? { ...run, chosen: [...run.chosen, choice] } : run;
}

/** Moves on only from an answered question, so a double tap skips nothing. */
export function nextQuestion(run: QuizRun): QuizRun {
  const index = Math.min(run.chosen.length, run.questions.length - 1);
  return index > run.index ? { ...run, index } : run;
}

/** The score over the questions answered so far. */
export function scoreOf({ questions, chosen }: QuizRun): QuizScore {
  const missedIds = questions
    .slice(0, chosen.length)
    .filter(({ card }, index) => chosen[index] !== card.answer)
    .map(({ card }) => card.id);
  return { total: chosen.length, correct: chosen.length - missedIds.length, missedIds };
}

export function percentCorrect({ correct, total }: Pick<QuizScore, 'correct' | 'total'>): number {
  return total === 0 ? 0 : Math.round((100 * correct) / total);
}
