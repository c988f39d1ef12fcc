import type { Page } from '@playwright/test';
import { newEntry, newList, type Account } from './account';
import { button } from './phone';

export const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Makes a list on the server with these entries in this order, and gives its id. */
export async function seedList(account: Account, name: string, texts: string[], kind = 'grocery') {
  const list = newList(name, kind);
  await account.write([list, ...texts.map((text, position) => newEntry(list.rowId, text, { position }))]);
  return list.rowId;
}

export async function openList(page: Page, name: string) {
  await button(page, 'Lists').click();
  await button(page, new RegExp(`^${name},`)).click();
  await page.getByRole('textbox', { name: `Add to ${name}` }).waitFor();
}

/** Each drawn row's name and distance from the top, in the order seen; recycled rows are in no order in the page. */
export async function rowTops(page: Page, selector = '[role=checkbox]') {
  const rows = await page
    .locator(selector)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility())
        .map(
          (element) =>
            [element.ariaLabel ?? element.textContent, element.getBoundingClientRect().top] as const,
        ),
    );
  return Object.fromEntries(rows.sort((a, b) => a[1] - b[1]));
}
