import AxeBuilder from '@axe-core/playwright';

import { expect } from '../../testing/test.ts';

export const button = (page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function fill(page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

/** The document that was last sent to the printer. */
export const printed = (page) => page.frameLocator('#print-frame').locator('body');
