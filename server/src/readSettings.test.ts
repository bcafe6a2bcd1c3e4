import { expect, test } from 'vitest';

import { readSettings } from './readSettings.ts';

const env = {
  PUBLIC_URL: 'https://checkride.test',
  DATABASE_URL: 'postgres://app:secret@db/checkride',
  AUTH_SECRET: 'q0vJ3yq7kqkM0n1lq8Yw3sW4m9ZbXr2Tt6Hc5Ud7VfE=',
  SMTP_URL: 'smtps://user:secret@mail.test',
  MAIL_FROM: 'Checkride <forum@checkride.test>',
};

test('the optional settings have safe defaults', () => {
  expect(readSettings({ ...env, PORT: '' })).toMatchObject({
    port: 3000,
    host: '0.0.0.0',
    contactEmail: 'forum@checkride.test',
    trustProxy: undefined,
  });
  expect(readSettings({ ...env, PUBLIC_URL: 'http://localhost:3000' }).host).toBe('127.0.0.1');
});

test.each([
  ['AUTH_SECRET', 'changeme'.repeat(8)],
  ['AUTH_SECRET', 'abcdefghijklmnopqrstuvwxyz'],
  ['PUBLIC_URL', 'checkride.test'],
  ['DATABASE_URL', 'mysql://db'],
  ['SMTP_URL', 'mail.test:25'],
  ['MAIL_FROM', 'Checkride'],
  ['PORT', '80a'],
  ['PORT', '70000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...env, [name]: value })).toThrow(new RegExp(`^${name} `));
});
