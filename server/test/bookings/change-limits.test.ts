// No sequence of changes may achieve what a new booking or a cancellation would be refused.
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  requestCancellation,
  requestChange,
  requestRepeats,
  requestStaffEntry,
  voidContract,
} from '../support/booking-requests';
import { createBooking, createRenter } from '../support/builders';
import { interleaveRequests } from '../support/interleave-requests';
import { test, updateSalon } from '../support/rental-fixtures';
import { countOutcomes, getOutcome } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';
const DEADLINE = toJst('2027-01-14 10:00');
const AFTER_DEADLINE = toJst('2027-01-14 10:00:01');
const ALL_DAY = { hours: buildDailyHours('00:00', '24:00') };

describe('the cutoff', () => {
  test('allows a move at the deadline', async ({ server, salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(DEADLINE);

    expect(getOutcome(await requestChange(renter, booking, { start: '2027-01-22 10:00' }))).toBe(
      'success',
    );
  });

  test('refuses every change that releases time after the deadline', async ({
    server,
    salon,
    renter,
  }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(AFTER_DEADLINE);

    const responses = [
      await requestChange(renter, booking, { start: '2027-01-22 10:00' }),
      await requestChange(renter, booking, { slots: 3 }),
      await requestChange(renter, booking, { start: '2027-01-15 10:15', slots: 3 }),
      await requestChange(renter, booking, { start: '2027-01-15 10:15', slots: 8 }),
      await requestChange(renter, booking, { seatId: salon.seatIds[1], slots: 8 }),
    ];

    expect(countOutcomes(responses)).toEqual({ cancel_deadline_passed: 5 });
  });

  test('still applies after an extension', async ({ server, salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(AFTER_DEADLINE);
    await requireSuccess(requestChange(renter, booking, { slots: 5 }));

    expect(getOutcome(await requestCancellation(renter, booking))).toBe('cancel_deadline_passed');
  });

  test('is not waived by a staff request that changes nothing', async ({
    server,
    salon,
    renter,
  }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await requireSuccess(requestChange(salon.staff, booking, { start: START }));
    server.clock.setTime(AFTER_DEADLINE);

    expect(getOutcome(await requestCancellation(renter, booking))).toBe('cancel_deadline_passed');
  });

  test.for([
    ['moves', { start: '2027-01-15 12:00' }, 'cancel_deadline_passed'],
    ['extends', { slots: 40 }, 'cancel_deadline_passed'],
    ['delays the start of', { start: '2027-01-15 10:15', slots: 3 }, 'cancel_deadline_passed'],
    ['only shortens the end of', { slots: 3 }, 'success'],
  ] as const)(
    'after the renter %s a staff entry (%j), a late cancellation gets %s',
    async ([, patch, expected], { server, salon, renter }) => {
      const booking = await requireSuccess(requestStaffEntry(salon, renter, START));
      server.clock.setTime(toJst('2027-01-15 09:00'));
      await requireSuccess(requestChange(renter, booking, patch));

      expect(getOutcome(await requestCancellation(renter, booking))).toBe(expected);
    },
  );

  test('applies to each repeat when the series of a staff entry is cancelled', async ({
    salon,
    renter,
  }) => {
    await updateSalon(salon, { cancelCutoffHours: 720 });
    const booking = await requireSuccess(requestStaffEntry(salon, renter, START));
    await requireSuccess(requestRepeats(renter, booking, ['2027-01-22 10:00']));

    const response = await requestCancellation(renter, booking, { includeLaterRepeats: true });

    expect(getOutcome(response)).toBe('cancel_deadline_passed');
  });
});

describe('the booking window', () => {
  test.for([
    ['2027-01-07 09:00', 'start_too_soon'],
    ['2027-01-07 09:15', 'success'],
    ['2027-03-08 20:00', 'success'],
    ['2027-03-09 09:00', 'start_too_far'],
  ])('answers a move to %s with %s', async ([start, expected], { salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);

    expect(getOutcome(await requestChange(renter, booking, { start }))).toBe(expected);
  });

  test('cannot be exceeded by extending and then delaying the start', async ({ salon, renter }) => {
    await updateSalon(salon, ALL_DAY);
    const booking = await createBooking(renter, salon.seatId, '2027-03-08 23:00');
    await requireSuccess(requestChange(renter, booking, { slots: 96 }));

    const response = await requestChange(renter, booking, { start: '2027-03-09 10:00', slots: 4 });

    expect(getOutcome(response)).toBe('start_too_far');
  });

  test('cannot be exceeded by repeating a repeat', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    const { items } = await requireSuccess(requestRepeats(renter, booking, ['2027-03-05 10:00']));

    expect(getOutcome(await requestRepeats(renter, items[0], ['2027-03-12 10:00']))).toBe(
      'validation_failed',
    );
  });
});

test('extending and then delaying the start to the next day takes the current price', async ({
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, '2027-01-15 20:00');
  await updateSalon(salon, { ...ALL_DAY, pricePerSlotYen: 800 });
  await requireSuccess(requestChange(renter, booking, { slots: 96 }));

  const { body } = await requestChange(renter, booking, { start: '2027-01-16 10:00', slots: 4 });

  expect(body).toMatchObject({ priceYen: 3200, businessDate: '2027-01-16' });
});

describe('a void contract', () => {
  test('refuses every way of taking time, by either side', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await voidContract(salon, renter);

    const responses = [
      await requestChange(renter, booking, { slots: 5 }),
      await requestChange(renter, booking, { start: '2027-01-15 09:45', slots: 2 }),
      await requestChange(renter, booking, { seatId: salon.seatIds[1], slots: 1 }),
      await requestRepeats(renter, booking, ['2027-01-22 10:00']),
      await requestChange(salon.staff, booking, { slots: 5 }),
      await requestStaffEntry(salon, renter, '2027-01-16 10:00'),
    ];

    expect(countOutcomes(responses)).toEqual({ contract_required: 6 });
  });

  test('allows shortening, but not extending back', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await voidContract(salon, renter);

    expect(getOutcome(await requestChange(renter, booking, { slots: 2 }))).toBe('success');
    expect(getOutcome(await requestChange(renter, booking, { slots: 4 }))).toBe(
      'contract_required',
    );
  });

  test("is not replaced by another renter's hairdresserId in the body", async ({
    server,
    salon,
    renter,
  }) => {
    const { id: hairdresserId } = await createRenter(server, salon);
    const booking = await createBooking(renter, salon.seatId, START);
    await voidContract(salon, renter);

    expect(getOutcome(await requestChange(renter, booking, { slots: 5, hairdresserId }))).toBe(
      'contract_required',
    );
  });

  test('refuses an extension that arrives before the void commits', async ({
    server,
    salon,
    renter,
  }) => {
    const booking = await createBooking(renter, salon.seatId, START);

    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'notifications',
      first: () => salon.staff.post(`/contracts/${renter.contractId}/void`),
      second: () => requestChange(renter, booking, { slots: 5 }),
    });

    expect(outcomes).toEqual(['success', 'contract_required']);
  });
});
