import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { enterBooking } from '../support/billing-builders';
import { requestCancellation } from '../support/booking-requests';
import {
  createBooking,
  createOffer,
  createRenter,
  createSalon,
  createSignedContract,
  type TestSalon,
} from '../support/builders';
import { test } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import { TEST_START, toJst, TOMORROW } from '../support/test-clock';

const DATES = { licenceSeenOn: '2027-01-05', noticeFiledOn: '2027-01-06' };

async function listRoster({ staff }: TestSalon) {
  return (await requireSuccess(staff.get('/roster'))).items;
}

test('the roster lists renters, but not applicants with an unsigned offer', async ({
  salon,
  renter,
  hairdresser,
}) => {
  await createOffer(hairdresser, salon);

  expect(await listRoster(salon)).toEqual([
    {
      id: renter.id,
      contractId: renter.contractId,
      legalName: '見本 花子',
      name: '見本 花子',
      licenceNo: '123456',
      contractSignedAt: TEST_START,
      contractEndedAt: null,
      licenceSeenOn: null,
      noticeFiledOn: null,
      nextBookingAt: null,
      monthBookingCount: 0,
      contracts: [{ id: renter.contractId, signedAt: TEST_START, endedAt: null }],
    },
  ]);
});

test('a returning renter is listed once, with every signed contract', async ({ salon, renter }) => {
  await requireSuccess(salon.staff.post(`/contracts/${renter.contractId}/void`));
  const newContract = await createSignedContract(renter, salon);

  expect(await listRoster(salon)).toMatchObject([
    {
      contracts: [
        { id: newContract.id, endedAt: null },
        { id: renter.contractId, endedAt: TEST_START },
      ],
    },
  ]);
});

test("a returning renter's unsigned offer is not among the contracts", async ({
  salon,
  renter,
}) => {
  await requireSuccess(salon.staff.post(`/contracts/${renter.contractId}/void`));
  await createOffer(renter, salon);

  expect(await listRoster(salon)).toMatchObject([{ contracts: [{ id: renter.contractId }] }]);
});

test('monthBookingCount covers the completed and upcoming bookings of this month', async ({
  salon,
  renter,
}) => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'])
    await enterBooking(salon, renter, `${date} 10:00`);

  expect(await listRoster(salon)).toMatchObject([{ monthBookingCount: 2 }]);
});

test('monthBookingCount excludes a cancelled booking', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, '2027-01-20 10:00');
  await requireSuccess(requestCancellation(renter, booking));

  expect(await listRoster(salon)).toMatchObject([{ monthBookingCount: 0 }]);
});

test('a renter without a filed notice can book, and the roster shows the next booking', async ({
  salon,
  renter,
}) => {
  await createBooking(renter, salon.seatId, '2027-01-20 10:00');
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  expect(await listRoster(salon)).toMatchObject([
    { noticeFiledOn: null, nextBookingAt: toJst(`${TOMORROW} 10:00`) },
  ]);
});

test('recorded dates can be replaced and cleared', async ({ salon, renter }) => {
  const changedDates = { licenceSeenOn: '2027-01-04', noticeFiledOn: null };
  await requireSuccess(salon.staff.put(`/roster/${renter.id}`, DATES));
  await requireSuccess(salon.staff.put(`/roster/${renter.id}`, changedDates));

  expect(await listRoster(salon)).toMatchObject([changedDates]);
});

test("dates and bookings at one salon do not appear in another's roster", async ({
  server,
  salon,
  renter,
}) => {
  const otherSalon = await createSalon(server);
  await createSignedContract(renter, otherSalon);
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await requireSuccess(salon.staff.put(`/roster/${renter.id}`, DATES));

  expect(await listRoster(otherSalon)).toMatchObject([
    { noticeFiledOn: null, nextBookingAt: null, monthBookingCount: 0 },
  ]);
});

test('dates cannot be recorded for someone who never signed', async ({ salon, hairdresser }) => {
  expect(await salon.staff.put(`/roster/${hairdresser.id}`, DATES)).toMatchObject(
    matchRefusal(404, 'not_found'),
  );
});

test('a deleted renter is listed last, by legal name and without a licence number', async ({
  server,
  salon,
  renter,
}) => {
  const presentRenter = await createRenter(server, salon);
  await requireSuccess(renter.delete('/me', { password: PASSWORD }));

  expect(await listRoster(salon)).toMatchObject([
    { id: presentRenter.id },
    { legalName: '見本 花子', name: null, licenceNo: null, contractEndedAt: TEST_START },
  ]);
});
