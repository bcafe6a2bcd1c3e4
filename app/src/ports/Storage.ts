export type SqlValue = string | number;

/** The little that the store asks of SQLite, on a phone, in a browser or under Node. */
export interface SqlDatabase {
  /** Runs statements that take no parameters. */
  exec: (sql: string) => Promise<void>;
  all: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface Storage {
  open: () => Promise<SqlDatabase>;
  /** Whether `open` is waiting for another browser tab to let go of the database. */
  isWaiting: () => boolean;
  hash: (text: string) => Promise<string>;
  newId: () => string;
}
