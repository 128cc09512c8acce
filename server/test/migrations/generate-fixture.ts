// Writes the dump that `upgrade.test.ts` migrates. Once released, that dump must not be replaced.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { MESSAGE_MAX_LENGTH } from '@stylist/domain/chat/schema';
import { addDays } from '@stylist/domain/time/jst';
import { createPostgresRateLimiter } from '../../src/adapters/postgres-rate-limiter';
import { requireSuccess } from '../support/api-client';
import { createBooking, createHairdresser, createRenter } from '../support/builders';
import { sendMessages } from '../support/chat';
import createTemplateDatabase from '../support/create-template-database';
import { createInterview } from '../support/interview-builders';
import { PASSWORD } from '../support/sample-inputs';
import {
  createSampleRecords,
  listReadPaths,
  readResponses,
  type SampleRecords,
} from '../support/sample-records';
import { connectSocket } from '../support/socket-client';
import { TODAY } from '../support/test-clock';
import { startTestServer, type TestServer } from '../support/test-server';
import { countRowsByTable, writeFixture } from './fixture-file';

/** Adds the kinds of record that `createSampleRecords` does not create. */
async function addRemainingRecords(server: TestServer, records: SampleRecords) {
  const { owner, colleague, renter, ids, date } = records;
  const salon = { id: ids.salons[0], staff: owner };
  const closedDate = addDays(date, 1);
  const cancelledBooking = await createBooking(renter, ids.seats[1], `${date} 15:00`);
  const formerRenter = await createRenter(server, salon, { name: '見本 次郎' });
  const reportedPairId = `${salon.id}:${formerRenter.id}`;

  for (const [user, method, path, body] of [
    [owner, 'PUT', '/me/device', { pushToken: 'ExpoPushToken[sample]', platform: 'ios' }],
    [renter, 'PATCH', `/bookings/${ids.bookings[0]}`, { slots: 6 }],
    [renter, 'PUT', `/bookings/${ids.bookings[0]}/memo`, { memo: 'カットとカラー' }],
    [renter, 'POST', `/bookings/${cancelledBooking.id}/cancel`],
    [renter, 'POST', '/me/email/code'],
    [owner, 'PUT', `/roster/${renter.id}`, { licenceSeenOn: TODAY, noticeFiledOn: null }],
    [
      owner,
      'PUT',
      `/salons/${salon.id}/exceptions`,
      { firstDate: closedDate, lastDate: closedDate, hours: null },
    ],
    [owner, 'POST', '/reports', { pairId: reportedPairId, category: 'spam', details: '見本' }],
    [formerRenter, 'DELETE', '/me', { password: PASSWORD }],
  ]) {
    await requireSuccess(user.send(method, path, body, { 'idempotency-key': randomUUID() }));
  }
  // This message is too large for NOTIFY, so it is also stored as an oversized event.
  await sendMessages(server, owner, ids.threads[0], ['𠮷'.repeat(MESSAGE_MAX_LENGTH)]);
  await createPostgresRateLimiter(server.pool).consume('uploadPerUser', renter.id);

  const candidate = await createHairdresser(server);
  const interview = await createInterview(candidate, salon);
  const { roomName, roomToken } = await requireSuccess(
    candidate.post(`/interviews/${interview.id}/token`),
  );
  const client = await connectSocket(server, candidate);
  await client.sendRequest('join_room', { roomName, roomToken, peerId: randomUUID() });
  await requireSuccess(owner.put(`/blocked-contacts/${ids.threads[0]}`));

  await server.runJobs();
  // The job that mails this security alert stays in the queue.
  const passwords = { password: PASSWORD, newPassword: `new ${PASSWORD}` };
  await requireSuccess(colleague.put('/me/password', passwords));
}

/** Returns plain SQL without COPY or psql meta-commands, so that `pg` alone can load it. */
function dumpDatabase(databaseUrl: string) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

const dropTemplate = await createTemplateDatabase();
const server = await startTestServer({ config: { publicUrl: 'https://example.com' } });
try {
  const records = await createSampleRecords(server);
  await addRemainingRecords(server, records);
  const rowCounts = await countRowsByTable(server);
  const emptyTables = Object.keys(rowCounts).filter((name) => rowCounts[name] === 0);
  assert.deepEqual(emptyTables, []);

  const users = [];
  for (const [role, paths] of Object.entries(listReadPaths(records))) {
    const { email, refreshToken } = records[role];
    users.push({ email, refreshToken, responses: await readResponses(records[role], paths) });
  }
  await writeFixture({ dump: dumpDatabase(server.databaseUrl), users, rowCounts });
} finally {
  await server.stop();
  await dropTemplate();
}
