import {
  getChangedDocumentsSince,
  type RxCollection,
  type RxDocumentData,
  type RxStorageDefaultCheckpoint as Checkpoint,
} from 'rxdb/plugins/core';

/** Few enough that taps and other queries get their turn in between. */
const RECORDS_PER_STEP = 500;

/** Visits each record written since a checkpoint, deleted ones too, and gives the next one. */
export async function readChanges<Doc>(
  { storageInstance }: RxCollection<Doc>,
  visit: (record: RxDocumentData<Doc>) => void,
  since?: Checkpoint,
): Promise<Checkpoint> {
  for (let checkpoint = since; ;) {
    const page = await getChangedDocumentsSince<Doc, Checkpoint>(
      storageInstance,
      RECORDS_PER_STEP,
      checkpoint,
    );
    page.documents.forEach(visit);
    if (page.documents.length < RECORDS_PER_STEP) return page.checkpoint;
    checkpoint = page.checkpoint;
  }
}
