import type { Card } from './Card.ts';
import { words } from './words.ts';

interface Entry {
  card: Card;
  question: string;
  answer: string;
  everything: string;
}

/** Spaces at both ends let `includes` find the start and the end of any word. */
const spaced = (text = '') => ` ${words(text).join(' ')} `;

function toEntry(card: Card): Entry {
  const question = spaced(card.question);
  const answer = spaced(card.answer);
  return { card, question, answer, everything: question + answer + spaced(card.why) };
}

function relevance({ question, answer }: Entry, term: string): number {
  if (question.includes(` ${term} `)) return 4;
  if (answer.includes(` ${term} `)) return 3;
  if (question.includes(` ${term}`)) return 2;
  return answer.includes(` ${term}`) ? 1 : 0;
}

/**
 * Finds the cards that hold every word of a query, best first. A query word matches the start of
 * a word, or failing that any part of one, which also serves scripts written without spaces.
 */
export function createCardSearch(cards: readonly Card[]): (query: string) => Card[] {
  const entries = cards.map(toEntry);
  const holding = (parts: string[]) =>
    entries.filter(({ everything }) => parts.every((part) => everything.includes(part)));

  return (query) => {
    const terms = words(query);
    if (terms.length === 0) return [];
    const byWordStart = holding(terms.map((term) => ` ${term}`));
    return (byWordStart.length > 0 ? byWordStart : holding(terms))
      .map((entry) => ({
        card: entry.card,
        score: terms.reduce((sum, term) => sum + relevance(entry, term), 0),
      }))
      .sort((a, b) => b.score - a.score)
      .map(({ card }) => card);
  };
}
