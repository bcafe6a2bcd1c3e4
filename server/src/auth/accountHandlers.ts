import { assertFresh, Refusal, type AccountCall, type Handlers } from '@checkride/core/contract';

import { announceMember, recordEvents } from '../forum/live/eventLog.ts';
import { erasePostsOf } from '../forum/messageStatus.ts';
import { assertClean } from '../forum/assertClean.ts';
import type { Services } from '../Services.ts';
import type { Caller } from './authenticate.ts';
import { lockMember, readAccount } from './members.ts';
import type { SignInCall } from './signInHandlers.ts';

export function accountHandlers({
  db,
  auth,
  clock,
}: Services): Handlers<Exclude<AccountCall, SignInCall>, Caller> {
  return {
    // Checking the session has already extended it.
    refresh: (_input, { memberId }) => readAccount(db, memberId),

    // better-auth's signOut reports success even when it could not delete the session.
    async signOut(_input, { memberId, sessionId }) {
      await db.transaction().execute(async (trx) => {
        await trx.deleteFrom('session').where('id', '=', sessionId).execute();
        await recordEvents(trx, { memberId });
      });
      return {};
    },

    async updateProfile({ displayName, certificate }, { memberId }) {
      // The name shows on earlier messages, so changing it would be a way to go on posting.
      if ((await readAccount(db, memberId)).isBanned) throw new Refusal('banned');
      assertClean({ displayName });
      await db
        .updateTable('user')
        .set({ name: displayName, certificate })
        .where('id', '=', memberId)
        .execute();
      await announceMember(db, memberId);
      return readAccount(db, memberId);
    },

    async acceptTerms(_input, { memberId }) {
      await db
        .updateTable('user')
        .set({ termsAcceptedAt: new Date(clock.now()) })
        .where('id', '=', memberId)
        .where('termsAcceptedAt', 'is', null)
        .execute();
      return readAccount(db, memberId);
    },

    async setPassword({ password }, { memberId, signedInAt, headers }) {
      assertFresh(signedInAt, clock.now());
      // Replacing a password takes a code, and ends the other sessions.
      if ((await readAccount(db, memberId)).hasPassword) throw new Refusal('stale-session');
      await auth.api.setPassword({ body: { newPassword: password }, headers });
      return readAccount(db, memberId);
    },

    // Not better-auth's deleteUser: the posts must go in the same transaction as the account.
    async deleteAccount(_input, { memberId, signedInAt }) {
      assertFresh(signedInAt, clock.now());
      await db.transaction().execute(async (trx) => {
        await lockMember(trx, memberId);
        const messageIds = await erasePostsOf(trx, memberId);
        await trx.deleteFrom('user').where('id', '=', memberId).execute();
        await recordEvents(trx, { memberId, messageIds });
      });
      return {};
    },
  };
}
