import { collections } from '../../collections.ts';
import { importCards, previewImport } from '../importCards.ts';
import { checkBackup, restoreBackup } from '../restoreBackup.ts';
import { writeBackup } from '../writeBackup.ts';

export const unpaced = async () => {};

/** A pace that cancels at the given step. */
export const stopAt = (steps) => async () => {
  if (steps-- <= 0) throw new Error('Canceled');
};

export function pickedFile(content, name = 'file.txt') {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
  return {
    name,
    sizeBytes: bytes.length,
    read: async (start, length) => bytes.slice(start, start + length),
  };
}

export async function joined(pieces) {
  let text = '';
  for await (const piece of pieces) text += piece;
  return text;
}

export async function importText(store, source, category, pace = unpaced) {
  const { plan } = await previewImport(
    store,
    { source, category, keepCategories: true, swapSides: false },
    unpaced,
  );
  await importCards(store, plan, pace);
  return plan;
}

export const backUp = (store) => joined(writeBackup(store, unpaced));

export async function restore(store, text, pace = unpaced) {
  await restoreBackup(store, await checkBackup(store, pickedFile(text), unpaced), pace);
}

/** Every record of every collection, by id. */
export async function dump(store) {
  const all = {};
  for (const name of Object.keys(collections)) {
    all[name] = (await store[name].find({ sort: [{ id: 'asc' }] }).exec()).map((record) =>
      record.toJSON(),
    );
  }
  return all;
}
