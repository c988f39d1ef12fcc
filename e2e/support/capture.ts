import type { Page } from '@playwright/test';
import { button } from './phone';

export const textBox = (page: Page) => page.getByRole('textbox', { name: "What's on your mind?" });

/** A card in Review, by its title or, for entries, its list's name. */
export const card = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true });

/** From the Inbox to Review, by keyboard. */
export async function typeThought(page: Page, text: string) {
  await button(page, 'Type instead').click();
  await textBox(page).fill(text);
  await button(page, 'Review').click();
  await page.getByRole('heading', { name: 'Review' }).waitFor();
}
