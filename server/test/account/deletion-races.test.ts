import { describe, expect } from 'vitest';
import { listItems, requestDeletion, requestSignIn } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createColleague, signUpUser, type TestSalon, type TestUser } from '../support/builders';
import { interleaveRequests } from '../support/interleave-requests';
import { test } from '../support/rental-fixtures';
import { PASSWORD } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';
import type { TestServer } from '../support/test-server';

async function listBookingStatuses({ pool }: TestServer, salon: TestSalon) {
  const { rows } = await pool.query('select status from seat_times where salon_id = $1', [
    salon.id,
  ]);
  return rows.map(({ status }) => status);
}

describe.for([
  ['renter', 'renter', 'unauthenticated', 'cancelled_by_hairdresser'],
  ['renter', 'owner', 'contract_required', 'cancelled_by_hairdresser'],
  ['owner', 'renter', 'contract_required', 'cancelled_by_salon'],
] as const)(
  'a deletion by the %s and a booking by the %s',
  ([deleter, booker, refusalCode, status]) => {
    function defineRequests({ staff, seatId }: TestSalon, renter: TestUser) {
      const users = { renter, owner: staff };
      const booking = {
        hairdresserId: renter.id,
        seatId,
        startAt: toJst('2027-01-15 10:00'),
        slots: 4,
      };
      return {
        sendDeletion: () => requestDeletion(users[deleter]),
        sendBooking: () => users[booker].post('/bookings', booking),
      };
    }

    test('cancel the booking if it starts first', async ({ server, salon, renter }) => {
      const { sendBooking: first, sendDeletion: second } = defineRequests(salon, renter);

      const outcomes = await interleaveRequests(server, {
        pauseAtTable: 'notifications',
        first,
        second,
      });

      expect(outcomes).toEqual(['success', 'success']);
      expect(await listBookingStatuses(server, salon)).toEqual([status]);
    });

    test('refuse the booking if the deletion starts first', async ({ server, salon, renter }) => {
      const { sendDeletion: first, sendBooking: second } = defineRequests(salon, renter);

      const outcomes = await interleaveRequests(server, {
        pauseAtTable: 'notifications',
        first,
        second,
      });

      expect(outcomes).toEqual(['success', refusalCode]);
      expect(await listBookingStatuses(server, salon)).toEqual([]);
    });
  },
);

test('a salon that is closing receives no application', async ({ server, salon, hairdresser }) => {
  await interleaveRequests(server, {
    pauseAtTable: 'invitations',
    first: () => requestDeletion(salon.staff),
    second: () => hairdresser.post('/applications', { salonIds: [salon.id] }),
  });

  expect(await listItems(hairdresser, '/applications')).toEqual([]);
});

test('a salon that is closing admits no colleague', async ({ server, salon }) => {
  const { code } = await requireSuccess(salon.staff.post('/team/invitations'));
  const newcomer = await signUpUser(server, 'salon_staff');

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'invitations',
    first: () => requestDeletion(salon.staff),
    second: () => newcomer.post('/team/join', { code, displayName: '見本' }),
  });

  expect(outcomes).toEqual(['success', 'invalid_code']);
});

test('a colleague who is being deleted does not become the owner', async ({ server, salon }) => {
  const colleague = await createColleague(server, salon);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => requestDeletion(colleague),
    second: () => salon.staff.put('/team/owner', { userId: colleague.id, password: PASSWORD }),
  });

  expect(outcomes).toEqual(['success', 'not_found']);
});

test('a sign-in during the deletion is refused', async ({ server, hairdresser }) => {
  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'profiles',
    first: () => requestDeletion(hairdresser),
    second: () => requestSignIn(server, hairdresser.email),
  });

  expect(outcomes).toEqual(['success', 'invalid_credentials']);
});
