import type { Page } from '@playwright/test';

/** Searches for 10:00–11:15 on `TOMORROW`. */
export async function submitTimeFilter(page: Page) {
  await page.getByRole('button', { name: 'When', exact: true }).click();
  await page.getByRole('radio', { name: 'Fri, Jan 8' }).click();
  await page.getByRole('radio', { name: 'Set a time' }).click();
  await page.getByRole('checkbox', { name: '60 min' }).check();
  await page.getByRole('button', { name: '15 minutes longer' }).click();
  await page.getByRole('button', { name: 'Show salons' }).click();
}
