import { expect } from '@playwright/test';
import { createHairdresser, createOffer, createSalon } from '@stylist/server/test/support/builders';
import { SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import {
  expectContractPdf,
  fillContractDetails,
  submitSignature,
} from '../support/contract-screens';
import { test } from '../support/fixtures';

test('the first contract is signed and opens as a PDF, and the second is prefilled from it', async ({
  server,
  openAppAs,
}) => {
  const hairdresser = await createHairdresser(server);
  await createOffer(hairdresser, await createSalon(server, { name: 'サンプルサロン 青山' }));
  await createOffer(hairdresser, await createSalon(server, { name: 'サンプルサロン 銀座' }));
  const page = await openAppAs(hairdresser, '/applications');

  await page.getByRole('button', { name: 'サンプルサロン 青山' }).click();
  await page.getByRole('button', { name: 'Review and sign contract' }).click();
  await expect(page.getByText('Signing saves these details to your profile')).toBeVisible();
  await page.getByLabel('Legal name').fill('見本 華子');
  await fillContractDetails(page);
  await submitSignature(page, '見本　華子');
  await page.getByRole('button', { name: 'Open the signed PDF' }).click();
  await expectContractPdf(page);

  for (const title of ['Contract', 'Your application', 'Applications']) {
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'サンプルサロン 銀座' }).click();
  await page.getByRole('button', { name: 'Review and sign contract' }).click();

  const { address, bankName, branch, accountNo } = SAMPLE_CONTRACT_DETAILS;
  await expect(page.getByLabel('Legal name')).toHaveValue('見本 華子');
  await expect(page.getByLabel('Address')).toHaveValue(address);
  await expect(page.getByRole('button', { name: `Bank: ${bankName}` })).toBeVisible();
  await expect(page.getByRole('button', { name: `Branch: ${branch}` })).toBeVisible();
  await expect(page.getByLabel('Account number')).toHaveValue(accountNo);
  await expect(page.getByLabel('Signature')).toBeEmpty();
});
