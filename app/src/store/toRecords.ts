import type { RxDocument } from 'rxdb/plugins/core';

/** Screens and rules work on plain data, never on RxDB's documents. */
export function toRecords<Doc>(documents: RxDocument<Doc>[]): Doc[] {
  return documents.map((document) => document.toJSON() as Doc);
}
