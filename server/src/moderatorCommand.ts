import { openDatabase } from './db/openDatabase.ts';
import { describeError } from './describeError.ts';
import { setModerator } from './forum/setModerator.ts';

const USAGE = `Usage, with DATABASE_URL set:
  npm run moderator -- add EMAIL
  npm run moderator -- remove EMAIL`;

async function run([action, email]: string[], databaseUrl: string | undefined): Promise<string> {
  if (!databaseUrl || !email || (action !== 'add' && action !== 'remove')) throw new Error(USAGE);
  await using db = openDatabase(databaseUrl);
  if (!(await setModerator(db, email, action === 'add'))) {
    throw new Error(`${email} has no account. They must sign in to the forum once first.`);
  }
  return `${email} is ${action === 'add' ? 'now' : 'no longer'} a moderator.`;
}

try {
  console.log(await run(process.argv.slice(2), process.env.DATABASE_URL));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
