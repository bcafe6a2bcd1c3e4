import { shuffle, type Random } from '../random/index.ts';
import type { Card } from '../study/index.ts';
import { words } from '../study/words.ts';
import { CHOICES_PER_QUESTION } from './quizRules.ts';
import { readAnswer, saysTheSame, type AnswerReading } from './readAnswer.ts';

export interface Question {
  card: Card;
  /** The card's answer among wrong ones, no two alike. */
  choices: readonly string[];
}

interface Candidate extends AnswerReading {
  card: Card;
}

/** Family outweighs all that follows it, and so does kind. Chance varies one quiz from the next. */
const WEIGHT = { family: 16, kind: 8, echo: 2, length: 2, chance: 1.5 };

/** Shorter words, such as "the" and "of", give nothing away. */
const TELLING_WORD_LENGTH = 4;

const toCandidate = (card: Card): Candidate => ({ card, ...readAnswer(card.answer) });
const questionKey = ({ question }: Card) => question.trim().toLowerCase();

/** Orders other cards' answers by how well each would pass for the right one. */
function mostTempting(right: Candidate, others: Candidate[], random: Random): Candidate[] {
  const asked = words(right.card.question).filter((word) => word.length >= TELLING_WORD_LENGTH);
  const echoesQuestion = (answer: Candidate) => asked.some((word) => answer.words.has(word));
  const rightEchoes = echoesQuestion(right);

  function likeness(other: Candidate): number {
    const lengths = [right.card.answer.length, other.card.answer.length];
    const sameFamily = right.card.family !== undefined && right.card.family === other.card.family;
    return (
      WEIGHT.family * Number(sameFamily) +
      WEIGHT.kind * Number(right.kind === other.kind) +
      WEIGHT.echo * Number(rightEchoes && echoesQuestion(other)) +
      WEIGHT.length * (Math.min(...lengths) / Math.max(...lengths)) +
      WEIGHT.chance * random()
    );
  }

  return others
    .map((other) => ({ other, score: likeness(other) }))
    .sort((a, b) => b.score - a.score)
    .map(({ other }) => other);
}

function wrongChoices(card: Card, pool: Candidate[], random: Random): string[] {
  const right = toCandidate(card);
  const asked = questionKey(card);
  const isAlsoTrue = (other: Card) =>
    card.alsoTrue?.includes(other.id) || questionKey(other) === asked;
  const taken = [right, ...pool.filter((other) => isAlsoTrue(other.card))];
  const wrong: string[] = [];

  for (const sameCategory of [true, false]) {
    const tier = pool.filter(
      (other) => (other.card.categoryId === card.categoryId) === sameCategory,
    );
    for (const candidate of mostTempting(right, tier, random)) {
      if (taken.some((answer) => saysTheSame(answer, candidate))) continue;
      taken.push(candidate);
      wrong.push(candidate.card.answer);
      if (wrong.length === CHOICES_PER_QUESTION - 1) return wrong;
    }
  }
  return wrong;
}

/**
 * Turns cards into multiple-choice questions. Wrong choices are answers from `pool`: the card's own
 * category first and then any other, and within each the ones most like the right answer.
 */
export function writeQuestions(
  cards: readonly Card[],
  pool: readonly Card[],
  random: Random,
): Question[] {
  const candidates = pool.map(toCandidate);
  return cards.map((card) => ({
    card,
    choices: shuffle([card.answer, ...wrongChoices(card, candidates, random)], random),
  }));
}
