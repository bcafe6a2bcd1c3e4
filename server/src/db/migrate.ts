import fs from 'node:fs/promises';
import path from 'node:path';

import { FileMigrationProvider, Migrator } from 'kysely/migration';

import type { Database } from './Database.ts';

const migrationFolder = path.join(import.meta.dirname, '../../migrations');

/** Brings the schema up to date. Kysely holds a lock, so instances may start together. */
export async function migrate(db: Database): Promise<void> {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error)
    throw new Error('Could not reach or migrate the database at DATABASE_URL', { cause: error });
}
