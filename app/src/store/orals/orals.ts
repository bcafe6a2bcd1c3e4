import type { BuiltInCard } from '@checkride/core/content';
import {
  answerQuestion,
  createOral,
  UNANSWERED,
  type Answer,
  type Oral,
  type OralMaterial,
} from '@checkride/core/oral';
import type { Random } from '@checkride/core/random';
import { dayOf } from '@checkride/core/time';
import { combineLatest, firstValueFrom, type Observable } from 'rxjs';

import { recordAttempt } from '../attempts/recordAttempt.ts';
import { recordReviews } from '../reviews/recordReviews.ts';
import { readSetting, watchSetting, writeSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import {
  earlierOralsSetting,
  KEPT_ORALS,
  latestOralSetting,
  type OralRecord,
} from './oralSettings.ts';

/** Newest first. Only the first can be unfinished. */
export function watchOrals(store: Store): Observable<OralRecord[]> {
  return combineLatest(
    [watchSetting(store, latestOralSetting), watchSetting(store, earlierOralsSetting)],
    // The latest is filed before it is replaced, so for a moment it is in both.
    (latest, earlier) =>
      latest ? [latest, ...earlier.filter(({ id }) => id !== latest.id)] : earlier,
  );
}

/** Ends any oral in progress, and gives the id of a new one. */
export async function startOral(
  store: Store,
  material: OralMaterial,
  request: Pick<Oral, 'certificate' | 'length'>,
  random: Random,
): Promise<string> {
  await endOral(store);
  const earlier = (await firstValueFrom(watchOrals(store))).filter(
    ({ answers }) => answers.length > 0,
  );
  const oral = createOral(material, { ...request, day: dayOf(store.now()), earlier }, random);
  const id = store.newId();

  await writeSetting(store, earlierOralsSetting, earlier.slice(0, KEPT_ORALS - 1));
  await writeSetting(store, latestOralSetting, {
    ...oral,
    id,
    startedAt: store.now(),
    finished: false,
  });
  return id;
}

/** Answers the question at `index`, unless it has been answered already. `cards` supply follow-ups. */
export async function answerOral(
  store: Store,
  index: number,
  answer: Answer,
  cards: readonly BuiltInCard[],
): Promise<void> {
  const oral = await readSetting(store, latestOralSetting);
  const question = oral?.questions[index];
  if (!oral || !question || oral.finished || oral.answers.length !== index) return;

  const { questions, answers } = answerQuestion(oral, answer, cards);
  await save(store, { ...oral, questions, answers, finished: answers.length === questions.length });

  const review = { itemId: question.id, correct: answer.correct };
  if (question.kind === 'recall') await recordReviews(store, [{ ...review, kind: 'recall' }]);
  // An emergency that was flown has been logged by its drill.
  if (question.kind === 'emergency' && answer === UNANSWERED) {
    await recordReviews(store, [{ ...review, kind: 'drill' }]);
  }
}

export async function endOral(store: Store): Promise<void> {
  const oral = await readSetting(store, latestOralSetting);
  if (oral && !oral.finished) await save(store, { ...oral, finished: true });
}

async function save(store: Store, oral: OralRecord): Promise<void> {
  await writeSetting(store, latestOralSetting, oral);
  const { finished, questions, answers, certificate, length, startedAt } = oral;
  if (!finished || answers.length === 0) return;

  const missed = questions.filter((_, index) => answers[index]?.correct === false);
  await recordAttempt(store, {
    kind: 'oral',
    subject: `${certificate}-${length}`,
    categoryIds: [],
    total: answers.length,
    correct: answers.length - missed.length,
    missedIds: missed.map(({ id }) => id),
    startedAt,
  });
}
