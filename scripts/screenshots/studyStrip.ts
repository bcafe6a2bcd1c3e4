import { loadBuiltInDecks } from '@checkride/app/catalog/builtInDecks.ts';
import { markCard } from '@checkride/app/store/progress/markCard.ts';
import { studyGoalSetting } from '@checkride/app/store/reviews/studyGoalSetting.ts';
import { writeSetting } from '@checkride/app/store/settings/setting.ts';
import { pick, seededRandom } from '@checkride/core/random';
import { DAY, dayOf } from '@checkride/core/time';
import type { Page } from '@playwright/test';

import type { Strip } from './Strip.ts';

const DAYS_STUDIED = 14;
const CARDS_A_DAY = 90;

export const studyStrip: Strip = {
  file: 'study.webp',

  async seed(store) {
    const now = store.now();
    await writeSetting(store, studyGoalSetting, {
      certificate: 'sport',
      examDate: dayOf(now + 7 * DAY),
      minutesPerDay: 30,
    });
    const cards = (await loadBuiltInDecks('sport')).flatMap((deck) => deck.cards);
    const random = seededRandom(162);
    for (let daysAgo = DAYS_STUDIED; daysAgo > 0; daysAgo--) {
      const thatDay = { ...store, now: () => now - daysAgo * DAY };
      for (let turn = 0; turn < CARDS_A_DAY; turn++)
        await markCard(thatDay, pick(cards, random), random() < 0.85 ? 'known' : 'review');
    }
  },

  scenes: [
    async (page: Page): Promise<void> => {
      await page.goto('/study');
      await page.getByText('Checkride in 7 days').waitFor();
    },
    async (page: Page): Promise<void> => {
      await page.getByRole('button', { name: /^Limitations/ }).tap();
      await page.getByTestId('flashcard').tap();
    },
    async (page: Page): Promise<void> => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.goto('/study/drills/fly/engine-fire-in-flight/memory');
      for (const name of ['List the panel', 'MIXTURE', 'IDLE CUTOFF (out)', 'Hide panel list'])
        await page.getByRole('button', { name, exact: true }).tap();
    },
    async (page: Page): Promise<void> => {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto('/study/memory/electrical-or-cabin-fire');
      await page.getByRole('img', { name: /checklist/ }).waitFor();
    },
    async (page: Page): Promise<void> => {
      await page.goto('/study/readiness');
      await page.getByTestId('overall-recall').waitFor();
    },
  ],
};
