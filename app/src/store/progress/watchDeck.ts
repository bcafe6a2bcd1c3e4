import type { Certificate } from '@checkride/core/content';
import type { Card, Deck, DeckPlace, Statuses } from '@checkride/core/study';
import { combineLatest, switchMap, type Observable } from 'rxjs';

import { loadOralDecks } from '#catalog/builtInDecks.ts';

import { findCards, findDeck } from '../cards/findCards.ts';
import { studyGoalSetting } from '../reviews/studyGoalSetting.ts';
import { readSetting, watchSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { deckPlaceSetting } from './deckPlaceSetting.ts';
import { watchStatuses } from './watchProgress.ts';

/** A deck and the place where it was left, as they are now, with statuses that stay live. */
export function watchDeck(
  store: Store,
  id: string,
): Observable<{ deck: Deck | undefined; place: DeckPlace; statuses: Statuses }> {
  return combineLatest({
    deck: findDeck(store, id),
    place: readSetting(store, deckPlaceSetting(id)),
    statuses: watchStatuses(store, { categoryId: id }),
  });
}

/** Some cards as they are now, with statuses that stay live. */
export function watchCards(
  store: Store,
  ids: string[],
): Observable<{ cards: Card[]; statuses: Statuses }> {
  return combineLatest({ cards: findCards(store, ids), statuses: watchStatuses(store, { ids }) });
}

/** The Oral Exam decks that have cards for the student's certificate, whenever that changes. */
export function watchOralDecks(
  store: Store,
): Observable<{ certificate: Certificate | null; decks: Deck[]; statuses: Statuses }> {
  return watchSetting(store, studyGoalSetting).pipe(
    switchMap(({ certificate }) =>
      combineLatest(
        [loadOralDecks(certificate), watchStatuses(store, { shelf: 'oral' })],
        (decks, statuses) => ({
          certificate,
          decks: decks.filter(({ cards }) => cards.length > 0),
          statuses,
        }),
      ),
    ),
  );
}
