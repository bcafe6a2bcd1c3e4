import * as fc from 'fast-check';
import {
  fillWithDefaultSettings,
  getChangedDocumentsSince,
  normalizeMangoQuery,
  prepareQuery,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, test } from 'vitest';

import { createNodeStorage } from '../../../../dev/standins/createNodeStorage.ts';
import { defineSchema, field } from '../defineSchema.ts';
import { createSqliteStorage } from './createSqliteStorage.ts';

const schema = fillWithDefaultSettings(
  defineSchema({
    version: 0,
    properties: {
      id: field.id,
      group: field.id,
      at: field.time,
      note: field.text,
      weight: field.number,
    },
    indexes: [['group', 'at'], ['at']],
  }),
);

let databases = 0;
const instantiate = (storage) =>
  storage.createStorageInstance({
    databaseInstanceToken: 'token',
    databaseName: `db${databases++}`,
    collectionName: 'notes',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
const prepared = (query) => prepareQuery(schema, normalizeMangoQuery(schema, query));
const stamped = (doc, tick) => ({
  ...doc,
  _rev: `${tick}-a`,
  _meta: { lwt: 1.7e12 + tick / 100 },
  _attachments: {},
});

const id = fc.constantFrom('a', 'b', 'c', 'd', '10', '9', 'é', "o'k");
const group = fc.constantFrom('x', 'y', 'Z', '1', '"');
const at = fc.integer({ min: 0, max: 5 }).map((day) => 1.8e12 + day);
const note = fc.oneof(
  fc.constantFrom('', 'one', 'nul\0', '\ud800', '{"a":1}'),
  fc.string({ unit: 'binary' }),
);
const doc = fc.record({
  id,
  group,
  at,
  note,
  weight: fc.double({ min: 0, max: 1e9, noNaN: true }),
  _deleted: fc.nat(4).map((n) => n === 0),
});

const matcher = (value) =>
  fc.oneof(
    fc
      .tuple(fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte'), value)
      .map(([operator, operand]) => ({ [operator]: operand })),
    fc.tuple(value, value).map(([$gte, $lt]) => ({ $gte, $lt })),
    fc.array(value, { maxLength: 3 }).map(($in) => ({ $in })),
  );
const query = fc.record(
  {
    selector: fc
      .record(
        {
          id: matcher(id),
          group: matcher(group),
          at: matcher(at),
          note: fc.constant({ $regex: 'n' }),
          $or: fc.tuple(group, at).map(([g, a]) => [{ group: g }, { at: a }]),
        },
        { requiredKeys: [] },
      )
      .chain((all) =>
        fc.subarray(Object.entries(all), { maxLength: Math.min(2, Object.keys(all).length) }),
      )
      .map((entries) => ({ ...Object.fromEntries(entries), _deleted: false })),
    sort: fc
      .tuple(fc.constantFrom('id', 'group', 'at', 'weight'), fc.constantFrom('asc', 'desc'))
      .map(([name, way]) => [{ [name]: way }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  { requiredKeys: ['selector'], noNullPrototype: true },
);
const step = fc.record({
  rows: fc.uniqueArray(fc.record({ doc, conflicting: fc.nat(5).map((n) => n === 0) }), {
    selector: (row) => row.doc.id,
    minLength: 1,
  }),
  query,
});

test('answers generated writes and queries as RxDB’s memory storage does', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
      async function play(storage) {
        const instance = await instantiate(storage);
        const seen = [];
        const events = [];
        instance.changeStream().subscribe((bulk) => events.push(bulk.events));
        let tick = 1;
        let checkpoint;
        for (const { rows, query } of steps) {
          const ids = rows.map((row) => row.doc.id);
          const current = await instance.findDocumentsById(ids, true);
          const { error } = await instance.bulkWrite(
            rows.map((row) => ({
              document: stamped(row.doc, tick++),
              previous: row.conflicting
                ? undefined
                : current.find((other) => other.id === row.doc.id),
            })),
            'test',
          );
          const changed = await getChangedDocumentsSince(instance, 3, checkpoint);
          checkpoint = changed.checkpoint;
          seen.push({
            refused: error.map(({ documentId, status }) => [documentId, status]),
            live: (await instance.findDocumentsById(ids, false)).map((found) => found.id).sort(),
            found: (await instance.query(prepared(query))).documents,
            count: (await instance.count(prepared({ selector: query.selector }))).count,
            changed,
          });
        }
        await instance.remove();
        return { seen, events };
      }

      const database = await createNodeStorage().open();
      expect(await play(createSqliteStorage(database))).toEqual(await play(getRxStorageMemory()));
      await database.close();
    }),
    { numRuns: 300 },
  );
});

test('an indexed query does not scan the table', async () => {
  const database = await createNodeStorage().open();
  let plan;
  const explaining = {
    ...database,
    async all(sql, params) {
      plan = (await database.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail);
      return database.all(sql, params);
    },
  };
  const instance = await instantiate(createSqliteStorage(explaining));

  await instance.query(
    prepared({ selector: { _deleted: false, group: 'x' }, sort: [{ at: 'asc' }] }),
  );
  expect(plan).toEqual([expect.stringMatching(/^SEARCH .* USING INDEX .*group,at/)]);

  await instance.query(
    prepared({ selector: { _deleted: false, group: { $in: ['x', 'y'] } }, sort: [{ at: 'asc' }] }),
  );
  expect(plan[0]).toMatch(/^SEARCH .* USING INDEX .*group,at/);

  await instance.query(prepared({ selector: { _deleted: false, id: { $in: ['a', 'b'] } } }));
  expect(plan[0]).toMatch(/^SEARCH .*\(id=\?/);

  await instance.getChangedDocumentsSince(10, { id: 'a', lwt: 5 });
  expect(plan).toEqual([expect.stringMatching(/^SEARCH .* USING INDEX .*lwt/)]);
});

test('cleanup erases deleted records and no others', async () => {
  const instance = await instantiate(createSqliteStorage(await createNodeStorage().open()));
  const docs = [
    { id: 'kept', _deleted: false },
    { id: 'gone', _deleted: true },
  ];
  await instance.bulkWrite(
    docs.map((one) => ({ document: stamped(one, 1) })),
    'test',
  );

  await instance.cleanup(0);

  expect(await instance.findDocumentsById(['kept', 'gone'], true)).toMatchObject([{ id: 'kept' }]);
});
