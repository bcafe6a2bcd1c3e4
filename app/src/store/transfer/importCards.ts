import {
  planImport,
  scanCards,
  type CardSheet,
  type ImportChoices,
  type ImportPlan,
  type Library,
} from '@checkride/core/cards';
import { duplicateKey } from '@checkride/core/ownCards';
import { finishPaced, stage, type Pace } from '@checkride/core/work';

import { nextCardTime, recountCards } from '../cards/editCards.ts';
import { createCategory, loadTakenNames } from '../cards/editCategories.ts';
import { loadCategories } from '../cards/readCategories.ts';
import { putRecords } from '../putRecords.ts';
import { readPages } from '../readPages.ts';
import type { Store } from '../Store.ts';
import type { CardSource } from './readCardFile.ts';

export interface ImportRequest extends ImportChoices {
  source: CardSource;
  /** Left out, it is detected. */
  separator?: string;
}

export interface ImportPreview {
  request: ImportRequest;
  sheet: CardSheet;
  plan: ImportPlan;
}

const BATCH = 500;

async function loadLibrary(store: Store, pace: Pace): Promise<Library> {
  const own = new Map(
    (await loadCategories(store)).map(({ id, name }) => [
      id,
      { name, answers: new Map<string, string>() },
    ]),
  );
  for await (const cards of readPages(store.cards)) {
    for (const { categoryId, question, answer } of cards)
      own.get(categoryId)?.answers.set(duplicateKey(question), answer);
    await pace(0);
  }
  const categories = new Map(
    [...own.values()].map((category) => [duplicateKey(category.name), category]),
  );
  const taken = (await loadTakenNames(store)).map(duplicateKey);
  return { categories, builtInNames: new Set(taken.filter((name) => !categories.has(name))) };
}

/** Says what an import would do, and changes nothing. */
export async function previewImport(
  store: Store,
  request: ImportRequest,
  pace: Pace,
): Promise<ImportPreview> {
  const { source, separator } = request;
  const sheet =
    typeof source === 'string'
      ? await finishPaced(scanCards(source, separator), stage(pace, 0, 0.7))
      : source;
  const planning = stage(pace, 0.7, 1);
  const plan = await finishPaced(
    planImport(sheet, request, await loadLibrary(store, planning)),
    planning,
  );
  return { request, sheet, plan };
}

/** Stopped midway, it keeps the cards added so far. Importing again adds the rest. */
export async function importCards(store: Store, { cards }: ImportPlan, pace: Pace): Promise<void> {
  const existing = new Map((await loadCategories(store)).map(({ id, name }) => [name, id]));
  const targets = new Map<string, { id: string; nextTime: number }>();

  async function openTarget(name: string) {
    const id = existing.get(name) ?? (await createCategory(store, name)).id;
    const target = { id, nextTime: await nextCardTime(store, id) };
    targets.set(name, target);
    return target;
  }

  try {
    for (let start = 0; start < cards.length; start += BATCH) {
      await pace(start / cards.length);
      const records = [];
      for (const { category, question, answer } of cards.slice(start, start + BATCH)) {
        const target = targets.get(category) ?? (await openTarget(category));
        records.push({
          id: store.newId(),
          categoryId: target.id,
          question,
          answer,
          createdAt: target.nextTime++,
          updatedAt: store.now(),
        });
      }
      await putRecords(store.cards, records);
    }
  } finally {
    for (const { id } of targets.values()) await recountCards(store, id);
  }
}
