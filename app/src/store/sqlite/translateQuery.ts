import type { FilledMangoQuery } from 'rxdb/plugins/core';

import type { SqlValue } from '#ports/Storage.ts';

import type { Table } from './describeTable.ts';

interface Condition {
  sql: string;
  param: SqlValue;
}

interface SqlQuery {
  /** `FROM … WHERE …`, which finds at least every match. */
  source: string;
  params: SqlValue[];
  /** Whether `source` finds nothing but matches. */
  exact: boolean;
  /** `ORDER BY … LIMIT …`, or null when SQL cannot answer the whole query. */
  page: string | null;
}

const COMPARISONS: Record<string, string> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

const isScalar = (value: unknown): value is SqlValue | boolean =>
  typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);

function toCondition(
  column: string | undefined,
  operator: string,
  value: unknown,
): Condition | null {
  if (!column) return null;
  if (operator === '$in' && Array.isArray(value) && value.every(isScalar)) {
    return { sql: `${column} IN (SELECT value FROM json_each(?))`, param: JSON.stringify(value) };
  }
  const comparison = COMPARISONS[operator];
  // As JSON, a value reaches SQLite just as the stored ones did, whatever the driver.
  return comparison && isScalar(value)
    ? { sql: `${column} ${comparison} json_extract(?, '$')`, param: JSON.stringify(value) }
    : null;
}

/** Puts the comparisons and sorting on indexed fields into SQL. */
export function translateQuery<Doc>(table: Table, query: FilledMangoQuery<Doc>): SqlQuery {
  const parts = Object.entries(query.selector).flatMap(([field, matcher]) =>
    Object.entries(matcher as object).map(([operator, value]) =>
      toCondition(table.columns.get(field), operator, value),
    ),
  );
  const conditions = parts.filter((part) => part !== null);
  const exact = conditions.length === parts.length;

  // Sorting by a field that has one value would only keep SQLite from using an index's order.
  const pinned = Object.entries(query.selector).flatMap(([field, matcher]) =>
    '$eq' in (matcher as object) ? field : [],
  );
  const sort = query.sort
    .flatMap((part) => Object.entries(part))
    .filter(([field]) => !pinned.includes(field));
  const sortable = sort.every(([field]) => table.columns.has(field));
  const order = sort.map(
    ([field, direction]) => `${table.columns.get(field)} ${direction === 'desc' ? 'DESC' : 'ASC'}`,
  );

  return {
    source: `FROM ${table.name} WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}`,
    params: conditions.map(({ param }) => param),
    exact,
    page:
      exact && sortable
        ? `ORDER BY ${order.join() || 'id'} LIMIT ${query.limit ?? -1} OFFSET ${query.skip}`
        : null,
  };
}
