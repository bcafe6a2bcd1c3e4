import { restoreBackup } from './testing/device.ts';
import { screens } from './testing/screens.ts';
import { expect, test } from './testing/test.ts';
import { createGuide } from './testing/tour/createGuide.ts';
import { tourForum } from './testing/tour/tourForum.ts';
import { tourStudy } from './testing/tour/tourStudy.ts';
import { tourTools } from './testing/tour/tourTools.ts';
import { tourVideos } from './testing/tour/tourVideos.ts';
import { tourWeather } from './testing/tour/tourWeather.ts';

/** A theme's name in Settings. */
const THEME = process.env.TOUR_THEME ?? 'Light';

const TOURS = {
  study: tourStudy,
  tools: tourTools,
  weather: tourWeather,
  videos: tourVideos,
  forum: tourForum,
};

test.use({ serviceWorkers: 'block', reducedMotion: 'reduce' });
// Options of its own give the tour its own server, so other tests never meet its forum posts.
test.use({ serverOptions: { contactEmail: 'tour@checkride.test' } });

for (const [tab, registered] of Map.groupBy(screens, ({ tab }) => tab)) {
  test(`every screen of the ${tab} tab is accessible`, async ({ page, world, server }) => {
    test.setTimeout(480_000);
    await restoreBackup(page);
    await page.goto('/study/settings');
    await page.getByRole('radio', { name: THEME }).click();
    await expect(page.getByRole('radio', { name: THEME })).toBeChecked();

    const guide = createGuide(page);
    await TOURS[tab]({ ...guide, page, world, server });

    const missed = registered.map(({ name }) => name).filter((name) => !guide.seen.has(name));
    expect(missed, 'registered screens that the tour lacks').toEqual([]);
  });
}
