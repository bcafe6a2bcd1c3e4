import { getDefaultRevision, getDefaultRxDocumentMeta, type RxCollection } from 'rxdb/plugins/core';

import { written } from './written.ts';

/**
 * Adds or replaces records in one atomic write, leaving alone those that `replaces` turns down.
 * It goes straight to the storage: `bulkUpsert` is not atomic, and caches all that it writes.
 */
export async function putRecords<Doc extends { id: string }>(
  { storageInstance }: RxCollection<Doc>,
  records: readonly NoInfer<Doc>[],
  replaces: (record: Doc, stored: Doc) => boolean = () => true,
): Promise<void> {
  const latest = new Map(records.map((record) => [record.id, record]));
  const found = await storageInstance.findDocumentsById([...latest.keys()], true);
  const stored = new Map(found.map((record) => [record.id, record]));

  const rows = [...latest.values()].flatMap((record) => {
    const previous = stored.get(record.id);
    if (previous && !previous._deleted && !replaces(record, previous)) return [];
    const meta = {
      _deleted: false,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: getDefaultRxDocumentMeta(),
    };
    return { previous, document: { ...record, ...meta } };
  });
  if (rows.length > 0) await written(storageInstance.bulkWrite(rows, 'put-records'));
}
