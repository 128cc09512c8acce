import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  applyToSalon,
  buildSignature,
  createOffer,
  createSalon,
  createSignedContract,
} from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test, updateSalon } from '../support/rental-fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE, SAMPLE_SALON } from '../support/sample-inputs';
import { connectSocket } from '../support/socket-client';
import { TEST_START } from '../support/test-clock';

describe('an offer', () => {
  test('needs no interview', async ({ salon, hairdresser }) => {
    const { id, applicationId } = await createOffer(hairdresser, salon);

    const { body } = await hairdresser.get(`/applications/${applicationId}`);

    expect(body).toMatchObject({ status: 'offered', contract: { id, status: 'offered' } });
  });

  test('freezes the terms and the name and address of the salon', async ({
    salon,
    hairdresser,
  }) => {
    const { id } = await createOffer(hairdresser, salon);

    await updateSalon(salon, { name: '新店名', addressText: '新町1', contractTerms: '新条項' });

    expect((await hairdresser.get(`/contracts/${id}`)).body).toMatchObject({
      salonName: SAMPLE_SALON.name,
      salonAddress: '東京都渋谷区見本町4-5-6',
      termsSnapshot: SAMPLE_SALON.contractTerms,
    });
  });

  test('may adjust the terms without changing the standard terms', async ({
    salon,
    hairdresser,
  }) => {
    const id = await applyToSalon(hairdresser, salon);

    const offer = await salon.staff.post(`/applications/${id}/contract`, { terms: '特約' });

    const { body } = await salon.staff.get(`/salons/${salon.id}`);
    expect(offer.body.termsSnapshot).toBe('特約');
    expect(body.contractTerms).toBe(SAMPLE_SALON.contractTerms);
  });

  test('refuses adjusted terms that the PDF cannot print', async ({ salon, hairdresser }) => {
    const id = await applyToSalon(hairdresser, salon);

    const response = await salon.staff.post(`/applications/${id}/contract`, { terms: '特約🙏' });

    expect(response).toMatchObject(
      matchFieldError('terms', 'unprintable_character', { character: '🙏' }),
    );
  });
});

describe('a signature', () => {
  test('may differ from the legal name in spaces, and is recorded as typed', async ({
    salon,
    hairdresser,
  }) => {
    const { id } = await createOffer(hairdresser, salon);
    const signature = { ...buildSignature({ legalName: '見本花子' }), signedName: '見本　花子' };

    await hairdresser.post(`/contracts/${id}/sign`, signature);

    expect((await salon.staff.get(`/contracts/${id}`)).body).toMatchObject({
      status: 'signed',
      signedName: '見本　花子',
      signedAt: TEST_START,
      signerEmail: hairdresser.email,
      detailsSnapshot: signature.details,
    });
  });

  test('makes the application contracted', async ({ renter }) => {
    expect((await renter.get(`/applications/${renter.applicationId}`)).body.status).toBe(
      'contracted',
    );
  });

  test.for([
    ['agreed', 'agreement_required', { ...buildSignature(), agreed: false }],
    ['signedName', 'required', { ...buildSignature(), signedName: '　' }],
    [
      'signedName',
      'signature_mismatch',
      { ...buildSignature({ legalName: '髙見本' }), signedName: '高見本' },
    ],
    ['details.accountNo', 'account_no_too_short', buildSignature({ accountNo: '12345' })],
    ['details.legalName', 'unprintable_character', buildSignature({ legalName: '見本🌸' })],
  ] as const)(
    'is refused at %s as %s, and writes nothing',
    async ([field, code, signature], { server, salon, hairdresser }) => {
      const { id } = await createOffer(hairdresser, salon);
      const tablesBefore = await snapshotTables(server);

      const response = await hairdresser.post(`/contracts/${id}/sign`, signature);

      expect(response).toMatchObject(matchFieldError(field, code));
      expect(await snapshotTables(server)).toEqual(tablesBefore);
    },
  );

  test('cannot be replaced by a second one', async ({ server, renter }) => {
    const signature = { ...buildSignature({ accountNo: '1111111' }), saveDetails: true };
    const tablesBefore = await snapshotTables(server);

    const response = await renter.post(`/contracts/${renter.contractId}/sign`, signature);

    expect(response).toMatchObject(matchRefusal(409, 'contract_status_conflict'));
    expect(await snapshotTables(server)).toEqual(tablesBefore);
  });

  test('stores no undeclared property of the details', async ({ server, salon, hairdresser }) => {
    const { id } = await createSignedContract(hairdresser, salon, { memo: 'undeclared' });

    const { rows } = await server.pool.query(
      'select details_snapshot from contracts where id = $1',
      [id],
    );

    expect(rows[0].details_snapshot).toEqual(SAMPLE_CONTRACT_DETAILS);
  });

  test('has a SHA-256 that either party can recompute', async ({ salon, hairdresser }) => {
    const contract = await createSignedContract(hairdresser, salon);

    const signedContent = JSON.stringify([
      contract.id,
      ...[SAMPLE_SALON.name, '東京都渋谷区見本町4-5-6', SAMPLE_SALON.contractTerms],
      ...['見本 花子', '東京都渋谷区見本町1-2-3'],
      ...['みずほ銀行', '渋谷支店', 'ordinary', '7654321', null],
      ...['見本 花子', hairdresser.email, '2027-01-07T00:00:00.000Z'],
    ]);
    expect(contract.contentSha256).toBe(createHash('sha256').update(signedContent).digest('hex'));
  });
});

describe('contract details', () => {
  test('are always saved by the first signature, which says so', async ({ salon, hairdresser }) => {
    const { id } = await createOffer(hairdresser, salon);
    expect((await hairdresser.get(`/contracts/${id}`)).body.isFirstSignature).toBe(true);

    await hairdresser.post(`/contracts/${id}/sign`, { ...buildSignature(), saveDetails: false });

    const { body } = await hairdresser.get('/me/profile');
    expect(body).toMatchObject({ contractDetails: SAMPLE_CONTRACT_DETAILS, resumeVersion: 1 });
  });

  test.for([
    [undefined, SAMPLE_CONTRACT_DETAILS.accountNo],
    [true, '1111111'],
  ] as const)(
    'after a later signature with saveDetails %s have account %s',
    async ([saveDetails, expected], { server, renter }) => {
      const { id } = await createOffer(renter, await createSalon(server));
      const signature = { ...buildSignature({ accountNo: '1111111' }), saveDetails };

      const { body } = await renter.post(`/contracts/${id}/sign`, signature);

      expect(body.detailsSnapshot.accountNo).toBe('1111111');
      expect((await renter.get('/me/profile')).body.contractDetails.accountNo).toBe(expected);
    },
  );

  test('refresh the profile on other devices when a signature saves them', async ({
    server,
    salon,
    hairdresser,
  }) => {
    const { frames } = await connectSocket(server, hairdresser);

    await createSignedContract(hairdresser, salon);

    await expect.poll(() => frames).toContainEqual({ type: 'changed', topics: ['profile'] });
  });

  test('stay in a signed contract when the profile changes', async ({ renter }) => {
    await renter.put('/me/profile', { ...SAMPLE_PROFILE, contractDetails: null });

    const { body } = await renter.get(`/contracts/${renter.contractId}`);

    expect(body.detailsSnapshot).toEqual(SAMPLE_CONTRACT_DETAILS);
  });
});
