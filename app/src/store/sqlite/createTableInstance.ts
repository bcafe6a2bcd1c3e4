import type { Enqueue } from '@checkride/core/work';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type EventBulk,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint as Checkpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';

import type { SqlDatabase, SqlValue } from '#ports/Storage.ts';

import { DELETED, describeTable, WRITTEN_AT } from './describeTable.ts';
import { translateQuery } from './translateQuery.ts';

type Instance<Doc> = RxStorageInstance<Doc, object, object, Checkpoint>;

export async function createTableInstance<Doc>(
  database: SqlDatabase,
  enqueue: Enqueue,
  { databaseName, collectionName, schema, options }: RxStorageInstanceCreationParams<Doc, object>,
): Promise<Instance<Doc>> {
  type Stored = RxDocumentData<Doc>;
  const table = describeTable(collectionName, schema);
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, Checkpoint>>();

  const idOf = (doc: Stored): string => doc[primaryKey] as string;
  const checkpointOf = (doc: Stored): Checkpoint => ({ id: idOf(doc), lwt: doc._meta.lwt });

  async function select(source: string, params: SqlValue[]): Promise<Stored[]> {
    const rows = await database.all<{ data: string }>(`SELECT data ${source}`, params);
    return rows.map(({ data }) => JSON.parse(data) as Stored);
  }

  const selectByIds = (ids: string[]): Promise<Stored[]> =>
    select(`FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);

  async function find(query: FilledMangoQuery<Doc>): Promise<Stored[]> {
    const { source, params, page } = translateQuery(table, query);
    const found = await enqueue(() => select(`${source} ${page ?? ''}`, params));
    if (page) return found;
    return found
      .filter(getQueryMatcher<Doc>(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  const instance: Instance<Doc> = {
    databaseName,
    collectionName,
    schema,
    options,
    internals: {},

    bulkWrite: (rows, context) =>
      enqueue(async () => {
        const current = await selectByIds(rows.map(({ document }) => idOf(document)));
        const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
          instance,
          primaryKey as StringKeys<Doc>,
          new Map(current.map((doc) => [idOf(doc), doc])),
          rows,
          context,
        );
        const docs = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
        const last = docs.at(-1);
        if (last) {
          // One statement is one transaction: a crash keeps all of a batch or none of it.
          await database.all(
            `INSERT OR REPLACE INTO ${table.name} SELECT json_extract(value, '$.${primaryKey}'), value FROM json_each(?)`,
            [JSON.stringify(docs)],
          );
          if (eventBulk.events.length > 0) {
            changes.next({ ...eventBulk, checkpoint: checkpointOf(last) });
          }
        }
        return { error: errors };
      }),

    async findDocumentsById(ids, withDeleted) {
      const docs = await enqueue(() => selectByIds(ids));
      return docs.filter((doc) => withDeleted || !doc._deleted);
    },

    query: async ({ query }) => ({ documents: await find(query) }),

    async count({ query }) {
      const { source, params, exact } = translateQuery(table, query);
      if (!exact) return { count: (await find(query)).length, mode: 'slow' };
      const [row] = await enqueue(() =>
        database.all<{ count: number }>(`SELECT count(*) AS count ${source}`, params),
      );
      return { count: row?.count ?? 0, mode: 'fast' };
    },

    async getChangedDocumentsSince(limit, checkpoint = { id: '', lwt: 0 }) {
      const documents = await enqueue(() =>
        select(
          `FROM ${table.name}
           WHERE ${WRITTEN_AT} >= ? AND (${WRITTEN_AT} > ? OR id > ?)
           ORDER BY ${WRITTEN_AT}, id LIMIT ?`,
          [checkpoint.lwt, checkpoint.lwt, checkpoint.id, limit],
        ),
      );
      const last = documents.at(-1);
      return { documents, checkpoint: last ? checkpointOf(last) : checkpoint };
    },

    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments')),

    changeStream: () => changes.asObservable(),

    async cleanup(minimumDeletedTime) {
      await enqueue(() =>
        database.all(`DELETE FROM ${table.name} WHERE ${DELETED} = 1 AND ${WRITTEN_AT} < ?`, [
          now() - minimumDeletedTime,
        ]),
      );
      return true;
    },

    close: () => enqueue(() => Promise.resolve(changes.complete())),

    async remove() {
      await enqueue(() => database.exec(`DELETE FROM ${table.name}`));
      await instance.close();
    },
  };

  await enqueue(() => database.exec(table.createSql));
  return instance;
}
