import { ok } from '../../../dev/testing/memoryWorld.ts';

/** A thread with replies, and a moderator who has a report to judge, a block and a ban. */
export async function seedForum(world) {
  const [moderator, asker, wrongway, chatterbox, spammer] = await Promise.all([
    world.joinAsModerator(),
    ...['Bessie', 'Wrongway', 'Chatterbox', 'Spammer'].map((name) => world.join(name)),
  ]);
  const thread = await asker.start('Crosswind landings', 'Crab or wing low in a crosswind?');
  await moderator.say(thread, 'Crab on final, then wing low.');
  const advice = await wrongway.say(thread, 'Skip the run-up');
  const spam = await spammer.say(thread, 'Cheap headsets');

  await ok(asker.forum.report({ messageId: advice.id, reason: 'unsafe' }));
  await ok(moderator.forum.moderate({ messageId: spam.id, verdict: 'ban' }));
  await ok(moderator.forum.block({ memberId: chatterbox.id }));
  return { moderator, thread };
}
