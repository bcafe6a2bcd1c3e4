import { getPrimaryFieldOfPrimaryKey, type RxJsonSchema } from 'rxdb/plugins/core';

export interface Table {
  /** Quoted for SQL. */
  name: string;
  createSql: string;
  /** The SQL expression for each indexed field. RxDB keeps these present and of one type. */
  columns: ReadonlyMap<string, string>;
}

const extract = (field: string): string => `json_extract(data, '$.${field}')`;

export const WRITTEN_AT = extract('_meta.lwt');
export const DELETED = extract('_deleted');

export function describeTable<Doc>(collection: string, schema: RxJsonSchema<Doc>): Table {
  const name = `${collection}-${schema.version}`;
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const column = (field: string): string => (field === primaryKey ? 'id' : extract(field));
  // RxDB puts `_deleted` first, where SQLite would take it for a selective column and scan by it.
  const indexes = (schema.indexes ?? []).map((index) =>
    [index].flat().sort((a, b) => Number(a === '_deleted') - Number(b === '_deleted')),
  );

  return {
    name: `"${name}"`,
    createSql: [
      `CREATE TABLE IF NOT EXISTS "${name}" (id TEXT PRIMARY KEY, data TEXT NOT NULL);`,
      ...indexes.map(
        (fields) =>
          `CREATE INDEX IF NOT EXISTS "${name}:${fields.join()}" ON "${name}" (${fields.map(column).join()});`,
      ),
    ].join('\n'),
    columns: new Map(indexes.flat().map((field) => [field, column(field)])),
  };
}
