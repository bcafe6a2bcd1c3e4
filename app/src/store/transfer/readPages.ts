import { getChangedDocumentsSince, type RxCollection } from 'rxdb/plugins/core';

const PAGE = 500;

/** Every record of a collection, a page at a time, in the order last written. */
export async function* readPages<Doc>({
  storageInstance,
}: RxCollection<Doc>): AsyncGenerator<Doc[]> {
  let checkpoint: unknown;
  for (;;) {
    const page = await getChangedDocumentsSince<Doc, unknown>(storageInstance, PAGE, checkpoint);
    if (page.documents.length === 0) return;
    checkpoint = page.checkpoint;
    yield page.documents.filter((record) => !record._deleted);
  }
}
