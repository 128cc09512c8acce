import { addDays } from '@stylist/domain/time/jst';
import { describe, expect } from 'vitest';
import {
  applyToSalon,
  buildSignature,
  createBooking,
  createHairdresser,
  createOffer,
  createSalon,
  requestBooking,
  signUpUser,
} from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { interleaveRequests } from '../support/interleave-requests';
import { requestBlock, test } from '../support/rental-fixtures';
import { countOutcomes } from '../support/responses';
import { PASSWORD, SAMPLE_SALON } from '../support/sample-inputs';
import { TOMORROW } from '../support/test-clock';

const START = '2027-01-15 10:00';

describe('a booking and a block', () => {
  test('exactly one succeeds in each of 20 simultaneous rounds', async ({ salon, renter }) => {
    for (let round = 0; round < 20; round++) {
      const start = `${addDays(TOMORROW, round)} 10:00`;
      const responses = await Promise.all([
        requestBooking(renter, salon.seatId, start),
        requestBlock(salon, start),
      ]);
      expect(countOutcomes(responses)).toBeOneOf([
        { success: 1, slot_taken: 1 },
        { success: 1, conflicting_bookings: 1 },
      ]);
    }
  });

  test('the block is refused behind an uncommitted booking', async ({ server, salon, renter }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'seat_times',
      first: () => requestBooking(renter, salon.seatId, START),
      second: () => requestBlock(salon, START),
    });

    expect(outcomes).toEqual(['success', 'conflicting_bookings']);
  });

  test('the booking is refused behind an uncommitted block', async ({ server, salon, renter }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'seat_times',
      first: () => requestBlock(salon, START),
      second: () => requestBooking(renter, salon.seatId, START),
    });

    expect(outcomes).toEqual(['success', 'slot_taken']);
  });
});

describe('a booking and a void', () => {
  test('the booking is refused behind an uncommitted void', async ({ server, salon, renter }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'notifications',
      first: () => salon.staff.post(`/contracts/${renter.contractId}/void`),
      second: () => requestBooking(renter, salon.seatId, START),
    });

    expect(outcomes).toEqual(['success', 'contract_required']);
  });

  test('the void waits for an uncommitted booking', async ({ server, salon, renter }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'seat_times',
      first: () => requestBooking(renter, salon.seatId, START),
      second: () => salon.staff.post(`/contracts/${renter.contractId}/void`),
    });

    expect(outcomes).toEqual(['success', 'success']);
  });
});

describe('a booking and a seat deactivation', () => {
  test('the deactivation is refused behind an uncommitted booking', async ({
    server,
    salon,
    renter,
  }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'seat_times',
      first: () => requestBooking(renter, salon.seatId, START),
      second: () => salon.staff.patch(`/seats/${salon.seatId}`, { active: false }),
    });

    expect(outcomes).toEqual(['success', 'conflicting_bookings']);
  });

  test('the booking is refused behind an uncommitted deactivation', async ({
    server,
    salon,
    renter,
  }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-20 10:00');
    const cancelBookings = { bookingIds: [id], reason: '故障' };

    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'notifications',
      first: () => salon.staff.patch(`/seats/${salon.seatId}`, { active: false, cancelBookings }),
      second: () => requestBooking(renter, salon.seatId, START),
    });

    expect(outcomes).toEqual(['success', 'seat_inactive']);
  });
});

test('both sides cancelling at once notifies each side once', async ({ server, salon, renter }) => {
  const { id } = await createBooking(renter, salon.seatId, START);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => renter.post(`/bookings/${id}/cancel`),
    second: () => salon.staff.post(`/bookings/${id}/cancel`, { reason: '臨時休業' }),
  });

  expect(outcomes).toEqual(['success', 'booking_already_cancelled']);
  const kind = 'booking_cancelled_by_hairdresser';
  expect(await listNotificationKinds(server, renter, id)).toEqual([kind]);
  expect(await listNotificationKinds(server, salon.staff, id)).toEqual(['booking_created', kind]);
});

test('a signature is refused behind an uncommitted void of the offer', async ({
  server,
  salon,
  hairdresser,
}) => {
  const { id } = await createOffer(hairdresser, salon);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => salon.staff.post(`/contracts/${id}/void`),
    second: () => hairdresser.post(`/contracts/${id}/sign`, buildSignature()),
  });

  expect(outcomes).toEqual(['success', 'contract_status_conflict']);
});

test('a decline behind an uncommitted signature needs confirmation', async ({
  server,
  salon,
  hairdresser,
}) => {
  const { id, applicationId } = await createOffer(hairdresser, salon);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => hairdresser.post(`/contracts/${id}/sign`, buildSignature()),
    second: () => salon.staff.post(`/applications/${applicationId}/decline`),
  });

  expect(outcomes).toEqual(['success', 'void_confirmation_required']);
});

test('two offers at once create one contract', async ({ server, salon, hairdresser }) => {
  const applicationId = await applyToSalon(hairdresser, salon);
  const requestOffer = () => salon.staff.post(`/applications/${applicationId}/contract`);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: requestOffer,
    second: requestOffer,
  });

  expect(outcomes).toEqual(['success', 'application_status_conflict']);
});

test('simultaneous applies in opposite orders create one application per salon', async ({
  server,
}) => {
  const hairdresser = await createHairdresser(server);
  const salonIds = [(await createSalon(server)).id, (await createSalon(server)).id];

  const responses = await Promise.all([
    hairdresser.post('/applications', { salonIds }),
    hairdresser.post('/applications', { salonIds: salonIds.toReversed() }),
  ]);

  expect(countOutcomes(responses)).toEqual({ success: 2 });
  expect((await hairdresser.get('/applications')).body.items).toHaveLength(2);
});

test('simultaneous sign-ups with one email create one account', async ({ server }) => {
  const body = { email: 'race@example.com', password: PASSWORD, role: 'hairdresser' };

  const responses = await Promise.all(
    [1, 2].map(() => server.anonymous.post('/auth/sign-up', body)),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, email_taken: 1 });
});

test('simultaneous salon creations by one staff member create one salon', async ({ server }) => {
  const staff = await signUpUser(server, 'salon_staff');

  const responses = await Promise.all([1, 2].map(() => staff.post('/salons', SAMPLE_SALON)));

  expect(countOutcomes(responses)).toEqual({ success: 1, already_in_salon: 1 });
});
