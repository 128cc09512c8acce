import { expect } from '@playwright/test';
import { MINUTE_MS } from '@stylist/domain/time/jst';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import {
  createHairdresser,
  createOffer,
  createSalon,
  createSignedContract,
} from '@stylist/server/test/support/builders';
import { SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import { expectContractPdf, submitSignature } from './support/contract-screens';
import { submitSignIn } from './support/fixtures';
import { test } from './support/party-fixtures';

const SIGNED_NOTICE = 'This contract is signed';
const NEW_ADDRESS = '大阪府大阪市見本町7-8-9';

test.describe('signing a second contract', () => {
  let contractPath: string;

  test.beforeEach(async ({ server, hairdresser, salon }) => {
    await createSignedContract(hairdresser, await createSalon(server));
    contractPath = `/contracts/${(await createOffer(hairdresser, salon)).id}`;
  });

  for (const { saveDetails, expectedAddress } of [
    { saveDetails: false, expectedAddress: SAMPLE_CONTRACT_DETAILS.address },
    { saveDetails: true, expectedAddress: NEW_ADDRESS },
  ]) {
    test(`edited details are ${saveDetails ? 'saved on request' : 'not saved by default'}`, async ({
      hairdresser,
      openAppAs,
    }) => {
      const page = await openAppAs(hairdresser, contractPath);
      await page.getByLabel('Address').fill(NEW_ADDRESS);
      if (saveDetails) await page.getByRole('checkbox', { name: 'Save these details' }).check();

      await submitSignature(page);

      await expect(page.getByText(NEW_ADDRESS)).toBeVisible();
      const { contractDetails } = await requireSuccess(hairdresser.get('/me/profile'));
      expect(contractDetails.address).toBe(expectedAddress);
    });
  }

  test('the agreement is required', async ({ hairdresser, openAppAs }) => {
    const page = await openAppAs(hairdresser, contractPath);

    await page.getByRole('button', { name: 'Sign contract' }).click();

    await expect(page.getByText('You need to agree to the terms to sign')).toBeInViewport();
  });

  test('a signature that differs from the legal name is refused', async ({
    hairdresser,
    openAppAs,
  }) => {
    const page = await openAppAs(hairdresser, contractPath);

    await submitSignature(page, '見本 太郎');

    await expect(page.getByRole('alert')).toContainText('Type your legal name');
    await expect(page.getByLabel('Signature')).toBeFocused();
  });

  test('a failed signature is retried with the same idempotency key', async ({
    hairdresser,
    openAppAs,
  }) => {
    const page = await openAppAs(hairdresser, contractPath);
    const keys: string[] = [];
    await page.route('**/contracts/*/sign', (route) => {
      keys.push(route.request().headers()['idempotency-key']);
      return keys.length === 1 ? route.abort() : route.continue();
    });

    await submitSignature(page);
    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
    await page.getByRole('button', { name: 'Sign contract' }).click();

    await expect(page.getByText(SIGNED_NOTICE)).toBeVisible();
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('a signature whose response is lost still leads to the signed record', async ({
    hairdresser,
    openAppAs,
  }) => {
    const page = await openAppAs(hairdresser, contractPath);
    await page.route('**/contracts/*/sign', (route) => route.fetch().then(() => route.abort()));

    await submitSignature(page);

    await expect(page.getByText(SIGNED_NOTICE)).toBeVisible();
  });

  test('leaving with edited details asks first', async ({ hairdresser, openAppAs }) => {
    const page = await openAppAs(hairdresser, contractPath);
    await page.getByLabel('Address').fill(NEW_ADDRESS);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('Address')).toHaveValue(NEW_ADDRESS);
  });
});

for (const party of ['hairdresser', 'staff']) {
  test(`a contract ended by the ${party} keeps its PDF`, async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const { id } = await createSignedContract(hairdresser, salon);
    const page = await openAppAs(party === 'staff' ? salon.staff : hairdresser, `/contracts/${id}`);

    await page.getByRole('button', { name: 'End contract' }).click();
    await expect(page.getByRole('dialog')).toContainText(
      'Existing bookings and the signed PDF stay',
    );
    await page.getByRole('dialog').getByRole('button', { name: 'End contract' }).click();

    await expect(page.getByText('This contract has ended')).toBeVisible();
    await page.getByRole('button', { name: 'Open the signed PDF' }).click();
    await expectContractPdf(page);
  });
}

test.describe('PDF', () => {
  test('the emailed link opens it after sign-in', async ({
    server,
    hairdresser,
    salon,
    openApp,
  }) => {
    await createSignedContract(hairdresser, salon);
    const findLink = () =>
      server.sentMails
        .find(({ to, subject }) => to === hairdresser.email && subject.includes(salon.name))
        ?.text.match(/http\S+/)?.[0];
    await expect.poll(findLink).toBeDefined();
    const page = await openApp(findLink());

    await submitSignIn(page, hairdresser.email);

    await expectContractPdf(page);
  });

  test('another hairdresser cannot open it', async ({ server, hairdresser, salon, openAppAs }) => {
    const { id } = await createSignedContract(hairdresser, salon);

    const page = await openAppAs(await createHairdresser(server), `/contracts/${id}/pdf`);

    await expect(page.getByText('We couldn’t find this')).toBeVisible();
  });

  test('it is shown as being prepared until a failed render is retried', async ({
    server,
    hairdresser,
    salon,
    openAppAs,
  }) => {
    const renderer = server.deps.pdf;
    let failureCount = 0;
    server.deps.pdf = {
      render() {
        failureCount += 1;
        return Promise.reject(new Error('Simulated render failure'));
      },
    };
    const { id } = await createSignedContract(hairdresser, salon);
    await expect.poll(() => failureCount).toBeGreaterThan(0);
    const page = await openAppAs(hairdresser, `/contracts/${id}/pdf`);
    await expect(page.getByText('The PDF is being prepared')).toBeVisible();

    server.deps.pdf = renderer;
    // The sweep enqueues the job again, so the test does not depend on the queue's back-off.
    server.clock.advanceBy(2 * MINUTE_MS);
    await server.runCronJobs();

    await expectContractPdf(page);
  });
});
