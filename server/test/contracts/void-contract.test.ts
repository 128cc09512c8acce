import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { voidContract } from '../support/booking-requests';
import {
  createBooking,
  createOffer,
  createSignedContract,
  requestBooking,
} from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { test } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';

const STATUS_CONFLICT = matchRefusal(409, 'contract_status_conflict');

describe('voiding an offer', () => {
  test('returns the application to sent', async ({ salon, hairdresser }) => {
    const offer = await createOffer(hairdresser, salon);

    await voidContract(salon, { contractId: offer.id });

    const { body } = await hairdresser.get(`/salons/${salon.id}`);
    expect(body.application).toMatchObject({
      id: offer.applicationId,
      status: 'sent',
      contractId: null,
    });
  });

  test('twice does not void the offer that replaced it', async ({ salon, hairdresser }) => {
    const { id, applicationId } = await createOffer(hairdresser, salon);
    await voidContract(salon, { contractId: id });
    const replacement = await requireSuccess(
      salon.staff.post(`/applications/${applicationId}/contract`),
    );

    expect(await salon.staff.post(`/contracts/${id}/void`)).toMatchObject(STATUS_CONFLICT);

    const { body } = await hairdresser.get(`/applications/${applicationId}`);
    expect(body.contract).toMatchObject({ id: replacement.id, status: 'offered' });
  });

  test('is refused if it has been signed meanwhile', async ({ salon, renter }) => {
    const response = await salon.staff.post(`/contracts/${renter.contractId}/void`, {
      expectedStatus: 'offered',
    });

    expect(response).toMatchObject(STATUS_CONFLICT);
  });
});

describe('voiding a signed contract', () => {
  test('keeps existing bookings', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');

    await voidContract(salon, renter);

    expect((await renter.get('/bookings')).body.items).toMatchObject([{ id, status: 'confirmed' }]);
  });

  test('prevents new bookings', async ({ salon, renter }) => {
    await voidContract(salon, renter);

    const response = await requestBooking(renter, salon.seatId, '2027-01-15 10:00');

    expect(response).toMatchObject(matchRefusal(403, 'contract_required'));
  });

  test('leaves the salon as not applied', async ({ salon, renter }) => {
    await voidContract(salon, renter);

    expect((await renter.get(`/salons/${salon.id}`)).body.application).toBeNull();
  });

  test('lets the pair sign a new contract and book again', async ({ salon, renter }) => {
    await voidContract(salon, renter);

    await createSignedContract(renter, salon);

    expect((await requestBooking(renter, salon.seatId, '2027-01-15 10:00')).status).toBe(201);
  });
});

test('a hairdresser ends a signed contract, and the salon is notified', async ({
  server,
  salon,
  renter,
}) => {
  const { body } = await renter.post(`/contracts/${renter.contractId}/void`);

  expect(body.status).toBe('void');
  expect(await listNotificationKinds(server, salon.staff, renter.contractId)).toContain(
    'contract_voided',
  );
});
