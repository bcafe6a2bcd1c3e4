export type Mark = 'known' | 'review';
export type CardStatus = 'new' | Mark;

/** Statuses by card id. A card that is missing is new. */
export type Statuses = ReadonlyMap<string, CardStatus>;

export interface Tally {
  total: number;
  known: number;
  review: number;
}

export function tally(cards: readonly { id: string }[], statuses: Statuses): Tally {
  const count = (mark: Mark) => cards.filter(({ id }) => statuses.get(id) === mark).length;
  return { total: cards.length, known: count('known'), review: count('review') };
}
