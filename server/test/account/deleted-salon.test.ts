import { describe, expect } from 'vitest';
import { listItems, sendChatMessage } from '../support/account-requests';
import { requestBooking } from '../support/builders';
import { findTablesContaining, listStoredFiles } from '../support/database-rows';
import { listNotificationKinds } from '../support/database-state';
import {
  BLOCK_NOTE,
  COLLEAGUE_NAME,
  RENTER_RESUME,
  SALON_BANK,
  SALON_RENTER_INFO,
} from '../support/populated-salon';
import { getOutcome } from '../support/responses';
import { defineDeletionTest, findFailingPaths, listPartyPaths } from './fixtures';

const test = defineDeletionTest(['colleague', 'staff']);

describe('a scan of every table', () => {
  test.for(['colleague', 'staff'] as const)(
    'does not find the email of the %s',
    async (name, { server, scenario }) => {
      expect(await findTablesContaining(server, scenario[name].email)).toEqual([]);
    },
  );

  test.for([COLLEAGUE_NAME, BLOCK_NOTE, ...Object.values(SALON_RENTER_INFO)])(
    'does not find %s',
    async (value, { server }) => {
      expect(await findTablesContaining(server, value)).toEqual([]);
    },
  );

  test.for(Object.values(SALON_BANK))('finds %s in the invoice only', async (value, { server }) => {
    expect(await findTablesContaining(server, value)).toEqual(['invoices']);
  });
});

test('the stored files are the two PDFs and the photo of the renter', async ({ server }) => {
  const files = await listStoredFiles(server);

  expect(files.map(({ kind }) => kind).sort()).toEqual(['pdf', 'pdf', 'resume_photo']);
});

describe('the renter', () => {
  test('can load all screens, the contract and the invoice included', async ({ scenario }) => {
    const paths = [
      ...listPartyPaths(scenario),
      `/salons/${scenario.salon.id}/availability?date=2027-01-15`,
      `/calendar-feeds/${scenario.calendarToken}/bookings.ics`,
      '/me/salons',
      '/seat-watches',
    ];

    expect(await findFailingPaths(scenario.renter, paths)).toEqual([]);
  });

  test('keeps the résumé that was sent to the salon', async ({
    scenario: { renter, contract },
  }) => {
    const { body } = await renter.get(`/applications/${contract.applicationId}`);

    expect(body.resumeSnapshot).toMatchObject(RENTER_RESUME);
  });

  test('no longer finds the salon in search', async ({ scenario }) => {
    expect(await listItems(scenario.renter, '/salons')).toEqual([]);
  });

  test('is notified of the cancellation and the end of the contract', async ({
    server,
    scenario: { renter, booking, contract },
  }) => {
    expect((await renter.get(`/bookings/${booking.id}`)).body.status).toBe('cancelled_by_salon');
    expect(await listNotificationKinds(server, renter, booking.id)).toContain(
      'booking_cancelled_by_salon',
    );
    expect(await listNotificationKinds(server, renter, contract.id)).toContain('contract_voided');
  });

  test('cannot book, apply or write', async ({ server, scenario: { renter, salon, pairId } }) => {
    const application = await renter.post('/applications', { salonIds: [salon.id] });

    expect(application.body.items).toMatchObject([{ outcome: 'salon_unavailable' }]);
    expect(getOutcome(await requestBooking(renter, salon.seatId, '2027-01-16 10:00'))).toBe(
      'contract_required',
    );
    expect(await sendChatMessage(server, renter, pairId)).toBe('contact_unavailable');
  });
});
