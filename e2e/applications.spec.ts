import { expect } from '@playwright/test';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import {
  applyToSalon,
  buildSignature,
  createOffer,
  createRenter,
  createSignedContract,
} from '@stylist/server/test/support/builders';
import { SAMPLE_PROFILE, SAMPLE_SALON } from '@stylist/server/test/support/sample-inputs';
import { expectContractPdf } from './support/contract-screens';
import { test } from './support/party-fixtures';
import { DESKTOP } from './support/viewports';

test.describe('hairdresser', () => {
  test('the sent résumé is unaffected by a later edit', async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const applicationId = await applyToSalon(hairdresser, salon);
    await requireSuccess(hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, intro: '更新後' }));
    const page = await openAppAs(hairdresser, `/applications/${applicationId}`);

    await page.getByRole('button', { name: 'The résumé you sent' }).click();

    await expect(page.getByText(SAMPLE_PROFILE.intro)).toBeVisible();
  });

  test('withdrawing from an offer voids it', async ({ hairdresser, salon, openAppAs }) => {
    const { applicationId } = await createOffer(hairdresser, salon);
    const page = await openAppAs(hairdresser, `/applications/${applicationId}`);

    await page.getByRole('button', { name: 'Withdraw application' }).click();
    await expect(page.getByRole('dialog')).toContainText('becomes void');
    await page.getByRole('dialog').getByRole('button', { name: 'Withdraw application' }).click();

    await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Contract Void' })).toBeVisible();
  });

  test('applying again leads from the closed application to the new one', async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const closedId = await applyToSalon(hairdresser, salon);
    await requireSuccess(hairdresser.post(`/applications/${closedId}/withdraw`));
    const page = await openAppAs(hairdresser, `/applications/${closedId}`);

    await page.getByRole('button', { name: 'Apply again' }).click();
    await page.getByRole('button', { name: 'Send to 1 salon' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'See your current application' }).click();

    await expect(page.getByText('The salon is reviewing it')).toBeVisible();
  });
});

test.describe('staff', () => {
  test('applicants are listed by stage', async ({ server, hairdresser, salon, openAppAs }) => {
    await applyToSalon(hairdresser, salon);
    await createRenter(server, salon, { name: '見本 太郎' });
    const page = await openAppAs(salon.staff, '/applicants');
    const cards = page.getByRole('button', { name: '8 years’ experience' });

    await expect(cards).toHaveText([/見本 花子.*To review/]);
    await page.getByRole('radio', { name: 'Contracted' }).click();
    await expect(cards).toHaveText([/見本 太郎.*Contracted/]);
    await page.getByRole('radio', { name: 'Closed' }).click();
    await expect(page.getByText('No closed applications')).toBeVisible();
  });

  test('adjusted terms apply to one offer only', async ({ hairdresser, salon, openAppAs }) => {
    const terms = '第1条 乙は平日のみ席を利用できる。';
    const applicationId = await applyToSalon(hairdresser, salon);
    const page = await openAppAs(salon.staff, '/applicants', { viewport: DESKTOP });

    await page.getByRole('button', { name: '見本 花子' }).click();
    await page.getByRole('button', { name: 'Offer contract' }).click();
    await expect(page.getByLabel('Contract terms')).toHaveValue(SAMPLE_SALON.contractTerms);
    await page.getByLabel('Contract terms').fill(terms);
    await page.getByRole('button', { name: 'Send offer' }).click();

    await expect(page.getByRole('button', { name: '見本 花子' })).toContainText('Offered');
    const { contract } = await requireSuccess(hairdresser.get(`/applications/${applicationId}`));
    expect((await hairdresser.get(`/contracts/${contract.id}`)).body.termsSnapshot).toBe(terms);
    const { contractTerms } = await requireSuccess(salon.staff.get(`/salons/${salon.id}`));
    expect(contractTerms).toBe(SAMPLE_SALON.contractTerms);
  });

  test('adjusted terms can be restored', async ({ hairdresser, salon, openAppAs }) => {
    const applicationId = await applyToSalon(hairdresser, salon);
    const page = await openAppAs(salon.staff, `/applications/${applicationId}/offer`);
    await page.getByLabel('Contract terms').clear();

    await page.getByRole('button', { name: 'Restore the salon’s terms' }).click();

    await expect(page.getByLabel('Contract terms')).toHaveValue(SAMPLE_SALON.contractTerms);
  });

  test('the signed PDF stays available after the résumé is erased', async ({
    server,
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const { applicationId } = await createSignedContract(hairdresser, salon);
    await server.pool.query('update applications set resume_snapshot = null');
    const page = await openAppAs(salon.staff, `/applications/${applicationId}`);
    await expect(page.getByText('The applicant deleted their account')).toBeVisible();

    await page.getByRole('button', { name: 'Open the signed PDF' }).click();

    await expectContractPdf(page);
  });

  test('a retracted offer can be replaced by a new one', async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const { applicationId } = await createOffer(hairdresser, salon);
    const page = await openAppAs(salon.staff, `/applications/${applicationId}`);

    await page.getByRole('button', { name: 'Retract offer' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Retract offer' }).click();
    await page.getByRole('button', { name: 'Offer contract' }).click();
    await page.getByRole('button', { name: 'Send offer' }).click();

    await expect(page.getByRole('button', { name: 'Contract Not signed' })).toBeVisible();
  });

  test('declining closes an application', async ({ hairdresser, salon, openAppAs }) => {
    const applicationId = await applyToSalon(hairdresser, salon);
    const page = await openAppAs(salon.staff, `/applications/${applicationId}`);

    await page.getByRole('button', { name: 'Decline' }).click();
    await page.getByRole('button', { name: 'Decline application' }).click();

    await expect(page.getByText('Declined', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Offer contract' })).toBeHidden();
  });

  test('declining a contracted application warns that it voids the contract', async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const { applicationId } = await createSignedContract(hairdresser, salon);
    const page = await openAppAs(salon.staff, `/applications/${applicationId}`);

    await page.getByRole('button', { name: 'Decline' }).click();
    await expect(page.getByRole('dialog')).toContainText('This voids the signed contract');
    await page.getByRole('button', { name: 'Decline and void contract' }).click();

    await expect(page.getByRole('button', { name: 'Contract Void' })).toBeVisible();
  });

  for (const action of ['Decline', 'Retract offer']) {
    test(`"${action}" does not void a contract that is signed while its sheet is open`, async ({
      hairdresser,
      salon,
      openAppAs,
    }) => {
      const { id, applicationId } = await createOffer(hairdresser, salon);
      const page = await openAppAs(salon.staff, `/applications/${applicationId}`);
      await page.getByRole('button', { name: action }).click();
      await requireSuccess(hairdresser.post(`/contracts/${id}/sign`, buildSignature()));

      await page.getByRole('dialog').getByRole('button', { name: action }).click();

      await expect(page.getByRole('alert')).toContainText('Check its latest status');
      expect((await hairdresser.get(`/contracts/${id}`)).body.status).toBe('signed');
    });
  }
});

test('a salon without applicants is led to its listing', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, '/applicants');

  await page.getByRole('button', { name: 'Check your listing' }).click();

  await expect(page.getByRole('switch', { name: 'Show in search' })).toBeVisible();
});
