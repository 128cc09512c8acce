import { expect, type Page } from '@playwright/test';
import { SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';

/** Ignores the screens lower in the stack, which stay in the DOM. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

/** Adds a line to the sample renter's draft, on the issue or correction screen. */
export async function addAdjustment(
  page: Page,
  {
    kind,
    description,
    amount,
  }: { kind: 'Charge' | 'Deduction'; description: string; amount: string },
) {
  const draft = page.getByRole('group', { name: SAMPLE_PROFILE.name });
  await draft.getByRole('button', { name: 'Add a charge or deduction' }).click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Description').fill(description);
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('button', { name: 'Put on the invoice' }).click();
  await expect(draft.getByRole('button', { name: description })).toBeVisible();
}
