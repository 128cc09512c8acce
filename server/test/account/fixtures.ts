import { requestDeletion } from '../support/account-requests';
import { requireSuccess, type ApiClient } from '../support/api-client';
import { test as serverTest } from '../support/fixtures';
import { createPopulatedSalon, type PopulatedSalon } from '../support/populated-salon';
import { PASSWORD } from '../support/sample-inputs';

/**
 * Returns a `test` whose `scenario` is a populated salon from which `userNames` were deleted, in
 * that order. Each of them had an email change and a security alert pending.
 */
export function defineDeletionTest(userNames: ('renter' | 'colleague' | 'staff')[]) {
  return serverTest.extend<{ scenario: PopulatedSalon }>({
    scenario: [
      async ({ fileServer }, use) => {
        const scenario = await createPopulatedSalon(fileServer);
        await fileServer.runJobs();
        for (const user of userNames.map((name) => scenario[name])) {
          await requireSuccess(
            user.put('/me/password', { password: PASSWORD, newPassword: PASSWORD }),
          );
          await requireSuccess(
            user.post('/me/email/change', { password: PASSWORD, email: `new-${user.email}` }),
          );
          await requireSuccess(requestDeletion(user));
        }
        await use(scenario);
      },
      { scope: 'file', auto: true },
    ],
  });
}

export async function findFailingPaths(user: ApiClient, paths: string[]) {
  const responses = await Promise.all(paths.map((path) => user.get(path)));
  return paths.filter((_path, index) => responses[index].status !== 200);
}

/** The paths from which the screens of either party are loaded. */
export function listPartyPaths({
  salon,
  contract,
  booking,
  pastBooking,
  invoice,
  pairId,
}: PopulatedSalon) {
  return [
    `/salons/${salon.id}`,
    '/applications',
    `/applications/${contract.applicationId}`,
    `/contracts/${contract.id}`,
    `/contracts/${contract.id}/pdf`,
    '/bookings?period=upcoming',
    '/bookings?period=past',
    `/bookings/${booking.id}`,
    `/bookings/${booking.id}/history`,
    `/bookings/${pastBooking.id}/history`,
    '/threads',
    `/threads/${pairId}`,
    `/threads/${pairId}/messages`,
    '/notifications',
    '/me/badges',
    '/me/export',
    '/statements?month=2026-12',
    `/statements/${pairId}?month=2026-12`,
    '/invoices',
    `/invoices/${invoice.id}`,
    `/invoices/${invoice.id}/pdf`,
    '/exports/bookings.csv?firstMonth=2026-11&lastMonth=2027-01',
    '/exports/invoices.csv?firstMonth=2026-11&lastMonth=2027-01',
  ];
}
