import type { BackupRecord } from '@checkride/core/backup';
import type { StudyGoal } from '@checkride/core/goal';
import type { TripDraft } from '@checkride/core/trip';

import { putRecords } from '../putRecords.ts';
import { studyGoalSetting } from '../reviews/studyGoalSetting.ts';
import { readSetting, writeSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { tripSetting } from '../trip/tripSetting.ts';

const hasOwnAirplane = ({ airplane }: TripDraft): boolean =>
  !airplane.sample && airplane.emptyWeightLb !== '';

export async function mergeSettings(
  store: Store,
  records: BackupRecord<'settings'>[],
): Promise<void> {
  await putRecords(
    store.settings,
    records.map(({ id, value, updatedAt }) => ({
      id,
      json: JSON.stringify(value),
      backedUp: true,
      updatedAt,
    })),
    (setting, stored) => setting.updatedAt > stored.updatedAt,
  );

  // A trip begun on a new phone is newer work, but must not cost the pilot their airplane.
  const saved = records.find(({ id }) => id === tripSetting.key)?.value as TripDraft | undefined;
  const trip = await readSetting(store, tripSetting);
  if (saved && hasOwnAirplane(saved) && !hasOwnAirplane(trip)) {
    await writeSetting(store, tripSetting, { ...trip, airplane: saved.airplane });
  }

  // Nor must choosing a certificate there cost them their checkride date.
  const planned = records.find(({ id }) => id === studyGoalSetting.key)?.value as
    StudyGoal | undefined;
  const goal = await readSetting(store, studyGoalSetting);
  if (planned?.examDate && !goal.examDate) {
    const minutesPerDay = goal.minutesPerDay ?? planned.minutesPerDay;
    await writeSetting(store, studyGoalSetting, {
      ...goal,
      examDate: planned.examDate,
      minutesPerDay,
    });
  }
}
