import { shuffle, type Random } from '../random/index.ts';
import type { Card } from '../study/index.ts';
import { sampleCards, type CardSource } from './sampleCards.ts';
import { writeQuestions, type Question } from './writeQuestions.ts';

interface QuizMaterial {
  /** The selected categories. */
  sources: readonly CardSource[];
  /** Further cards, never asked, whose answers may serve as wrong choices. */
  reserve: readonly Card[];
  random: Random;
}

function poolOf(sample: readonly Card[], reserve: readonly Card[]): Card[] {
  return [...new Map([...sample, ...reserve].map((card) => [card.id, card])).values()];
}

/** `length` questions, or one for each card where there are fewer. */
export async function drawQuiz(
  length: number,
  { sources, reserve, random }: QuizMaterial,
): Promise<Question[]> {
  const sample = await sampleCards(sources, length, random);
  return writeQuestions(sample.slice(0, length), poolOf(sample, reserve), random);
}

/** Asks the missed cards again, with wrong choices drawn as they were the first time. */
export async function drawRetry(
  missed: readonly Card[],
  { sources, reserve, random }: QuizMaterial,
): Promise<Question[]> {
  const categoryIds = new Set(missed.map(({ categoryId }) => categoryId));
  const ofMissed = sources.filter(({ id }) => categoryIds.has(id)).map((source) => [source]);
  const others = sources.filter(({ id }) => !categoryIds.has(id));
  const samples = await Promise.all(
    [...ofMissed, others].map((group) => sampleCards(group, 0, random)),
  );
  return writeQuestions(shuffle(missed, random), poolOf(samples.flat(), reserve), random);
}
