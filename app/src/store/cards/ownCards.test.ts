import { firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';

import { markCard } from '../progress/markCard.ts';
import { watchOverview } from '../progress/watchOverview.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { addCards, deleteCard, recountCards, updateCard } from './editCards.ts';
import { createCategory, deleteCategory, renameCategory } from './editCategories.ts';
import { loadCategories } from './readCategories.ts';
import { loadCategoryCards, loadOwnCards } from './readOwnCards.ts';
import { seedCategory } from './testing/seedCategory.ts';

const answersIn = async (store, id) =>
  (await loadCategoryCards(store, id)).map(({ answer }) => answer);
const ownTally = async (store) => (await firstValueFrom(watchOverview(store))).own;

describe('own categories', () => {
  it.each(['avionics ', 'LIMITATIONS', 'memory items', 'Airworthiness'])(
    'cannot take the name %j',
    async (name) => {
      const store = await openTestStore();
      await createCategory(store, 'Avionics');
      await expect(createCategory(store, name)).rejects.toThrow('already exists');
    },
  );

  it('keep their order when renamed, and may change only their letter case', async () => {
    const store = await openTestStore();
    const { id } = await createCategory(store, 'radios');
    await createCategory(store, 'Avionics');
    await renameCategory(store, id, ' Radios ');

    await expect(renameCategory(store, id, 'avionics')).rejects.toThrow('already exists');
    expect((await loadCategories(store)).map(({ name }) => name)).toEqual(['Radios', 'Avionics']);
  });

  it('are counted and renamed at the same moment without a conflict', async () => {
    const store = await openTestStore();
    const { id } = await seedCategory(store, 'Radios', ['a', 'b']);
    const card = (question) => [{ question, answer: 'c' }];
    await Promise.all([
      addCards(store, id, card('One?')),
      addCards(store, id, card('Two?')),
      renameCategory(store, id, 'Avionics'),
    ]);
    expect(await loadCategories(store)).toMatchObject([{ name: 'Avionics', cardCount: 4 }]);
  });

  it('take their own cards and marks with them, and nothing else', async () => {
    const store = await openTestStore();
    const doomed = await seedCategory(store, 'Doomed', ['a', 'b']);
    const kept = await seedCategory(store, 'Kept', ['c']);
    await markCard(store, doomed.cards[0], 'known');
    await markCard(store, kept.cards[0], 'review');
    await deleteCategory(store, doomed.id);

    expect(await loadCategories(store)).toMatchObject([{ name: 'Kept' }]);
    expect(await loadOwnCards(store)).toEqual(kept.cards);
    expect(await ownTally(store)).toEqual({ total: 1, known: 0, review: 1 });
  });
});

describe('own cards', () => {
  it('stay in the order written through edits and a clock set back', async () => {
    let now = 5000;
    const store = await openTestStore({ now: () => now });
    const { id, cards } = await seedCategory(store, 'Avionics', ['a', 'b', 'c']);
    now = 1000;
    await addCards(store, id, [{ question: 'Last?', answer: ' d ' }]);
    await updateCard(store, cards[0].id, { question: 'First?', answer: 'A' });

    expect(await answersIn(store, id)).toEqual(['A', 'b', 'c', 'd']);
    expect(await loadCategories(store)).toMatchObject([{ cardCount: 4 }]);
  });

  it('are added all together or not at all', async () => {
    const store = await openTestStore();
    await expect(seedCategory(store, 'Avionics', ['a', ' '])).rejects.toThrow('Enter an answer');
    expect(await loadOwnCards(store)).toEqual([]);
  });

  it('come back from a deletion in their place and with their mark', async () => {
    const store = await openTestStore();
    const { id, cards } = await seedCategory(store, 'Avionics', ['a', 'b', 'c']);
    await markCard(store, cards[1], 'review');

    const undo = await deleteCard(store, cards[1].id);
    expect(await loadCategories(store)).toMatchObject([{ cardCount: 2 }]);
    await expect.poll(() => ownTally(store)).toEqual({ total: 2, known: 0, review: 0 });

    await undo();
    expect(await answersIn(store, id)).toEqual(['a', 'b', 'c']);
    await expect.poll(() => ownTally(store)).toEqual({ total: 3, known: 0, review: 1 });
  });

  it('do not come back into a category that is gone', async () => {
    const store = await openTestStore();
    const { id, cards } = await seedCategory(store, 'Avionics', ['a']);
    const undo = await deleteCard(store, cards[0].id);
    await deleteCategory(store, id);

    await expect(undo()).rejects.toThrow('The category was deleted');
    expect(await loadOwnCards(store)).toEqual([]);
  });

  it('are counted right again after a write that was cut short', async () => {
    const store = await openTestStore();
    const { id, cards } = await seedCategory(store, 'Avionics', ['a', 'b']);
    await store.cards.bulkRemove([cards[0].id]);
    await recountCards(store, id);

    expect(await loadCategories(store)).toMatchObject([{ cardCount: 1 }]);
  });
});
