import { writeFile } from 'node:fs/promises';

import { restoreBackup } from './testing/device.ts';
import { screens } from './testing/screens.ts';
import { seedForum } from './testing/seedForum.ts';
import { expect, test } from './testing/test.ts';
import { ERRANDS } from './testing/walk/errands.ts';
import { findLost } from './testing/walk/findLost.ts';
import { Walk } from './testing/walk/Walk.ts';

const ACTIONS = Number(process.env.WALK_ACTIONS ?? 100);
const SEED = Number(process.env.WALK_SEED ?? 162);
const ACTIONS_PER_CHECK = 500;

/** The browser's own lines about requests made with no network. */
const NO_NETWORK = /^(Failed to load resource|WebSocket connection).*ERR_INTERNET_DISCONNECTED$/;

// Options of its own give the walk its own server, so it never moderates another test's posts.
test.use({ serverOptions: { contactEmail: 'walk@checkride.test' } });

test(`a random walk of ${ACTIONS} actions breaks nothing and loses nothing`, async ({
  page,
  context,
  world,
}) => {
  test.setTimeout(240_000 + 2000 * ACTIONS);
  const { moderator } = await seedForum(world);
  const walk = new Walk({ page, world, member: moderator, seed: SEED });

  const faults = [];
  const noteFault = (fault) => faults.push(`After ${walk.log.at(-1)}: ${fault}`);
  context.on('weberror', (event) => noteFault(event.error().stack));
  context.on('console', (line) => {
    if (line.type() === 'error' && !NO_NETWORK.test(line.text())) {
      noteFault(`${line.text()} (${line.location().url})`);
    }
  });
  page.on('dialog', (dialog) => dialog.accept());
  // A recording that a reload cut short is offered at every launch, over any screen.
  await page.addLocatorHandler(page.getByRole('dialog', { name: 'Your recording was kept' }), () =>
    page.keyboard.press('Escape'),
  );

  await restoreBackup(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

  try {
    while (walk.log.length < ERRANDS.length) await walk.runErrand();
    while (walk.log.length < ACTIONS) {
      const nextCheck = Math.min(ACTIONS, walk.log.length + ACTIONS_PER_CHECK);
      while (walk.log.length < nextCheck) await walk.step();
      expect(faults).toEqual([]);
      expect(await findLost(walk), 'saved items that are gone').toEqual([]);
    }
    expect(faults).toEqual([]);
  } catch (error) {
    console.log(walk.log.slice(-20).concat(faults).join('\n'));
    throw error;
  } finally {
    await writeFile(test.info().outputPath('actions.txt'), walk.log.join('\n'));
  }

  const { all, kept } = walk.saved;
  const missed = screens.map(({ name }) => name).filter((name) => !walk.reached.has(name));
  console.log(
    `Seed ${SEED}: saved ${all.length} items, deleted ${all.length - kept.length}, lost none.`,
    `Reached ${screens.length - missed.length} of ${screens.length} screens.`,
    `Missed: ${missed.join(', ') || 'none'}.`,
  );
});
