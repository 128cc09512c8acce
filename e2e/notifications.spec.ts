import { expect } from '@playwright/test';
import { createOffer, createSignedContract } from '@stylist/server/test/support/builders';
import { test } from './support/party-fixtures';

test('an offer raises the badges, and its notification opens the contract', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(hairdresser);

  const contract = await createOffer(hairdresser, salon);
  await expect(page.getByRole('tab', { name: 'Applications, 1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Unread A contract is ready to sign' }).click();

  await expect(page).toHaveURL(`/contracts/${contract.id}`);
  await expect(page).not.toHaveTitle(/^\(\d+\)/);
});

test('all notifications can be marked as read', async ({ hairdresser, salon, openAppAs }) => {
  await createSignedContract(hairdresser, salon);
  const page = await openAppAs(salon.staff, '/notifications');
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
});

test('the switch in Settings turns push notifications off', async ({ hairdresser, openAppAs }) => {
  const page = await openAppAs(hairdresser, '/settings');

  await page.getByRole('switch', { name: 'Push notifications' }).click();

  await expect.poll(async () => (await hairdresser.get('/me')).body.pushEnabled).toBe(false);
});
