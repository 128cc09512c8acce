import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import type { TestUser } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import {
  BLOCK_NOTE,
  createPopulatedSalon,
  MESSAGES,
  RENTER_BANK,
  RENTER_IDENTITY,
  RENTER_PRIVATE,
  RENTER_RESUME,
  type PopulatedSalon,
} from '../support/populated-salon';

const test = serverTest.extend<{ scenario: PopulatedSalon }>({
  scenario: [
    async ({ fileServer }, use) => use(await createPopulatedSalon(fileServer)),
    { scope: 'file' },
  ],
});

async function findExportedValues(user: TestUser, values: string[]) {
  const text = JSON.stringify(await requireSuccess(user.get('/me/export')));
  return values.filter((value) => text.includes(value));
}

test('gives a hairdresser every kind of record', async ({ scenario }) => {
  const { renter, contract, invoice, watch, resumePhotoUrl } = scenario;
  const photo = await requireSuccess(renter.get(resumePhotoUrl));

  expect((await renter.get('/me/export')).body).toMatchObject({
    user: { email: renter.email },
    profile: { ...RENTER_RESUME, contractDetails: RENTER_BANK },
    applications: [{ id: contract.applicationId }],
    contracts: [{ id: contract.id }],
    invoices: [{ id: invoice.id }],
    seatTimes: expect.arrayContaining([expect.objectContaining({ memo: RENTER_PRIVATE.memo })]),
    seatWatches: [{ id: watch.id }],
    messages: [{ text: MESSAGES.fromColleague }, { text: MESSAGES.fromRenter }],
    reports: [{ details: RENTER_PRIVATE.reportDetails }],
    photos: [{ jpegBase64: photo.toString('base64') }],
  });
});

test('gives a hairdresser no credential', async ({ scenario: { renter, calendarToken } }) => {
  expect(await findExportedValues(renter, ['$argon2', 'refreshToken', calendarToken])).toEqual([]);
});

test('gives a hairdresser no private data of the salon, nor its report about them', async ({
  scenario: { renter, staff, colleague, pairId },
}) => {
  const details = '見本のサロン側の通報';
  await requireSuccess(staff.post('/reports', { pairId, category: 'other', details }));

  expect(
    await findExportedValues(renter, [details, BLOCK_NOTE, staff.email, colleague.email]),
  ).toEqual([]);
});

test('gives staff their account, salon and own messages', async ({
  scenario: { colleague, salon },
}) => {
  expect((await colleague.get('/me/export')).body).toMatchObject({
    user: { email: colleague.email },
    salon: { id: salon.id },
    messages: [{ text: MESSAGES.fromColleague }],
  });
});

test('gives staff nothing of a renter or a colleague', async ({
  scenario: { renter, staff, colleague },
}) => {
  const values = Object.values({
    ...RENTER_RESUME,
    ...RENTER_IDENTITY,
    ...RENTER_BANK,
    ...RENTER_PRIVATE,
    ...MESSAGES,
  });

  expect(await findExportedValues(staff, [...values, renter.email, colleague.email])).toEqual([]);
});
