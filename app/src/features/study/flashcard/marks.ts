import type { Mark } from '@checkride/core/study';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';

import type { Glyph } from '#ui/Icon.tsx';
import type { Tone } from '#ui/theme/themes.ts';

/** How each mark looks, wherever it shows. */
export const MARKS = {
  known: { label: 'Known', icon: Check, tone: 'success' },
  review: { label: 'Review', icon: Flag, tone: 'caution' },
} as const satisfies Record<Mark, { label: string; icon: Glyph; tone: Tone }>;
