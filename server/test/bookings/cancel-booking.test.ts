import { describe, expect } from 'vitest';
import { createBooking, requestBooking } from '../support/builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { getOutcome, matchFieldError } from '../support/responses';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';

describe('a hairdresser', () => {
  test.for([
    [24, '2027-01-14 09:59:59', 'success'],
    [24, '2027-01-14 10:00:00', 'success'],
    [24, '2027-01-14 10:00:01', 'cancel_deadline_passed'],
    [0, '2027-01-15 10:00:00', 'success'],
    [0, '2027-01-15 10:00:01', 'cancel_deadline_passed'],
  ] as const)(
    'with a cutoff of %i hours, cancelling at %s gets %s',
    async ([cancelCutoffHours, now, expected], { server, salon, renter }) => {
      await updateSalon(salon, { cancelCutoffHours });
      const { id } = await createBooking(renter, salon.seatId, START);
      server.clock.setTime(toJst(now));

      expect(getOutcome(await renter.post(`/bookings/${id}/cancel`))).toBe(expected);
    },
  );

  test('frees the time by cancelling', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, START);

    const { body } = await renter.post(`/bookings/${id}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled_by_hairdresser', cancelReason: null });
    expect((await requestBooking(renter, salon.seatId, START)).status).toBe(201);
  });
});

describe('staff', () => {
  test.for([
    ['after the cutoff', '07:00'],
    ['during the booking', '10:30'],
    ['after the booking', '20:00'],
  ])('may cancel %s with a reason', async ([, time], { server, salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(toJst(`2027-01-15 ${time}`));

    await salon.staff.post(`/bookings/${id}/cancel`, { reason: '断水のため' });

    const { body } = await renter.get(`/bookings/${id}`);
    expect(body).toMatchObject({ status: 'cancelled_by_salon', cancelReason: '断水のため' });
  });

  test.for([{}, { reason: '' }, { reason: ' 　\n' }])(
    'may not cancel with %j',
    async (body, { salon, renter }) => {
      const { id } = await createBooking(renter, salon.seatId, START);

      const response = await salon.staff.post(`/bookings/${id}/cancel`, body);

      expect(response).toMatchObject(matchFieldError('reason', 'required'));
    },
  );
});
