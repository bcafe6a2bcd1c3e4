import { DEFAULT_MINUTES, SECONDS_PER_ANSWER, type StudyGoal } from '@checkride/core/goal';
import { addDays, instantOf } from '@checkride/core/time';
import { map, switchMap, type Observable } from 'rxjs';

import { watchSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { studyGoalSetting } from './studyGoalSetting.ts';

/** The time that a day's answers add up to, wherever given. It may stop counting past `minutes`. */
export function watchSecondsStudied(
  store: Store,
  day: string,
  minutes: number,
): Observable<number> {
  return store.reviews
    .find({
      selector: { at: { $gte: instantOf(day), $lt: instantOf(addDays(day, 1)) } },
      sort: [{ at: 'asc' }],
      limit: Math.ceil((60 * minutes) / SECONDS_PER_ANSWER.choice),
    })
    .$.pipe(map((reviews) => reviews.reduce((sum, { kind }) => sum + SECONDS_PER_ANSWER[kind], 0)));
}

export interface StudyDay {
  goal: StudyGoal;
  secondsStudied: number;
}

/** Light enough for the app's launch: it reads no more than one day's worth of the log. */
export function watchStudyDay(store: Store, day: string): Observable<StudyDay> {
  return watchSetting(store, studyGoalSetting).pipe(
    switchMap((goal) =>
      watchSecondsStudied(store, day, goal.minutesPerDay ?? DEFAULT_MINUTES).pipe(
        map((secondsStudied) => ({ goal, secondsStudied })),
      ),
    ),
  );
}
