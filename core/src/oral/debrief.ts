import type { Standard } from '../content/index.ts';
import { rightAnswer } from './answers.ts';
import type { Answer, Oral, Question } from './Oral.ts';

interface Outcome extends Answer {
  question: Question;
  rightAnswer: string;
}

export interface TaskResult {
  code: string;
  title: string;
  asked: number;
  misses: Outcome[];
  /** The sources of the misses. */
  reread: string[];
}

export interface Debrief {
  asked: number;
  right: number;
  /** Left over when the oral was ended early. They count neither for nor against. */
  unasked: number;
  /** In the standard's order, without the tasks that were not reached. */
  tasks: TaskResult[];
  missedCardIds: string[];
}

function rightAnswerTo(question: Question): string {
  switch (question.kind) {
    case 'recall':
      return question.answer;
    case 'computed':
      return rightAnswer(question.expected);
    case 'emergency':
      return `The checklist “${question.title}”`;
  }
}

export function debrief({ questions, answers }: Oral, standard: Standard): Debrief {
  const outcomes = questions.flatMap((question, index): Outcome[] => {
    const answer = answers[index];
    return answer ? [{ ...answer, question, rightAnswer: rightAnswerTo(question) }] : [];
  });
  const missed = outcomes.filter(({ correct }) => !correct);

  const tasks = standard.tasks.map(({ code, title }) => {
    const isOfTask = ({ question }: Outcome) => question.task === code;
    const misses = missed.filter(isOfTask);
    const reread = [...new Set(misses.flatMap(({ question }) => question.sources))];
    return { code, title, asked: outcomes.filter(isOfTask).length, misses, reread };
  });

  return {
    asked: outcomes.length,
    right: outcomes.length - missed.length,
    unasked: questions.length - outcomes.length,
    tasks: tasks.filter(({ asked }) => asked > 0),
    missedCardIds: missed.flatMap(({ question }) =>
      question.kind === 'recall' ? question.id : [],
    ),
  };
}
