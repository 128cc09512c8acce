import { expect, type Page } from '@playwright/test';
import { SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import { downloadFile } from './download';
import { selectOption } from './select-option';

/** Fills in the required contract details other than the legal name. */
export async function fillContractDetails(page: Page, overrides = {}) {
  const details = { ...SAMPLE_CONTRACT_DETAILS, ...overrides };
  await page.getByLabel('Address').fill(details.address);
  await selectOption(page, 'Bank', details.bankName);
  await selectOption(page, 'Branch', details.branch);
  await page.getByLabel('Account number').fill(details.accountNo);
}

export async function submitSignature(page: Page, signedName = SAMPLE_CONTRACT_DETAILS.legalName) {
  await page.getByRole('checkbox', { name: 'I agree' }).check();
  await page.getByLabel('Signature').fill(signedName);
  await page.getByRole('button', { name: 'Sign contract', exact: true }).click();
}

/** Asserts that the viewer is open, and that the file it holds is a PDF. */
export async function expectContractPdf(page: Page) {
  await expect(page.getByTitle('Contract PDF')).toBeVisible();
  const { content } = await downloadFile(page, 'Save the PDF');
  expect(content.toString('latin1')).toMatch(/^%PDF-/);
}
