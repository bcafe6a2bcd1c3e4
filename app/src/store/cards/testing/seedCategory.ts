import { addCards } from '../editCards.ts';
import { createCategory } from '../editCategories.ts';
import { loadCategoryCards } from '../readOwnCards.ts';

/** Makes a category with a card for each answer. */
export async function seedCategory(store, name, answers) {
  const { id } = await createCategory(store, name);
  await addCards(
    store,
    id,
    answers.map((answer, index) => ({ question: `${name} ${index + 1}?`, answer })),
  );
  return { id, cards: await loadCategoryCards(store, id) };
}
