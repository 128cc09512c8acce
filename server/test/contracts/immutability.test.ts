import { expect } from 'vitest';
import { createOffer, createRenter, createSalon } from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';

// SQLSTATE class 23.
const INTEGRITY_VIOLATION = { code: expect.stringMatching(/^23/) };

const test = rentalTest.extend<{ renderedContractId: string }>({
  renderedContractId: [
    async ({ fileServer }, use) => {
      const { contractId } = await createRenter(fileServer, await createSalon(fileServer));
      await fileServer.runJobs();
      await use(contractId);
    },
    { scope: 'file' },
  ],
});

test.for([
  "update contracts set terms_snapshot = 'edited'",
  "update contracts set details_snapshot = '{}'",
  "update contracts set signed_name = 'edited'",
  "update contracts set signer_email = 'edited@example.com'",
  "update contracts set signed_at = signed_at + interval '1 second'",
  "update contracts set content_sha256 = 'edited'",
  "update contracts set salon_name = 'edited'",
  "update contracts set salon_address = 'edited'",
  "update contracts set status = 'offered'",
  'update contracts set pdf_file_id = null',
  'delete from contracts',
])(
  'the database refuses `%s` on a signed contract',
  async (statement, { server, renderedContractId }) => {
    const query = server.pool.query(`${statement} where id = $1`, [renderedContractId]);

    await expect(query).rejects.toMatchObject(INTEGRITY_VIOLATION);
  },
);

test('the database refuses to edit the terms of an offer', async ({
  server,
  salon,
  hairdresser,
}) => {
  const { id } = await createOffer(hairdresser, salon);

  const query = server.pool.query("update contracts set terms_snapshot = 'edited' where id = $1", [
    id,
  ]);

  await expect(query).rejects.toMatchObject(INTEGRITY_VIOLATION);
});

test('the database refuses to restore a void contract', async ({ server, salon, renter }) => {
  await salon.staff.post(`/contracts/${renter.contractId}/void`);

  const query = server.pool.query(
    "update contracts set status = 'signed', voided_at = null where id = $1",
    [renter.contractId],
  );

  await expect(query).rejects.toMatchObject(INTEGRITY_VIOLATION);
});
