import { writeSetting } from '@checkride/app/store/settings/setting.ts';
import { destinationSetting } from '@checkride/app/store/tracks/destinationSetting.ts';
import { beginRecording, recordFixes } from '@checkride/app/store/tracks/recording.ts';
import { tripSetting } from '@checkride/app/store/trip/tripSetting.ts';
import { MINUTE, SECOND } from '@checkride/core/time';
import type { Page } from '@playwright/test';

import { simulatedFix } from '../../dev/standins/simulatedFlight.ts';
import type { Strip } from './Strip.ts';

const AIRBORNE = 9 * MINUTE;
const FIX_PERIOD = 5 * SECOND;

export const flyStrip: Strip = {
  file: 'fly.webp',

  async seed(store) {
    await writeSetting(store, tripSetting, {
      ...tripSetting.fallback,
      airplane: {
        ...tripSetting.fallback.airplane,
        emptyWeightLb: '850',
        emptyMomentLbIn: '112200',
      },
      load: { pilotLb: '160', passengerLb: '150', baggageLb: '10', fuelGal: '20', burnGal: '12' },
    });
    await writeSetting(store, destinationSetting, 'KHAF');
    const takeoff = store.now() - AIRBORNE;
    const fixes = Array.from({ length: AIRBORNE / FIX_PERIOD }, (_, index) =>
      simulatedFix(takeoff, takeoff + index * FIX_PERIOD),
    );
    await recordFixes(store, await beginRecording({ ...store, now: () => takeoff }), fixes);
  },

  scenes: [
    async (page: Page): Promise<void> => {
      await page.goto('/weather/KPAO');
      await page.getByText('Would you go?').waitFor();
    },
    async (page: Page): Promise<void> => {
      await page
        .getByRole('heading', { name: 'Runways' })
        .evaluate((heading) => heading.parentElement?.scrollIntoView({ block: 'center' }));
    },
    async (page: Page): Promise<void> => {
      const { lat, lon, courseDeg } = simulatedFix(0, AIRBORNE);
      await page.context().grantPermissions(['geolocation']);
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.goto('/tools/track');
      await page.getByRole('button', { name: 'Stop' }).waitFor();
      // Playwright's own geolocation has no speed, heading or altitude. These are in SI units.
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setGeolocationOverride', {
        latitude: lat,
        longitude: lon,
        heading: courseDeg ?? undefined,
        accuracy: 5,
        speed: 54,
        altitude: 1030,
      });
    },
    async (page: Page): Promise<void> => {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto('/tools/route');
      await page.getByRole('textbox').fill('KPAO KMRY KMOD');
      await page.getByRole('button', { name: 'Add', exact: true }).tap();
    },
    async (page: Page): Promise<void> => {
      await page.goto('/tools/trip/loading');
      await page.getByText('Within limits').waitFor();
    },
  ],
};
