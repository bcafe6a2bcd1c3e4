import type { ChecklistEntries } from '@checkride/core/oral';

import type { Setting } from '../settings/setting.ts';

export const examDaySetting: Setting<ChecklistEntries> = {
  key: 'examDay',
  fallback: { medical: null, ticked: [], dates: {} },
  backedUp: true,
};
