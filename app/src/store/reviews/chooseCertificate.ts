import type { Certificate } from '@checkride/core/content';

import { editSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { studyGoalSetting } from './studyGoalSetting.ts';

export function chooseCertificate(store: Store, certificate: Certificate): Promise<void> {
  return editSetting(store, studyGoalSetting, (goal) => ({ ...goal, certificate }));
}
