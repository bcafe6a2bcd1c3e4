import type { Certificate } from '@checkride/core/content';
import { MAX_MINUTES, SECONDS_PER_ANSWER, type Workload } from '@checkride/core/goal';
import { itemsOf, totalSeconds } from '@checkride/core/plan';
import { dayOf } from '@checkride/core/time';
import { firstValueFrom } from 'rxjs';

import { countRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';
import { loadMemories } from './loadMemories.ts';
import { loadBuiltInSyllabus } from './loadSyllabus.ts';
import { watchSecondsStudied } from './studyDay.ts';

/** What is still unseen. The student's own cards are counted by the database, and never read. */
export async function loadWorkload(
  store: Store,
  certificate: Certificate | null,
): Promise<Workload> {
  const [builtIn, memories, secondsStudiedToday] = await Promise.all([
    loadBuiltInSyllabus(certificate),
    loadMemories(store),
    firstValueFrom(watchSecondsStudied(store, dayOf(store.now()), MAX_MINUTES)),
  ]);
  const unseen = itemsOf(builtIn).filter(({ id }) => !memories.has(id));
  const unseenOwn =
    (await countRecords(store.cards.count())) -
    (await countRecords(store.cards.count({ selector: { id: { $in: [...memories.keys()] } } })));
  return {
    unseenItems: unseen.length + unseenOwn,
    unseenSeconds: totalSeconds(unseen) + unseenOwn * SECONDS_PER_ANSWER.recall,
    secondsStudiedToday,
  };
}
