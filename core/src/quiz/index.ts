export { drawQuiz, drawRetry } from './drawQuiz.ts';
export {
  CHOICES_PER_QUESTION,
  QUIZ_LENGTHS,
  toQuizLength,
  USUAL_QUIZ_LENGTH,
} from './quizRules.ts';
export { choose, nextQuestion, percentCorrect, scoreOf, startQuiz } from './quizRun.ts';
export { checkSelection, deckSource, type CardSource, type SelectionCheck } from './sampleCards.ts';
export type { Question } from './writeQuestions.ts';
