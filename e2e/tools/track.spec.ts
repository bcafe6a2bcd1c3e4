import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { readFile } from 'node:fs/promises';
import { expect, goOffline, test } from '../testing/test.ts';

const PALO_ALTO = { latitude: 37.4611, longitude: -122.115 };
const SAN_CARLOS = { latitude: 37.5119, longitude: -122.2495 };
/** 90 kt, and 1,000 ft up where the sea lies 32 m below the ellipsoid. */
const CRUISE = { accuracy: 5, speed: 46.3, heading: 295, altitude: 272.6 };

test.use({ permissions: ['geolocation'] });

/** Reports a position again and again, as a receiver does. Null falls silent. */
const flightTest = test.extend({
  async setFix({ page, context }, provide) {
    const session = await context.newCDPSession(page);
    let fix = null;
    const report = async () =>
      fix && session.send('Emulation.setGeolocationOverride', { ...CRUISE, ...fix });
    let reported;
    const ticker = setInterval(() => (reported = report()), 500);
    await provide((next) => {
      fix = next;
      return report();
    });
    clearInterval(ticker);
    await reported;
  },
});

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const readout = (page, name) => page.getByRole('group', { name });

flightTest('a flight recorded offline survives a reload and exports', async ({ page, setFix }) => {
  await page.goto('/tools/track');
  await goOffline(page);
  await expect(page.getByText('only while this page stays open')).toBeVisible();
  await setFix(PALO_ALTO);
  await press(page, 'Start');

  await expect(readout(page, 'Ground speed: 90 kt')).toBeVisible();
  await expect(readout(page, /Magnetic track: 28\d° 295° true/)).toBeVisible();
  await expect(readout(page, /GPS altitude: (99|100)\d ft/)).toBeVisible();
  await expect(page.getByText('KPAO · Palo Alto')).toBeVisible();

  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const watchPosition = geolocation.watchPosition.bind(geolocation);
    geolocation.watchPosition = (...args) => (window.watchId = watchPosition(...args));
  });
  await page.goto('/study');
  // The recording resumes although the Tools tab has not been opened.
  await page.waitForFunction(() => window.watchId);
  await setFix(SAN_CARLOS);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: 'Recording now' }).click();
  await expect(readout(page, 'Distance flown: 7.1 NM')).toBeVisible();

  // A bump can land one tap twice, even on the button's top edge.
  await page.getByRole('button', { name: 'Stop' }).dblclick({ position: { x: 100, y: 4 } });
  await press(page, 'Keep recording');
  await press(page, 'Stop');
  await press(page, 'Stop and save');
  await expect(page.getByRole('heading', { name: 'KPAO to KSQL' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Plot of the track' })).toContainText(/KSQL.*2 NM/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Share as GPX'),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  const [{ geometry }] = gpx(new DOMParser().parseFromString(text, 'text/xml')).features;
  expect(download.suggestedFilename()).toMatch(/KPAO to KSQL\.gpx$/);
  expect(geometry.coordinates.flat(2)).toEqual(expect.arrayContaining([-122.115, -122.2495]));
});

flightTest('losing permission in flight keeps the track', async ({ page, context, setFix }) => {
  await page.goto('/tools/track');
  await setFix(PALO_ALTO);
  await press(page, 'Start');
  await expect(readout(page, 'Ground speed: 90 kt')).toBeVisible();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(page.getByText('Location permission needed')).toBeVisible();
  await expect(page.getByText('No GPS')).toBeVisible();

  await press(page, 'Stop');
  await press(page, 'Stop and save');
  await expect(page.getByRole('img', { name: 'Plot of the track' })).toBeVisible();
});

flightTest('an approximate location gets its own explainer', async ({ page, setFix }) => {
  await page.goto('/tools/track');
  await setFix({ ...PALO_ALTO, accuracy: 3000 });
  await press(page, 'Start');
  await expect(page.getByRole('heading', { name: 'Precise location needed' })).toBeVisible();
});

test('location that is switched off gets its own explainer', async ({ page, context }) => {
  await page.goto('/tools/track');
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setGeolocationOverride', {});
  await press(page, 'Start');
  await expect(page.getByRole('heading', { name: 'Location is switched off' })).toBeVisible();
});
