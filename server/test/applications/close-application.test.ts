import { describe, expect } from 'vitest';
import {
  applyToSalon,
  buildSignature,
  createOffer,
  type TestSalon,
  type TestUser,
} from '../support/builders';
import { test } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';

const STATUS_CONFLICT = matchRefusal(409, 'application_status_conflict');

interface Parties {
  salon: TestSalon;
  hairdresser: TestUser;
}

function requestDecline({ salon }: Parties, applicationId: string) {
  return salon.staff.post(`/applications/${applicationId}/decline`);
}

function requestWithdrawal({ hairdresser }: Parties, applicationId: string) {
  return hairdresser.post(`/applications/${applicationId}/withdraw`);
}

describe.for([
  ['declined', requestDecline],
  ['withdrawn', requestWithdrawal],
] as const)('a %s application', ([status, requestClose]) => {
  test('is final', async ({ salon, hairdresser }) => {
    const parties = { salon, hairdresser };
    const id = await applyToSalon(hairdresser, salon);

    expect(await requestClose(parties, id)).toMatchObject({ status: 200, body: { status } });

    expect(await requestDecline(parties, id)).toMatchObject(STATUS_CONFLICT);
    expect(await requestWithdrawal(parties, id)).toMatchObject(STATUS_CONFLICT);
    expect(await salon.staff.post(`/applications/${id}/contract`)).toMatchObject(STATUS_CONFLICT);
  });

  test('has its offer voided', async ({ salon, hairdresser }) => {
    const offer = await createOffer(hairdresser, salon);

    const { body } = await requestClose({ salon, hairdresser }, offer.applicationId);

    expect(body).toMatchObject({ status, contract: { status: 'void' } });
    expect(await hairdresser.post(`/contracts/${offer.id}/sign`, buildSignature())).toMatchObject(
      matchRefusal(409, 'contract_status_conflict'),
    );
  });

  test('leaves the salon as not applied', async ({ salon, hairdresser }) => {
    await requestClose({ salon, hairdresser }, await applyToSalon(hairdresser, salon));

    expect((await hairdresser.get(`/salons/${salon.id}`)).body.application).toBeNull();
  });

  test('stays in the history after a new application', async ({ salon, hairdresser }) => {
    await requestClose({ salon, hairdresser }, await applyToSalon(hairdresser, salon));

    await applyToSalon(hairdresser, salon);

    const { body } = await hairdresser.get('/applications');
    expect(body.items).toMatchObject([{ status: 'sent' }, { status }]);
  });
});

describe('a contracted application', () => {
  test('cannot be withdrawn', async ({ renter }) => {
    expect(await renter.post(`/applications/${renter.applicationId}/withdraw`)).toMatchObject(
      STATUS_CONFLICT,
    );
  });

  test('is not declined without confirmation', async ({ salon, renter }) => {
    const response = await salon.staff.post(`/applications/${renter.applicationId}/decline`);

    expect(response).toMatchObject(matchRefusal(409, 'void_confirmation_required'));
  });

  test('has its contract voided by a confirmed decline', async ({ salon, renter }) => {
    const { body } = await salon.staff.post(`/applications/${renter.applicationId}/decline`, {
      voidContract: true,
    });

    expect(body).toMatchObject({ status: 'declined', contract: { status: 'void' } });
  });
});
