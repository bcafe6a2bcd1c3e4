import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../time/index.ts';
import { excerpt, formatSentAt, isPostOf, mergeBoard, mergeResults, mergeThread } from './index.ts';

const thread = (id, last = id, rest = {}) => ({
  id: `${id}`,
  board: 'jobs',
  title: 'Tow pilot',
  lastMessageId: `${last}`,
  isListed: true,
  ...rest,
});
const message = (id, status = 'visible') => ({ id: `${id}`, threadId: '1', status, text: 'Hello' });
const post = (id, status) => ({ thread: thread(1, id), message: message(id, status) });
const ids = (items) => items.map(({ id }) => Number(id));

describe('mergeBoard', () => {
  const pages = [{ threads: [thread(20), thread(10), thread(9)], earlier: '9' }];
  const merge = (...threads) =>
    mergeBoard(
      'jobs',
      pages,
      threads.map((each) => ({ thread: each })),
    );

  test('new activity goes to the top, also from a page that is not loaded', () => {
    expect(ids(merge(thread(21), thread(9, 22), thread(2, 100)))).toEqual([2, 9, 21, 20, 10]);
  });

  test('leaves out other boards, unlisted threads and changes below the loaded pages', () => {
    const changes = [
      thread(21, 21, { board: 'questions' }),
      thread(10, 10, { isListed: false }),
      thread(2),
    ];
    expect(ids(merge(...changes))).toEqual([20, 9]);
  });

  test('an older live change does not undo a newer load', () => {
    expect(mergeBoard('jobs', [{ threads: [thread(1, 30)], earlier: null }], [post(25)])).toEqual([
      thread(1, 30),
    ]);
  });
});

describe('mergeThread', () => {
  const page = {
    thread: thread(1, 10),
    opener: message(1),
    replies: [message(9), message(10)],
    earlier: '9',
    later: null,
  };

  test('adds new replies in order, once each, and applies changes', () => {
    const merged = mergeThread(
      [page],
      [post(12), post(11), post(12), post(9, 'hidden'), post(1, 'deleted')],
    );
    expect(ids(merged.replies)).toEqual([9, 10, 11, 12]);
    expect([merged.replies[0].status, merged.opener.status]).toEqual(['hidden', 'deleted']);
  });

  test('opens no gap at either end of what is loaded', () => {
    const elsewhere = { thread: thread(2), message: message(11) };
    const merged = mergeThread(
      [{ ...page, later: '12' }],
      [post(3, 'hidden'), post(50), elsewhere],
    );
    expect(ids(merged.replies)).toEqual([9, 10]);
  });
});

test('search results lose what is withheld, and gain nothing', () => {
  expect(mergeResults([post(3), post(2)], [post(3, 'removed'), post(4)])).toEqual([post(2)]);
});

test('a post is of a draft despite tidying, but not after an edit', () => {
  expect(isPostOf(post(1), { title: ' Tow  pilot', text: 'Hello\n' })).toBe(true);
  expect(isPostOf(post(2), { title: '', text: 'Hello' })).toBe(true);
  expect(isPostOf(post(1), { title: 'Tow pilots', text: 'Hello' })).toBe(false);
  expect(isPostOf(post(2), { title: '', text: 'Hello again' })).toBe(false);
});

test('an excerpt starts near the first match and marks forms of the words', () => {
  const words = excerpt(
    `${'filler '.repeat(50)}I landed (crosswind) ${'more '.repeat(50)}`,
    'Landings crosswind',
  );
  expect(words.filter((word) => word.isMatch).map((word) => word.text)).toEqual([
    'landed',
    '(crosswind)',
  ]);
  expect([words[0].text, words[6].text, words.at(-1).text]).toEqual(['…', 'landed', '…']);
});

test('ages read naturally, even when the server is ahead of the device', () => {
  const sent = new Date(2027, 0, 7, 12).getTime();
  const ages = [-5000, 59 * MINUTE, 23.9 * HOUR, 6 * DAY, 7 * DAY].map((age) =>
    formatSentAt(sent, sent + age),
  );
  expect(ages).toEqual(['just now', '59 min ago', '23 h ago', '6 d ago', 'Jan 7, 2027']);
});
