import { expect, test } from '@jest/globals';
import { enterBooking, saveBillingDetails } from '@stylist/server/test/support/billing-builders';
import { createRenter, createSalon } from '@stylist/server/test/support/builders';
import { screen } from '@testing-library/react-native';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { fillField, pressButton } from '../support/user-actions';

test('issuing one month keeps the adjustments of another month', async () => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  await saveBillingDetails(salon);
  await enterBooking(salon, renter, '2026-11-20 10:00');
  await enterBooking(salon, renter, '2026-12-10 10:00');
  await launchAppAs(server, salon.staff, '/invoices/issue');
  await pressButton('Add a charge or deduction');
  await fillField(/^Description/, 'カラー剤');
  await fillField(/^Amount/, '1200');
  await pressButton('Put on the invoice');
  await screen.findByText('カラー剤');

  await pressButton('Previous month');
  await pressButton('Issue 1 invoice');
  await pressButton('Issue and send');

  expect(await screen.findByText('カラー剤')).toBeOnTheScreen();
});
