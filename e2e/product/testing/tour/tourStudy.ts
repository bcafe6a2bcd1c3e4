import { BACKUP, chooseFile, photoFile } from '../device.ts';
import { button, field, press } from '../test.ts';

/** The quiz in the restored backup. */
const QUIZ_ID = '300fbbad-75c1-4be8-9ee8-f2ccca77b639';

async function cards({ page, see, open, tap, peek, closeSheet }) {
  await open('/study', 'Powerplant');
  await tap('Search cards', 'Search');
  await field(page, 'Search cards').fill('tower frequency 118.6');
  await see('Tower frequency?');
  await tap(/^Tower frequency/, 'Tap to see the answer');
  await open('/study/deck/limitations', 'Tap to see the answer');
  await tap(/Tap to see the answer/, /POH/);
  await open('/study/oral-exam', 'Pilot Qualifications');

  await open('/study/my-cards', 'Home field');
  await tap('Options for Home field', 'Export as CSV');
  await peek(/^Delete/, 'Delete “Home field”?');
  await press(page, 'New category');
  await tap('Save', 'Enter a name.');
  await closeSheet();
  await tap(/^Home field/, 'Tower frequency?');
  await press(page, 'Add card');
  await tap('Save', 'Enter a question.');
}

async function quizzes({ page, see, open, tap }) {
  await open(`/study/quiz/result/${QUIZ_ID}`, '4 of 5 correct');
  await tap(/^Retry/, '1/1');
  await open('/study/quiz', 'Powerplant');
  await page.getByRole('checkbox', { name: /^Powerplant/ }).check();
  await tap(/^Start/, /^1\/\d+$/);
  await page.getByTestId('choice').first().click();
  await see('Next question');
}

async function cockpit({ page, see, open, tap, peek }) {
  await open('/study/memory', 'Engine fire in flight');
  await tap(/^Engine fire in flight/, 'Recite');
  await tap(/^Recite/, /flames and smoke/);

  await open('/study/panel', 'Pinch to zoom');
  await tap('Controls', 'Parking brake');
  await tap(/^FUEL SHUTOFF valve/, 'Fully out is OFF');
  await press(page, 'Close');
  await tap('Photos', 'No photos yet');
  await chooseFile(page, 'Choose photo', await photoFile());
  await see('400 × 300');
  await tap(/400 × 300|^Photo/, '1.0×');
  await peek('Remove photo', 'Remove this photo?');

  await open('/study/drills', 'Engine fire in flight');
  await tap(/^Engine failure during takeoff/, 'List the panel');
  await tap('List the panel', 'Brakes');
  await tap('THROTTLE', 'IDLE (out)');
  await press(page, 'IDLE (out)');
  await press(page, 'Brakes');
  await tap('APPLY', 'Errors');
  await open('/study/drills/find', 'Find 1 of 10');
  await tap('Answer in words', 'Hide the words');
  await tap('Show me', 'Counted as an error');
}

async function plan({ open }) {
  await open('/study/today', /min left/);
  await open('/study/plan', 'Minutes a day');
  await open('/study/readiness', 'Spin Awareness');
  await open('/study/exam-day', /of \d+ ready/);
}

async function mockOral({ page, see, open, tap, peek }) {
  await open('/study/mock-oral', 'Start the oral');
  await tap('Start the oral', /^Practice weather at/);
  await tap('Begin', /Show the answer$/);
  await peek('Show the trip', /^Practice weather at/);
  await tap(/Show the answer$/, 'Missed it');
  await press(page, 'Missed it');

  for (let number = 2; ; number++) {
    await page
      .getByRole('main')
      .getByText(new RegExp(`^${number}/\\d+$`))
      .waitFor();
    if (await button(page, /^Answer$/).isVisible()) break;
    if (await button(page, /Show the answer$/).isVisible()) {
      await press(page, /Show the answer$/);
      await press(page, 'Said it all');
    } else {
      // The emergency may interrupt before the first computed question.
      await press(page, 'I don’t know');
    }
  }
  await see('I don’t know');
  await tap('I don’t know', 'Working');
  await tap('Options', 'End and see the debrief');
  await press(page, 'End and see the debrief');
  await tap('End it', /\d+ of \d+ right/);
  await peek('Show the working', 'How it is worked');
}

async function settings({ page, see, open, tap, peek }) {
  await open('/study/settings', 'Night');
  await tap(/^About/, /not for navigation/i);
  await open('/study/import', 'Or paste cards');
  await field(page, 'Or paste cards').fill('Weight?\t1,320 lb\nGlide?\t');
  await tap('Preview', '1 row cannot be used.');
  await peek(/^Category/, 'New category');
  await open('/study/backup', 'In a backup');
  await chooseFile(page, 'Restore…', BACKUP);
  await see('Not now');
}

export async function tourStudy(guide) {
  for (const part of [cards, quizzes, cockpit, plan, mockOral, settings]) await part(guide);
}
