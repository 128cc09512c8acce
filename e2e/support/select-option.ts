import { expect, type Page } from '@playwright/test';

/** Opens the picker labelled `label` and chooses `option`, through its search box if it has one. */
export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await expect(sheet).toBeVisible();
  const searchBox = sheet.getByRole('textbox');
  if (await searchBox.isVisible()) await searchBox.fill(option);
  await sheet.getByRole('radio', { name: option, exact: true }).click();
}
