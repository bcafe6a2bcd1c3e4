import type { Database } from '../db/Database.ts';
import { announceMember } from './live/eventLog.ts';

/** Appoints or dismisses a moderator. Returns false if the address has no account. */
export async function setModerator(
  db: Database,
  email: string,
  isModerator: boolean,
): Promise<boolean> {
  const member = await db
    .updateTable('user')
    .set(isModerator ? { isModerator, bannedAt: null } : { isModerator })
    .where('email', '=', email.trim().toLowerCase())
    .returning('id')
    .executeTakeFirst();
  if (member) await announceMember(db, member.id);
  return member !== undefined;
}
