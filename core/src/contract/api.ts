import type { z } from 'zod';

import { accountApi } from './accountApi.ts';
import { forumApi } from './forumApi.ts';
import { Refusal } from './problems.ts';

/** Every account and forum call. The routes, OpenAPI, the app's client and its forms read this. */
export const api = { ...accountApi, ...forumApi };

type Api = typeof api;

export type AccountCall = keyof typeof accountApi;
export type ForumCall = keyof typeof forumApi;
export type CallName = AccountCall | ForumCall;

export type Input<Name extends CallName> = z.output<Api[Name]['input']>;
export type Output<Name extends CallName> = z.output<Api[Name]['output']>;

/** What a backend must implement. `Caller` is its own record of who is signed in. */
export type Handlers<Names extends CallName, Caller> = {
  [Name in Names]: (
    input: Input<Name>,
    caller: Api[Name]['access'] extends 'anyone' ? undefined : Caller,
  ) => Output<Name> | Promise<Output<Name>>;
};

/** The input as the server will read it, or a refusal that names the first bad field. */
export function parseInput<Name extends CallName>(name: Name, input: unknown): Input<Name> {
  const { data, error } = api[name].input.safeParse(input);
  const [issue] = error?.issues ?? [];
  if (issue) throw new Refusal('invalid', { field: issue.path.join('.'), message: issue.message });
  return data as Input<Name>;
}
