import {
  getChangedDocumentsSince,
  type RxCollection,
  type RxDocumentData,
  type RxStorageDefaultCheckpoint as Checkpoint,
} from 'rxdb/plugins/core';

/** Few enough that taps and other queries get their turn in between. */
const PAGE = 500;

/** What was written since a checkpoint, deleted records too, a page at a time. */
export async function* readChanges<Doc>(
  { storageInstance }: RxCollection<Doc>,
  since?: Checkpoint,
): AsyncGenerator<{ documents: RxDocumentData<Doc>[]; checkpoint: Checkpoint }> {
  for (let checkpoint = since; ;) {
    const page = await getChangedDocumentsSince<Doc, Checkpoint>(storageInstance, PAGE, checkpoint);
    if (page.documents.length > 0) yield page;
    if (page.documents.length < PAGE) return;
    checkpoint = page.checkpoint;
  }
}

/** Every record of a collection, a page at a time, in the order last written. */
export async function* readPages<Doc>(collection: RxCollection<Doc>): AsyncGenerator<Doc[]> {
  for await (const { documents } of readChanges(collection)) {
    yield documents.filter((record) => !record._deleted);
  }
}
