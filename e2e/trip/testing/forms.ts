import { field } from '../../testing/locators.ts';

export async function fill(page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** The document that was last sent to the printer. */
export const printed = (page) => page.frameLocator('#print-frame').locator('body');
