import { describe, expect } from 'vitest';
import {
  applyToSalon,
  buildSignature,
  createOffer,
  createRenter,
  signUpUser,
  type TestSalon,
  type TestUser,
} from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test, updateSalon } from '../support/rental-fixtures';
import { countOutcomes, matchRefusal } from '../support/responses';
import { SAMPLE_SALON } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';
import type { TestServer } from '../support/test-server';

const HEADERS = { 'idempotency-key': 'sample-key' };

function buildSeatTime({ seatId }: TestSalon, fields = {}) {
  return { seatId, startAt: toJst('2027-01-08 10:00'), slots: 4, ...fields };
}

function requestKeyedBooking(renter: TestUser, salon: TestSalon, fields = {}) {
  return renter.post('/bookings', buildSeatTime(salon, fields), HEADERS);
}

describe('a repeat returns the first result and writes nothing', () => {
  async function expectIdempotent(server: TestServer, user: TestUser, path: string, body = {}) {
    const first = await user.post(path, body, HEADERS);
    const tablesBefore = await snapshotTables(server);

    const repeat = await user.post(path, body, HEADERS);

    expect(first.status).toBeLessThan(300);
    expect([repeat.status, repeat.body]).toEqual([first.status, first.body]);
    expect(await snapshotTables(server)).toEqual(tablesBefore);
  }

  test('for a salon', async ({ server }) => {
    await expectIdempotent(
      server,
      await signUpUser(server, 'salon_staff'),
      '/salons',
      SAMPLE_SALON,
    );
  });

  test('for a seat', async ({ server, salon }) => {
    await expectIdempotent(server, salon.staff, `/salons/${salon.id}/seats`, { label: 'C' });
  });

  test('for applications', async ({ server, salon, hairdresser }) => {
    await expectIdempotent(server, hairdresser, '/applications', { salonIds: [salon.id] });
  });

  test('for an offer', async ({ server, salon, hairdresser }) => {
    const id = await applyToSalon(hairdresser, salon);
    await expectIdempotent(server, salon.staff, `/applications/${id}/contract`);
  });

  test('for a signature', async ({ server, salon, hairdresser }) => {
    const { id } = await createOffer(hairdresser, salon);
    await expectIdempotent(server, hairdresser, `/contracts/${id}/sign`, buildSignature());
  });

  test('for a booking', async ({ server, salon, renter }) => {
    await expectIdempotent(server, renter, '/bookings', buildSeatTime(salon));
  });

  test('for a block', async ({ server, salon }) => {
    await expectIdempotent(server, salon.staff, '/blocks', buildSeatTime(salon));
  });
});

test('simultaneous repeats all return one booking', async ({ salon, renter }) => {
  const responses = await Promise.all([1, 2, 3].map(() => requestKeyedBooking(renter, salon)));

  expect(countOutcomes(responses)).toEqual({ success: 3 });
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

test('a repeat succeeds after the price changed and the lead time passed', async ({
  server,
  salon,
  renter,
}) => {
  const first = await requestKeyedBooking(renter, salon, { expectedPriceYen: 2000 });
  await updateSalon(salon, { pricePerSlotYen: 600 });
  server.clock.setTime(toJst('2027-01-08 09:50'));

  const repeat = await requestKeyedBooking(renter, salon, { expectedPriceYen: 2000 });

  expect(repeat).toMatchObject({ status: 201, body: first.body });
});

test('refuses the same key with another body', async ({ salon, renter }) => {
  await requestKeyedBooking(renter, salon);

  const response = await requestKeyedBooking(renter, salon, { seatId: salon.seatIds[1] });

  expect(response).toMatchObject(matchRefusal(422, 'idempotency_key_reused'));
});

test('a refused request does not consume its key', async ({ salon, renter }) => {
  const refused = await requestKeyedBooking(renter, salon, { expectedPriceYen: 1 });
  const corrected = await requestKeyedBooking(renter, salon, { expectedPriceYen: 2000 });

  expect([refused.status, corrected.status]).toEqual([409, 201]);
});

test('keys are scoped to their user', async ({ server, salon, renter }) => {
  await requestKeyedBooking(renter, salon);

  const response = await requestKeyedBooking(await createRenter(server, salon), salon);

  expect(response).toMatchObject(matchRefusal(409, 'slot_taken'));
});
