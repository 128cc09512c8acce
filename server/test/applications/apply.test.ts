import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  applyToSalon,
  createHairdresser,
  createOffer,
  createSalon,
  createSignedContract,
  signUpUser,
} from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test } from '../support/rental-fixtures';
import { getIds, matchRefusal } from '../support/responses';
import { SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE } from '../support/sample-inputs';

test('sends the current résumé version to each salon', async ({ server, salon, hairdresser }) => {
  const otherSalon = await createSalon(server);
  await hairdresser.put('/me/profile', SAMPLE_PROFILE);

  await hairdresser.post('/applications', { salonIds: [salon.id, otherSalon.id] });

  for (const { id: salonId, staff } of [salon, otherSalon]) {
    expect((await staff.get('/applications')).body.items).toMatchObject([
      { salonId, hairdresserId: hairdresser.id, status: 'sent', resumeVersion: 2 },
    ]);
  }
});

test('requires a saved résumé', async ({ server, salon }) => {
  const user = await signUpUser(server, 'hairdresser');

  const response = await user.post('/applications', { salonIds: [salon.id] });

  expect(response).toMatchObject(matchRefusal(409, 'resume_required'));
});

test('later edits do not change the snapshot', async ({ salon, hairdresser }) => {
  const applicationId = await applyToSalon(hairdresser, salon);

  await hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, name: '見本 改子', history: [] });

  const { body } = await salon.staff.get(`/applications/${applicationId}`);
  expect(body).toMatchObject({ resumeVersion: 1, resumeSnapshot: SAMPLE_PROFILE });
});

test('never stores contract details in the snapshot', async ({ server, salon }) => {
  const hairdresser = await createHairdresser(server, { contractDetails: SAMPLE_CONTRACT_DETAILS });
  const id = await applyToSalon(hairdresser, salon);

  const { rows } = await server.pool.query(
    'select resume_snapshot from applications where id = $1',
    [id],
  );

  expect(rows[0].resume_snapshot).toEqual({ ...SAMPLE_PROFILE, photoUrl: null });
});

test.for([
  ['sent', applyToSalon],
  ['offered', createOffer],
  ['contracted', createSignedContract],
] as const)(
  'an application that is %s prevents another',
  async ([, openApplication], { salon, hairdresser }) => {
    await openApplication(hairdresser, salon);

    const { body } = await hairdresser.post('/applications', { salonIds: [salon.id] });

    expect(body.items).toMatchObject([{ outcome: 'already_applied', applicationId: null }]);
    expect((await salon.staff.get('/applications')).body.items).toHaveLength(1);
  },
);

test('sends the others beside a duplicate, and names each salon', async ({
  server,
  salon,
  hairdresser,
}) => {
  const otherSalon = await createSalon(server, { name: 'サンプルサロン 梅田' });
  await applyToSalon(hairdresser, salon);

  const { body } = await hairdresser.post('/applications', { salonIds: [salon.id, otherSalon.id] });

  expect(body.items).toMatchObject([
    { salonName: salon.name, outcome: 'already_applied' },
    { salonName: 'サンプルサロン 梅田', outcome: 'sent' },
  ]);
});

test('applies once to a salon that is listed twice', async ({ salon, hairdresser }) => {
  const { body } = await hairdresser.post('/applications', { salonIds: [salon.id, salon.id] });

  expect(body.items).toMatchObject([{ outcome: 'sent' }]);
});

test('sends nothing if one salon id is unknown', async ({ server, salon, hairdresser }) => {
  const tablesBefore = await snapshotTables(server);

  const response = await hairdresser.post('/applications', { salonIds: [salon.id, randomUUID()] });

  expect(response).toMatchObject(matchRefusal(404, 'not_found'));
  expect(await snapshotTables(server)).toEqual(tablesBefore);
});

test('filters the list by stage', async ({ salon, renter, hairdresser }) => {
  const withdrawnId = await applyToSalon(hairdresser, salon);
  await hairdresser.post(`/applications/${withdrawnId}/withdraw`);
  const sentId = await applyToSalon(hairdresser, salon);
  const listIds = async (stage: string) =>
    getIds((await salon.staff.get(`/applications?stage=${stage}`)).body.items);

  expect(await listIds('pending')).toEqual([sentId]);
  expect(await listIds('contracted')).toEqual([renter.applicationId]);
  expect(await listIds('closed')).toEqual([withdrawnId]);
});
