import { shuffle } from '../../../../core/src/random/index.ts';
import { writeCategory } from '../../../study/testing/writeCategory.ts';
import { recordToDisk, saveAs } from '../../../videos/testing/videos.ts';
import { chooseFile, photoFile } from '../device.ts';
import { button, expect, field, press } from '../test.ts';

// Chance alone rarely gets through a form, so the walk also runs these, in whatever state it is in.

async function writeCards({ page, saved }) {
  const [name, ...questions] = [1, 2, 3].map(() => saved.newTag());
  await page.goto('/study');
  await writeCategory(page, name, { [questions[0]]: '7700', [questions[1]]: '121.5 MHz' });
  const parent = saved.add({ kind: 'category', key: name });
  for (const key of questions) saved.add({ kind: 'card', key, parent });
  await press(page, /^My Cards/);
}

async function saveRoute({ page, saved, random }) {
  const codes = shuffle(['KPAO', 'KSQL', 'KHAF', 'KSJC', 'KMRY', 'KSAC', 'KTRK'], random).slice(2);
  await page.goto('/tools/route');
  await field(page, 'Airport codes').waitFor();
  if (await button(page, /^Clear/).isVisible()) await press(page, /^Clear/);
  await field(page, 'Airport codes').fill(codes.join(' '));
  await press(page, 'Add');
  await press(page, 'Save');
  await expect(button(page, 'Saved')).toBeVisible();
  saved.add({ kind: 'route', key: codes.join(' – ') });
}

async function recordTrack({ page, saved }) {
  const key = saved.newTag();
  await page.goto('/tools/track');
  await button(page, /^(Start|Stop)$/).waitFor();
  if (await button(page, 'Start').isVisible()) await press(page, 'Start');
  await expect(page.getByText('KPAO · Palo Alto').first()).toBeVisible();
  for (const name of ['Stop', 'Stop and save', 'Rename track']) await press(page, name);
  await field(page, 'Track name').fill(key);
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: key })).toBeVisible();
  saved.add({ kind: 'track', key });
}

async function recordVideo({ page, saved }) {
  const key = saved.newTag();
  await page.goto('/videos/record');
  await recordToDisk(page);
  await press(page, 'Stop recording');
  await saveAs(page, key);
  saved.add({ kind: 'video', key });
}

async function addPhoto({ page, saved }) {
  const width = 500 + saved.all.length;
  const key = `${width} × 300`;
  await page.goto('/study/panel/photos');
  await chooseFile(page, 'Choose photo', await photoFile(width));
  await page.getByText(key).click();
  await expect(page).toHaveURL(/photos\/./);
  saved.add({ kind: 'photo', key, link: new URL(page.url()).pathname });
}

async function takeQuiz({ page, saved }) {
  await page.goto('/study/quiz/run/limitations?questions=5');
  for (let question = 1; question <= 5; question++) {
    await expect(page.getByText(`${question}/5`)).toBeVisible();
    await page.getByTestId('choice').first().click();
    await press(page, /Next question|See result/);
  }
  await expect(page.getByText('of 5 correct')).toBeVisible();
  await expect(page).toHaveURL(/result/);
  saved.add({ kind: 'quiz', key: page.url().split('/').at(-1) });
}

async function postThread(walk) {
  const { page, saved } = walk;
  const key = saved.newTag();
  await walk.signIn('/forum/boards/questions/new');
  await field(page, 'Title').fill(`Thread ${key}`);
  await field(page, 'Message').fill('What will the examiner ask?');
  await press(page, /^(Post|Retry)$/);
  await expect(page).toHaveURL(/threads\/./);
  saved.add({ kind: 'thread', key, link: new URL(page.url()).pathname });
}

export const ERRANDS = [
  writeCards,
  saveRoute,
  recordTrack,
  recordVideo,
  addPhoto,
  takeQuiz,
  postThread,
];
