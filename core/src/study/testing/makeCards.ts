import type { Card } from '../Card.ts';

/** Cards of one category with the given answers, or whatever else is given. */
export function makeCards(categoryId: string, cards: (string | Partial<Card>)[]): Card[] {
  return cards.map((card, index) => ({
    id: `${categoryId}-${index}`,
    categoryId,
    shelf: 'own',
    question: `Question ${index} of ${categoryId}?`,
    answer: `Answer ${index} of ${categoryId}`,
    ...(typeof card === 'string' ? { answer: card } : card),
  }));
}
