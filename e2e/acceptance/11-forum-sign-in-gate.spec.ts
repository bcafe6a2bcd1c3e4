import { expect, signUp, test } from '../forum/testing/members.ts';
import { button, field } from '../testing/locators.ts';

test('a thread posted in Jobs shows on a second signed-in device', async ({
  page,
  otherPage,
  server,
}) => {
  await page.goto('/study');
  await page.getByRole('tab', { name: 'Forum' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in to the pilot forum' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Jobs/ })).toBeHidden();

  await Promise.all([signUp(page, server, 'Amelia'), signUp(otherPage, server, 'Bessie')]);
  for (const device of [page, otherPage])
    await device.getByRole('button', { name: /^Jobs/ }).click();

  await button(page, 'New thread').click();
  await field(page, 'Title').fill('Tow pilot wanted');
  await field(page, 'Message').fill('Weekends, from April.');
  await button(page, 'Post').click();
  await button(page, 'Accept and post').click();
  await expect(page.getByRole('heading', { name: 'Tow pilot wanted' })).toBeVisible();

  await otherPage.getByRole('button', { name: /Tow pilot wanted.*Amelia · Private/ }).click();
  await expect(otherPage.getByRole('article')).toContainText('Weekends, from April.');
  await field(otherPage, 'Reply').fill('Is a tailwheel endorsement needed?');
  await button(otherPage, 'Send').click();
  await button(otherPage, 'Accept and post').click();
  await expect(page.getByRole('article').last()).toContainText(/Bessie.*tailwheel endorsement/);
});
