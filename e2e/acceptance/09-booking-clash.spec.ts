import { expect, type Page } from '@playwright/test';
import { createRenter, createSalon } from '@stylist/server/test/support/builders';
import { test } from '../support/fixtures';
import { getCell, getConfirmButton, getPickerPath } from '../support/seat-grid';

async function confirmAndReadOutcome(page: Page) {
  await getConfirmButton(page).click();
  return page.getByText(/^(Confirmed|That time was just taken)$/).innerText();
}

test('of two hairdressers who confirm one seat at once, one sees "That time was just taken"', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server);
  const renters = [await createRenter(server, salon), await createRenter(server, salon)];
  const pages = await Promise.all(renters.map((renter) => openAppAs(renter, getPickerPath(salon))));
  for (const page of pages) await getCell(page, 'A', '10:00').click();
  // Each request is held until both have been sent.
  const bothRequests = Promise.all(pages.map((page) => page.waitForRequest('**/v1/bookings')));
  for (const page of pages) {
    await page.route('**/v1/bookings', (route) => bothRequests.then(() => route.continue()));
  }

  const outcomes = await Promise.all(pages.map(confirmAndReadOutcome));

  expect([...outcomes].sort()).toEqual(['Confirmed', 'That time was just taken']);
  const refusedPage = pages[outcomes.indexOf('That time was just taken')];
  await expect(getCell(refusedPage, 'A', '10:00')).toHaveAccessibleName('A, 10:00–10:15, Taken');
  await expect(getConfirmButton(refusedPage)).toBeDisabled();
  expect((await salon.staff.get('/bookings')).body.items).toHaveLength(1);
});
