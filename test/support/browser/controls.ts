import type { Page } from 'playwright-core';

/** A string `name` must equal the button's whole accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
