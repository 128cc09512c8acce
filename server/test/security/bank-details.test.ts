import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  createOffer,
  createSalon,
  createSignedContract,
  type TestSalon,
} from '../support/builders';
import { findTablesContaining } from '../support/database-rows';
import { RENTER_BANK } from '../support/populated-salon';
import { test } from '../support/rental-fixtures';
import { SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE } from '../support/sample-inputs';

/** Returns everything that the salon can read about the hairdresser of `contract`, as JSON text. */
async function readAsSalon({ id, staff }: TestSalon, contract) {
  const paths = [
    '/applications',
    `/applications/${contract.applicationId}`,
    `/contracts/${contract.id}`,
    `/threads/${id}:${contract.hairdresserId}`,
    '/roster',
    '/notifications',
    '/me/export',
  ];
  return JSON.stringify(await Promise.all(paths.map((path) => requireSuccess(staff.get(path)))));
}

test('a salon that has only made an offer cannot read the details signed with another salon', async ({
  server,
  salon,
  hairdresser,
}) => {
  await createSignedContract(hairdresser, await createSalon(server), RENTER_BANK);
  const offer = await createOffer(hairdresser, salon);

  const text = await readAsSalon(salon, offer);

  for (const value of Object.values(RENTER_BANK)) expect(text).not.toContain(value);
});

test('a salon keeps the signed details and does not get those saved later', async ({
  salon,
  hairdresser,
}) => {
  const contract = await createSignedContract(hairdresser, salon);
  const contractDetails = { ...SAMPLE_CONTRACT_DETAILS, ...RENTER_BANK };
  const profile = await requireSuccess(
    hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, contractDetails }),
  );

  const text = await readAsSalon(salon, contract);

  expect(profile.contractDetails).toMatchObject(RENTER_BANK);
  expect(text).toContain(SAMPLE_CONTRACT_DETAILS.branch);
  for (const value of Object.values(RENTER_BANK)) expect(text).not.toContain(value);
});

test('signing stores the details in the profile and the contract only', async ({
  server,
  salon,
  hairdresser,
}) => {
  await createSignedContract(hairdresser, salon, { branch: '見本保存先支店' });
  await createOffer(hairdresser, await createSalon(server));

  expect(await findTablesContaining(server, '見本保存先支店')).toEqual(['contracts', 'profiles']);
});

test('the mail about a signed contract has neither the details nor the PDF', async ({
  server,
  salon,
  hairdresser,
}) => {
  await createSignedContract(hairdresser, salon, RENTER_BANK);

  await server.runJobs();

  const mails = server.sentMails.filter(({ to }) => to === salon.staff.email);
  expect(mails.map(({ attachments }) => attachments)).toEqual([undefined]);
  for (const value of Object.values(RENTER_BANK))
    expect(JSON.stringify(mails)).not.toContain(value);
});
