import { describe, expect } from 'vitest';
import { listItems, requestSignIn, sendChatMessage } from '../support/account-requests';
import { findTablesContaining, listStoredFiles } from '../support/database-rows';
import { listNotificationKinds } from '../support/database-state';
import {
  MESSAGES,
  RENTER_BANK,
  RENTER_IDENTITY,
  RENTER_PRIVATE,
  RENTER_RESUME,
} from '../support/populated-salon';
import { getOutcome } from '../support/responses';
import { defineDeletionTest, findFailingPaths, listPartyPaths } from './fixtures';

const test = defineDeletionTest(['renter']);

const ERASED_VALUES = Object.values({ ...RENTER_RESUME, ...RENTER_PRIVATE });

describe('a scan of every table', () => {
  test.for(ERASED_VALUES)('does not find %s', async (value, { server }) => {
    expect(await findTablesContaining(server, value)).toEqual([]);
  });

  test('does not find the calendar secret', async ({ server, scenario }) => {
    expect(await findTablesContaining(server, scenario.calendarToken)).toEqual([]);
  });

  test.for(Object.values(RENTER_BANK))(
    'finds %s in the contract only',
    async (value, { server }) => {
      expect(await findTablesContaining(server, value)).toEqual(['contracts']);
    },
  );

  test('finds the email in the contract only', async ({ server, scenario }) => {
    expect(await findTablesContaining(server, scenario.renter.email)).toEqual(['contracts']);
  });

  test.for(Object.values(RENTER_IDENTITY))(
    'finds %s in the contract and the invoice only',
    async (value, { server }) => {
      expect(await findTablesContaining(server, value)).toEqual(['contracts', 'invoices']);
    },
  );
});

test('the stored files are the photo of the salon and two PDFs without erased details', async ({
  server,
}) => {
  const files = await listStoredFiles(server);

  expect(files.map(({ kind }) => kind).sort()).toEqual(['pdf', 'pdf', 'salon_photo']);
  expect(ERASED_VALUES.filter((value) => files.some(({ text }) => text.includes(value)))).toEqual(
    [],
  );
  expect(files.filter(({ text }) => text.includes(RENTER_BANK.accountNo))).toHaveLength(1);
});

test('pending jobs finish without mailing the deleted user', async ({ server }) => {
  const mailCount = server.sentMails.length;

  await server.runJobs();

  expect(server.sentMails).toHaveLength(mailCount);
  expect(
    (await server.pool.query('select last_error from graphile_worker.jobs where attempts > 0'))
      .rows,
  ).toEqual([]);
});

test('the password no longer signs in', async ({ server, scenario }) => {
  expect(getOutcome(await requestSignIn(server, scenario.renter.email))).toBe(
    'invalid_credentials',
  );
});

describe('the salon', () => {
  test('can load all of its screens', async ({ scenario }) => {
    const paths = [
      ...listPartyPaths(scenario),
      `/salons/${scenario.salon.id}/schedule?date=2026-12-10`,
      '/roster',
      '/usage-report?month=2026-12',
      '/invoice-drafts?month=2026-12',
    ];

    expect(await findFailingPaths(scenario.staff, paths)).toEqual([]);
  });

  test('keeps the past booking, while the future one is cancelled', async ({
    scenario: { staff, booking, pastBooking },
  }) => {
    expect((await staff.get(`/bookings/${pastBooking.id}`)).body).toMatchObject({
      status: 'completed',
      hairdresserName: RENTER_IDENTITY.legalName,
    });
    expect((await staff.get(`/bookings/${booking.id}`)).body.status).toBe(
      'cancelled_by_hairdresser',
    );
  });

  test('is notified of the cancellation and the end of the contract', async ({
    server,
    scenario: { staff, booking, contract },
  }) => {
    expect(await listNotificationKinds(server, staff, booking.id)).toContain(
      'booking_cancelled_by_hairdresser',
    );
    expect(await listNotificationKinds(server, staff, contract.id)).toContain('contract_voided');
  });

  test('keeps the thread, but cannot write in it', async ({
    server,
    scenario: { staff, pairId },
  }) => {
    expect(await sendChatMessage(server, staff, pairId)).toBe('contact_unavailable');
    expect(await listItems(staff, `/threads/${pairId}/messages`)).toMatchObject([
      { text: MESSAGES.fromColleague },
      { text: MESSAGES.fromRenter },
    ]);
  });
});
