import type { RxQuery } from 'rxdb/plugins/core';

// These ask the storage directly, for one-off reads that RxDB should neither wrap nor cache.

export async function readRecords<Doc, Result>(query: RxQuery<Doc, Result>): Promise<Doc[]> {
  return (await query.collection.storageInstance.query(query.getPreparedQuery())).documents;
}

export async function countRecords<Doc>(query: RxQuery<Doc, number>): Promise<number> {
  return (await query.collection.storageInstance.count(query.getPreparedQuery())).count;
}
