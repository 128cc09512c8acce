import { describe, expect } from 'vitest';
import { listItems, sendChatMessage } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createBooking, requestBooking, type TestSalon, type TestUser } from '../support/builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { getIds, getOutcome } from '../support/responses';

async function getApplyOutcome(hairdresser: TestUser, salon: TestSalon) {
  const { items } = await requireSuccess(
    hairdresser.post('/applications', { salonIds: [salon.id] }),
  );
  return items[0].outcome;
}

describe('a paused salon', () => {
  test('leaves search until it resumes', async ({ salon, hairdresser }) => {
    await updateSalon(salon, { active: false });
    expect(getIds(await listItems(hairdresser, '/salons'))).not.toContain(salon.id);

    await updateSalon(salon, { active: true });
    expect(getIds(await listItems(hairdresser, '/salons'))).toContain(salon.id);
  });

  test('takes no applications', async ({ salon, hairdresser }) => {
    await updateSalon(salon, { active: false });

    expect(await getApplyOutcome(hairdresser, salon)).toBe('salon_unavailable');
  });

  test('takes bookings from its renters', async ({ salon, renter }) => {
    await updateSalon(salon, { active: false });

    expect(getOutcome(await requestBooking(renter, salon.seatId, '2027-01-15 10:00'))).toBe(
      'success',
    );
  });
});

describe.for(['hairdresser', 'salon'])('a block by the %s', (side) => {
  async function blockContact(salon: TestSalon, hairdresser: TestUser) {
    const pairId = `${salon.id}:${hairdresser.id}`;
    const [blocker, blocked] =
      side === 'salon' ? [salon.staff, hairdresser] : [hairdresser, salon.staff];
    await requireSuccess(blocker.put(`/blocked-contacts/${pairId}`));
    return { pairId, blocker, blocked };
  }

  test('stops chat in both directions', async ({ server, salon, renter }) => {
    const { pairId, blocker, blocked } = await blockContact(salon, renter);

    expect(await sendChatMessage(server, blocker, pairId)).toBe('contact_unavailable');
    expect(await sendChatMessage(server, blocked, pairId)).toBe('contact_unavailable');
  });

  test('stops applications', async ({ server, salon, hairdresser }) => {
    await sendChatMessage(server, hairdresser, `${salon.id}:${hairdresser.id}`);
    await blockContact(salon, hairdresser);

    expect(await getApplyOutcome(hairdresser, salon)).toBe('salon_unavailable');
  });

  test('affects neither existing nor new bookings', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');
    await blockContact(salon, renter);

    expect((await renter.get(`/bookings/${id}`)).body.status).toBe('confirmed');
    expect(getOutcome(await requestBooking(renter, salon.seatId, '2027-01-16 10:00'))).toBe(
      'success',
    );
  });

  test('is listed for the blocker only', async ({ salon, renter }) => {
    const { pairId, blocker, blocked } = await blockContact(salon, renter);

    expect(getIds(await listItems(blocker, '/blocked-contacts'))).toEqual([pairId]);
    expect(await listItems(blocked, '/blocked-contacts')).toEqual([]);
  });

  test('can be removed by the blocker only', async ({ server, salon, renter }) => {
    const { pairId, blocker, blocked } = await blockContact(salon, renter);

    await blocked.delete(`/blocked-contacts/${pairId}`);
    expect(await sendChatMessage(server, blocked, pairId)).toBe('contact_unavailable');

    await blocker.delete(`/blocked-contacts/${pairId}`);
    expect(await sendChatMessage(server, blocked, pairId)).toBe('success');
  });
});
