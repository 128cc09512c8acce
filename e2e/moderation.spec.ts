import { expect, type Page } from '@playwright/test';
import { listOpenReports } from '@stylist/server/features/moderation/reports';
import { applyToSalon } from '@stylist/server/test/support/builders';
import { test } from './support/party-fixtures';

async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a report of a salon reaches the operator once it has a reason', async ({
  server,
  hairdresser,
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(hairdresser, `/salons/${salon.id}`);
  await chooseMenuItem(page, 'Report a problem');
  await page.getByLabel('Details').fill('住所が実在しません。');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose a reason');
  await page.getByRole('radio', { name: 'Fraud or impersonation' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await listOpenReports(server.deps.db)).toMatchObject([
    { salonId: salon.id, category: 'fraud', details: '住所が実在しません。' },
  ]);
});

test('a salon is blocked from its page', async ({ hairdresser, salon, openAppAs }) => {
  const page = await openAppAs(hairdresser, `/salons/${salon.id}`);

  await chooseMenuItem(page, 'Block');
  await page.getByRole('button', { name: 'Block contact' }).click();

  await expect(page.getByText('Messages and applications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('staff block and unblock a hairdresser in the thread', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  await applyToSalon(hairdresser, salon);
  const page = await openAppAs(salon.staff, `/threads/${salon.id}:${hairdresser.id}`);

  await chooseMenuItem(page, 'Block');
  await page.getByRole('button', { name: 'Block contact' }).click();
  await expect(page.getByText('You’ve blocked this contact')).toBeVisible();
  await chooseMenuItem(page, 'Unblock');
  await page.getByRole('button', { name: 'Unblock contact' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a salon is unblocked from the list in Settings', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  await hairdresser.put(`/blocked-contacts/${salon.id}:${hairdresser.id}`);
  const page = await openAppAs(hairdresser, '/settings');
  await page.getByRole('button', { name: 'Blocked salons' }).click();
  await expect(page.getByText(salon.name)).toBeVisible();

  await page.getByRole('button', { name: 'Unblock' }).click();
  await page.getByRole('button', { name: 'Unblock contact' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});
