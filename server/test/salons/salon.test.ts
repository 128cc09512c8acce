import { describe, expect } from 'vitest';
import { signUpUser } from '../support/builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { SAMPLE_SALON } from '../support/sample-inputs';

test('the staff member who creates a salon belongs to it', async ({ server }) => {
  const staff = await signUpUser(server, 'salon_staff');

  const response = await staff.post('/salons', SAMPLE_SALON);

  expect(response).toMatchObject({ status: 201, body: { ...SAMPLE_SALON, active: true } });
  expect((await staff.get('/me')).body.salonId).toBe(response.body.id);
});

test('the cancellation cutoff defaults to 24 hours', async ({ server }) => {
  const staff = await signUpUser(server, 'salon_staff');

  const { body } = await staff.post('/salons', { ...SAMPLE_SALON, cancelCutoffHours: undefined });

  expect(body.cancelCutoffHours).toBe(24);
});

test('refuses a second salon for one staff member', async ({ salon }) => {
  expect(await salon.staff.post('/salons', SAMPLE_SALON)).toMatchObject(
    matchRefusal(409, 'already_in_salon'),
  );
});

test.for(['¥1,000', '１０００円'])(
  'a patch of the price to %s changes nothing else',
  async (pricePerSlotYen, { salon }) => {
    const { body: original } = await salon.staff.get(`/salons/${salon.id}`);

    expect(await updateSalon(salon, { pricePerSlotYen })).toEqual({
      ...original,
      pricePerSlotYen: 1000,
    });
  },
);

test('shows a hairdresser everything except the standard contract terms', async ({
  salon,
  hairdresser,
}) => {
  const { body } = await hairdresser.get(`/salons/${salon.id}`);

  expect(body).toMatchObject({
    ...SAMPLE_SALON,
    contractTerms: null,
    application: null,
    seats: [{ label: 'A' }, { label: 'B' }],
  });
});

test.for(['name', 'city', 'addressText', 'contractTerms'])(
  'refuses a character that the PDF font lacks in %s',
  async (field, { salon }) => {
    const response = await salon.staff.patch(`/salons/${salon.id}`, { [field]: '見本💈' });

    expect(response).toMatchObject(
      matchFieldError(field, 'unprintable_character', { character: '💈' }),
    );
  },
);

test('accepts an emoji in the rules, which no PDF prints', async ({ salon }) => {
  expect(await updateSalon(salon, { rules: '禁煙🚭' })).toMatchObject({ rules: '禁煙🚭' });
});

describe('opening hours', () => {
  test('stores all-day, overnight and closed days in weekday order', async ({ salon }) => {
    const allDay = { weekday: 1, open: '00:00', close: '24:00' };
    const overnight = { weekday: 5, open: '18:00', close: '02:00' };

    const { hours } = await updateSalon(salon, { hours: [overnight, allDay] });

    expect(hours).toEqual([allDay, overnight]);
  });

  test.for([
    [{ weekday: 1, open: '09:10', close: '18:00' }, 'open', 'not_slot_boundary'],
    [{ weekday: 1, open: '09:00', close: '09:00' }, 'close', 'hours_empty'],
    [{ weekday: 6, open: '18:00', close: '09:15' }, 'close', 'hours_overlap'],
    [{ weekday: 0, open: '19:00', close: '20:00' }, 'weekday', 'duplicate'],
    [{ weekday: 7, open: '09:00', close: '18:00' }, 'weekday', 'invalid'],
  ] as const)('refuses %j beside Sunday 09:00–18:00', async ([entry, field, code], { salon }) => {
    const hours = [{ weekday: 0, open: '09:00', close: '18:00' }, entry];

    const response = await salon.staff.patch(`/salons/${salon.id}`, { hours });

    expect(response).toMatchObject(matchFieldError(`hours.1.${field}`, code));
  });
});
