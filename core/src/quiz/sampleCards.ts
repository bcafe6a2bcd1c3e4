import { shuffle, type Random } from '../random/index.ts';
import type { Card, Deck } from '../study/index.ts';
import { CHOICES_PER_QUESTION } from './quizRules.ts';
import { readAnswer } from './readAnswer.ts';

/** A category that is read in parts, so that a quiz starts as fast from 10,000 cards as from 300. */
export interface CardSource {
  id: string;
  name: string;
  size: number;
  read: (start: number, count: number) => Promise<readonly Card[]>;
}

type Page = () => Promise<readonly Card[]>;

const PAGE_SIZE = 30;
const PAGES_PER_SAMPLE = 10;

export function deckSource({ id, name, cards }: Deck): CardSource {
  return {
    id,
    name,
    size: cards.length,
    read: (start, count) => Promise.resolve(cards.slice(start, start + count)),
  };
}

/** Pages are of even size, so that the last one too brings wrong choices from its own category. */
function pagesOf({ size, read }: CardSource): Page[] {
  const length = Math.ceil(size / PAGE_SIZE);
  const startOf = (page: number) => Math.floor((page * size) / length);
  return Array.from(
    { length },
    (_, page) => () => read(startOf(page), startOf(page + 1) - startOf(page)),
  );
}

/** Reads pages, `batch` at a time, until they would make a quiz of `length` or run out. */
async function readEnough(pages: Page[], batch: number, length: number) {
  const cards: Card[] = [];
  const answers = new Set<string>();
  for (let start = 0; start < pages.length; start += batch) {
    const read = await Promise.all(pages.slice(start, start + batch).map((page) => page()));
    for (const card of read.flat()) {
      cards.push(card);
      if (answers.size < CHOICES_PER_QUESTION) answers.add(readAnswer(card.answer).key);
    }
    if (answers.size === CHOICES_PER_QUESTION && cards.length >= length) break;
  }
  return { cards, distinctAnswers: answers.size };
}

export type SelectionCheck =
  | { kind: 'ready' }
  | { kind: 'nothing-selected' }
  | { kind: 'too-few-answers'; distinctAnswers: number };

/** A quiz needs four different answers in the selection as a whole. */
export async function checkSelection(sources: readonly CardSource[]): Promise<SelectionCheck> {
  if (sources.length === 0) return { kind: 'nothing-selected' };
  const { distinctAnswers } = await readEnough(sources.flatMap(pagesOf), 1, 0);
  return distinctAnswers < CHOICES_PER_QUESTION
    ? { kind: 'too-few-answers', distinctAnswers }
    : { kind: 'ready' };
}

/**
 * At least `length` cards where there are that many, in random order. They are whole pages picked
 * at random, so each card comes with its neighbors as wrong choices.
 */
export async function sampleCards(
  sources: readonly CardSource[],
  length: number,
  random: Random,
): Promise<Card[]> {
  const pages = shuffle(sources.flatMap(pagesOf), random);
  const { cards } = await readEnough(pages, PAGES_PER_SAMPLE, length);
  return shuffle(cards, random);
}
