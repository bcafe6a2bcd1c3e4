import type { Database } from './db/Database.ts';
import { pruneEvents } from './forum/live/eventLog.ts';

/** Every instance runs this, since running it twice does no harm. */
export async function deleteExpired(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('session').where('expiresAt', '<', now).execute();
  await db.deleteFrom('verification').where('expiresAt', '<', now).execute();
  await db.deleteFrom('allowance').where('resetsAt', '<', now).execute();
  await pruneEvents(db);
}
