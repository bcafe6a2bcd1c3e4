import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';

import { openTestStore } from '../testing/openTestStore.ts';
import { recordAttempt } from './recordAttempt.ts';
import { watchAttempts } from './watchAttempts.ts';

it('lists the attempts that match, newest first', async () => {
  let now = 1000;
  const store = await openTestStore({ now: () => now++ });
  const record = (kind, subject) =>
    recordAttempt(store, {
      kind,
      subject,
      categoryIds: [],
      total: 5,
      correct: 5,
      missedIds: [],
      startedAt: 0,
    });
  const list = (filter) => firstValueFrom(watchAttempts(store, filter));
  const fresh = await record('quiz', 'fresh');
  const retry = await record('quiz', 'retry');
  await record('oral', 'sport');

  expect(await list({ kind: 'quiz' })).toEqual([retry, fresh]);
  expect(await list({ kind: 'quiz', limit: 1 })).toEqual([retry]);
  expect(await list({ kind: 'quiz', subject: 'fresh' })).toEqual([fresh]);
});
