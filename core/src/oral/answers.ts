import type { BuiltInCard } from '../content/index.ts';
import { countOf } from '../numbers/index.ts';
import { typedNumber } from '../trip/forms/readForm.ts';
import { figure } from '../worksheet/index.ts';
import { followUpTo } from './followUpTo.ts';
import type { Answer, Expected, Oral, RecallQuestion, Scale } from './Oral.ts';

/** Giving up on a question counts as a miss. */
export const UNANSWERED: Answer = { correct: false, note: 'Not answered' };

/** An answer said aloud is right only when every key point was ticked. */
export function gradeRecall({ keyPoints }: RecallQuestion, ticked: readonly string[]): Answer {
  const missed = keyPoints.filter((point) => !ticked.includes(point));
  const isPartial = missed.length > 0 && missed.length < keyPoints.length;
  return { correct: missed.length === 0, note: isPartial ? `Left out: ${missed.join('; ')}` : '' };
}

/** A typed figure, or why it is none. A slip of the keyboard is not marked as a miss. */
export function readReply(
  text: string,
  scale: Scale,
  locale: string,
): { value: number; error?: undefined } | { error: string } {
  const { data, error } = typedNumber(locale, { ...scale, ask: 'Enter your figure.' }).safeParse(
    text,
  );
  return error ? { error: error.issues.map(({ message }) => message).join(' ') } : { value: data };
}

/** `reply` is the figure that was typed, or the index of the choice. */
export function gradeComputed(expected: Expected, reply: number): Answer {
  return expected.kind === 'choice'
    ? { correct: reply === expected.right, note: `Answer given: ${expected.choices[reply]}` }
    : {
        correct: reply >= expected.min && reply <= expected.max,
        note: `Answer given: ${figure(reply)} ${expected.scale.unit}`,
      };
}

export function gradeEmergency({ passed, errors }: { passed: boolean; errors: number }): Answer {
  return {
    correct: passed,
    note: errors === 0 ? '' : countOf(errors, 'wrong move'),
  };
}

export function rightAnswer(expected: Expected): string {
  return expected.kind === 'choice'
    ? (expected.choices[expected.right] ?? '')
    : `${figure(expected.value)} ${expected.scale.unit} (${figure(expected.min)} to ${figure(expected.max)} is accepted)`;
}

/**
 * Answers the current question. A miss puts a follow-up next, but a missed follow-up brings no
 * other, so that every oral ends.
 */
export function answerQuestion(oral: Oral, answer: Answer, cards: readonly BuiltInCard[]): Oral {
  const current = oral.questions[oral.answers.length];
  if (!current) return oral;

  const answers = [...oral.answers, answer];
  const probes = !answer.correct && !(current.kind === 'recall' && current.isFollowUp);
  const followUp = probes ? followUpTo(current, oral, cards) : null;
  const questions = [...oral.questions];
  if (followUp) questions.splice(answers.length, 0, followUp);
  return { ...oral, questions, answers };
}
