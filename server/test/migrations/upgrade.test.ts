import pg from 'pg';
import { test as baseTest, expect, vi } from 'vitest';
import { migrateDatabase } from '../../src/core/db/migrate';
import { createTemporaryDatabase } from '../../tools/local-postgres';
import { createApiClient, requireSuccess } from '../support/api-client';
import { PASSWORD } from '../support/sample-inputs';
import { createSampleRecords, readResponses } from '../support/sample-records';
import { startTestServer, type TestServer } from '../support/test-server';
import { countRowsByTable, readFixture } from './fixture-file';

const fixture = await readFixture();

const test = baseTest.extend<{ upgradedDatabaseName: string; server: TestServer }>({
  upgradedDatabaseName: [
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      const client = new pg.Client(database.url);
      await client.connect();
      await client.query(fixture.dump).finally(() => client.end());
      await migrateDatabase(database.url);
      await use(database.name);
      await database.drop();
    },
    { scope: 'file' },
  ],
  async server({ upgradedDatabaseName }, use) {
    vi.stubEnv('TEST_TEMPLATE_DATABASE', upgradedDatabaseName);
    const config = { publicUrl: 'https://example.com' };
    const server = await startTestServer({ config }).finally(() => vi.unstubAllEnvs());
    await use(server);
    await server.stop();
  },
});

test('every table keeps its rows', async ({ server }) => {
  expect(await countRowsByTable(server)).toMatchObject(fixture.rowCounts);
});

test('existing sessions read the same records, photos and PDFs', async ({ server }) => {
  for (const { refreshToken, responses } of fixture.users) {
    const grant = await requireSuccess(server.anonymous.post('/auth/refresh', { refreshToken }));
    const client = createApiClient(server.origin, () => grant.accessToken);

    expect(await readResponses(client, Object.keys(responses))).toMatchObject(responses);
  }
});

test('an existing password signs in', async ({ server }) => {
  const credentials = { email: fixture.users[0].email, password: PASSWORD };

  expect((await server.anonymous.post('/auth/sign-in', credentials)).status).toBe(200);
});

test('a job that was enqueued before the upgrade runs', async ({ server }) => {
  await server.runJobs();

  expect(server.sentMails).toHaveLength(1);
});

test('new records can be created beside the existing ones', async ({ server }) => {
  await createSampleRecords(server);

  expect((await countRowsByTable(server)).invoices).toBe(fixture.rowCounts.invoices + 1);
});
