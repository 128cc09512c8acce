import { expect } from '@playwright/test';
import { enterBooking, saveBillingDetails } from '@stylist/server/test/support/billing-builders';
import {
  createBooking,
  createRenter,
  createSignedContract,
} from '@stylist/server/test/support/builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { addAdjustment } from './support/billing-screens';
import { downloadFile } from './support/download';
import { test } from './support/party-fixtures';

test("a hairdresser exports a year's bookings as CSV", async ({ server, salon, openAppAs }) => {
  const renter = await createRenter(server, salon);
  await enterBooking(salon, renter, '2026-11-20 10:00');
  const page = await openAppAs(renter, '/statements?month=2026-12');

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByRole('radio', { name: 'All of 2026' }).click();
  const { name, content } = await downloadFile(page, 'Export');

  expect(name).toBe('bookings-2026-01_2026-12.csv');
  expect(content.toString()).toMatch(/^\uFEFF.*\r\n2026-11-20,.*見本 花子.*,2000,/);
});

test('a deduction larger than the invoice disables issuing', async ({
  server,
  salon,
  openAppAs,
}) => {
  await saveBillingDetails(salon);
  await enterBooking(salon, await createRenter(server, salon), '2026-12-10 10:00');
  const page = await openAppAs(salon.staff, '/invoices/issue');

  await addAdjustment(page, { kind: 'Deduction', description: '免除', amount: '2001' });

  await expect(page.getByRole('button', { name: 'Issue 1 invoice' })).toBeDisabled();
  await expect(page.getByText('Deductions for 見本 花子 are larger')).toBeVisible();
});

test("recording the notice clears the roster's warning", async ({ server, salon, openAppAs }) => {
  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(salon.staff, '/salon/roster');
  const warning = page.getByText('1 renter has a booking ahead and no notice filed');
  const card = page.getByRole('button', { name: '見本 花子' });
  await expect(warning).toBeVisible();

  await card.click();
  await page.getByRole('button', { name: 'Notice filed: Not recorded' }).click();
  await page.getByLabel('Jan 6, 2027').click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(warning).toBeHidden();
  await expect(card).toContainText('Jan 6, 2027');
});

test("the roster opens a returning renter's ended contract", async ({
  server,
  salon,
  openAppAs,
}) => {
  const renter = await createRenter(server, salon);
  await salon.staff.post(`/contracts/${renter.contractId}/void`);
  await createSignedContract(renter, salon);
  const page = await openAppAs(salon.staff, '/salon/roster');

  await page.getByRole('button', { name: 'Ended contract' }).click();

  await expect(page).toHaveURL(`/contracts/${renter.contractId}`);
  await expect(page.getByRole('button', { name: 'PDF' })).toBeVisible();
});

test('an empty roster leads to Applicants without mounting the tabs again', async ({
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/salon');

  await page.getByRole('button', { name: 'Renter roster' }).click();
  await page.getByRole('button', { name: 'View applicants' }).click();

  await expect(page).toHaveURL(/\/applicants$/);
  await expect(page.getByRole('tab', { name: 'Applicants', includeHidden: true })).toHaveCount(1);
});

test('a salon without revenue sees an explanation instead of charts', async ({
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/salon/usage');

  await expect(page.getByText('No revenue in this period')).toBeVisible();
});

test('the Salon tab leads to invoices even if the listing fails to load', async ({
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/salon');
  await page.route(`**/salons/${salon.id}`, (route) => route.abort());
  await page.reload();

  await page.getByRole('button', { name: 'Invoices' }).click();

  await expect(page).toHaveURL('/invoices');
});

test('the charts can be read as text', async ({ server, salon, openAppAs }) => {
  await enterBooking(salon, await createRenter(server, salon), '2026-12-10 10:00');
  const page = await openAppAs(salon.staff, '/salon/usage?month=2026-12');

  await page.getByRole('button', { name: 'Show as figures' }).click();

  await expect(page.getByRole('listitem').first()).toHaveText('Dec 2026¥2,000');
  // One of 2 seats, on one of December's 5 Thursdays.
  await expect(page.getByRole('img', { name: 'Thu 10:00, 10%' })).toBeVisible();
});
