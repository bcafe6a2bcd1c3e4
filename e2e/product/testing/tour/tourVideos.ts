import { recordToDisk, saveAs } from '../../../videos/testing/videos.ts';
import { press } from '../test.ts';

export async function tourVideos({ page, see, open, tap, peek, closeSheet }) {
  await open('/videos', 'No videos yet');
  await tap('Record a video', 'Recorder');
  await recordToDisk(page);
  await see(/^0:\d\d$/);
  await tap('Stop recording', 'Discard');

  await open('/study', 'Your recording was kept');
  await closeSheet();
  await page.getByRole('tab', { name: 'Videos' }).click();
  await see('Unsaved recording');
  await press(page, 'Name it');
  await saveAs(page, 'Preflight', 'Walk-arounds');
  await see('Preflight');

  await tap('Options for Preflight', 'Move to category');
  await peek('Move to category', 'Move video');
  await tap(/^Play Preflight/, 'Preflight');
  await open('/videos/categories', 'Walk-arounds');
  await peek('Options for Walk-arounds', 'Delete category');
}
