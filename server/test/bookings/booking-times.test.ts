import { describe, expect } from 'vitest';
import { createBooking, requestBooking } from '../support/builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

const HOURS = {
  'daily 09:00–21:00': buildDailyHours('09:00', '21:00'),
  'always open': buildDailyHours('00:00', '24:00'),
  'Friday 18:00–02:00': [{ weekday: 5, open: '18:00', close: '02:00' }],
  'Friday touching Saturday at 02:00': [
    { weekday: 5, open: '18:00', close: '02:00' },
    { weekday: 6, open: '02:00', close: '12:00' },
  ],
};

describe('booking window', () => {
  test.for([
    ['2027-01-08 08:50:00', '2027-01-08 09:00', 'start_too_soon'],
    ['2027-01-08 08:50:00', '2027-01-08 09:15', 'success'],
    ['2027-01-08 09:00:00', '2027-01-08 09:15', 'success'],
    ['2027-01-08 09:00:01', '2027-01-08 09:15', 'start_too_soon'],
    ['2027-01-07 23:45:00', '2027-01-08 00:00', 'success'],
    ['2027-01-07 09:00:00', '2027-03-08 23:45', 'success'],
    ['2027-01-07 23:59:59', '2027-03-09 00:00', 'start_too_far'],
    ['2027-01-08 00:00:00', '2027-03-09 23:45', 'success'],
  ])('at %s, a start at %s gives %s', async ([now, start, expected], { server, salon, renter }) => {
    await updateSalon(salon, { hours: HOURS['always open'] });
    server.clock.setTime(toJst(now));

    expect(getOutcome(await requestBooking(renter, salon.seatId, start))).toBe(expected);
  });
});

describe('opening hours', () => {
  test.for([
    ['daily 09:00–21:00', `${FRIDAY} 09:00`, 48, 'success'],
    ['daily 09:00–21:00', `${FRIDAY} 08:45`, 2, 'outside_opening_hours'],
    ['daily 09:00–21:00', `${FRIDAY} 20:45`, 2, 'outside_opening_hours'],
    ['daily 09:00–21:00', `${FRIDAY} 20:00`, 56, 'outside_opening_hours'],
    ['always open', `${FRIDAY} 23:00`, 8, 'success'],
    ['always open', `${FRIDAY} 23:00`, 96, 'success'],
    ['Friday 18:00–02:00', `${FRIDAY} 23:00`, 12, 'success'],
    ['Friday 18:00–02:00', `${FRIDAY} 01:00`, 1, 'outside_opening_hours'],
    ['Friday 18:00–02:00', `${SATURDAY} 18:00`, 1, 'outside_opening_hours'],
    ['Friday touching Saturday at 02:00', `${SATURDAY} 01:00`, 8, 'success'],
  ] as const)(
    '%s: %s for %i slots gives %s',
    async ([hoursName, start, slots, expected], { salon, renter }) => {
      await updateSalon(salon, { hours: HOURS[hoursName] });

      expect(getOutcome(await requestBooking(renter, salon.seatId, start, slots))).toBe(expected);
    },
  );

  test('the business date stays the date on which the window opened', async ({ salon, renter }) => {
    await updateSalon(salon, { hours: HOURS['Friday 18:00–02:00'] });
    const { id } = await createBooking(renter, salon.seatId, `${SATURDAY} 01:00`);

    await updateSalon(salon, { hours: HOURS['always open'] });

    expect((await renter.get(`/bookings/${id}`)).body.businessDate).toBe(FRIDAY);
  });

  test.for(['2027-01-10T07:15:00-08:00', '2027-01-10T15:15:00.000Z'])(
    'Sunday %s is Monday 00:15 in JST, under the hours of Monday',
    async (startAt, { salon, renter }) => {
      await updateSalon(salon, { hours: [{ weekday: 1, open: '00:00', close: '01:00' }] });

      const { body } = await renter.post('/bookings', { seatId: salon.seatId, startAt, slots: 1 });

      expect(body).toMatchObject({
        startAt: toJst('2027-01-11 00:15'),
        businessDate: '2027-01-11',
      });
    },
  );
});
