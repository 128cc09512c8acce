import { expect, type Page } from '@playwright/test';
import { createBooking, createRenter } from '@stylist/server/test/support/builders';
import { extractPageTexts } from '@stylist/server/test/support/pdf-text';
import { toJst } from '@stylist/server/test/support/test-clock';
import { addAdjustment, getVisibleText } from './support/billing-screens';
import { downloadFile } from './support/download';
import { test } from './support/party-fixtures';
import { selectOption } from './support/select-option';

async function enterBillingDetails(page: Page) {
  await page.getByRole('button', { name: 'Enter your billing details' }).click();
  await page.getByLabel('Legal name').fill('株式会社見本美容');
  await page.getByLabel('Registration number').fill('t1234-5678-9012-3');
  await selectOption(page, 'Bank', 'みずほ銀行');
  await selectOption(page, 'Branch', '渋谷支店');
  await page.getByLabel('Account number').fill('1234567');
  await page.getByRole('button', { name: 'Save' }).click();
}

test('a month is invoiced, paid and corrected', async ({ server, salon, openAppAs }) => {
  test.slow();
  const renter = await createRenter(server, salon);
  const otherRenter = await createRenter(server, salon, { name: '見本 太郎' });
  for (const day of ['08', '15', '31'])
    await createBooking(renter, salon.seatId, `2027-01-${day} 10:00`);
  await createBooking(otherRenter, salon.seatId, '2027-01-20 10:00', 3);
  server.clock.setTime(toJst('2027-02-01 10:00'));
  const staffPage = await openAppAs(salon.staff, '/salon');
  const renterPage = await openAppAs(renter, '/bookings');

  await test.step('the hairdresser reads the statement', async () => {
    await renterPage.getByRole('button', { name: 'Statements' }).click();
    await renterPage.getByRole('button', { name: 'Previous month' }).click();
    await expect(renterPage.getByRole('button', { name: salon.name })).toContainText('¥6,000');
  });

  await test.step('the owner issues the month', async () => {
    await staffPage.getByRole('button', { name: 'Invoices' }).click();
    await staffPage.getByRole('button', { name: 'Issue invoices' }).click();
    await enterBillingDetails(staffPage);
    await addAdjustment(staffPage, { kind: 'Charge', description: 'カラー剤', amount: '1,200' });
    await staffPage.getByRole('button', { name: 'Issue 2 invoices' }).click();
    await expect(staffPage.getByText('The total is ¥8,700, due on Feb 28, 2027')).toBeVisible();
    await staffPage.getByRole('button', { name: 'Issue and send' }).click();
    await expect(staffPage.getByRole('button', { name: /Unpaid.*No\.\d+/ })).toHaveCount(2);
  });

  await test.step('the hairdresser opens the PDF', async () => {
    await renterPage.getByRole('button', { name: 'Invoices Unpaid' }).click();
    await renterPage.getByRole('button', { name: 'No.000001' }).click();
    await expect(renterPage.getByText('みずほ銀行 渋谷支店 Ordinary 1234567')).toBeVisible();
    await renterPage.getByRole('button', { name: 'Open the PDF' }).click();
    await expect(renterPage.getByTitle('Invoice PDF')).toBeVisible();
    const [text] = await extractPageTexts((await downloadFile(renterPage, 'Save the PDF')).content);
    expect(text).toMatch(/適格請求書.*T1234567890123.*Totaldue¥7,200/);
    await renterPage.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('the owner marks it as paid', async () => {
    await staffPage.getByRole('button', { name: 'No.000001' }).click();
    await staffPage.getByRole('button', { name: 'Mark as paid' }).click();
    await expect(getVisibleText(renterPage, 'Marked paid Feb 1, 2027')).toBeVisible();
  });

  await test.step('the owner corrects it', async () => {
    await staffPage.getByRole('button', { name: 'Correct invoice' }).click();
    await expect(staffPage.getByText('The ¥7,200 already paid carries over')).toBeVisible();
    await staffPage.getByRole('button', { name: 'Cancel it and continue' }).click();
    await expect(staffPage.getByRole('button', { name: 'カラー剤 ¥1,200' })).toBeVisible();
    await addAdjustment(staffPage, { kind: 'Deduction', description: '免除', amount: '2000' });
    await staffPage.getByRole('button', { name: 'Reissue' }).click();
    await staffPage.getByRole('button', { name: 'Issue and send' }).click();
    await expect(getVisibleText(staffPage, 'No.000003')).toBeVisible();
  });

  await test.step('the hairdresser opens the new invoice from the old one', async () => {
    await renterPage.getByRole('button', { name: 'View the new invoice' }).click();
    await expect(renterPage.getByText('The salon refunds the difference of ¥2,000')).toBeVisible();
  });
});
