import AxeBuilder from '@axe-core/playwright';

import { field } from '../../testing/locators.ts';
import { expect } from '../../testing/test.ts';

export async function fill(page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

/** The document that was last sent to the printer. */
export const printed = (page) => page.frameLocator('#print-frame').locator('body');
