import { test as baseTest, expect, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/core/logger';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveCode,
  receiveResetCode,
  requestDeletion,
  requestSignIn,
  sendChatMessage,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createColleague, createSalon, signUpUser } from '../support/builders';
import { findTablesContaining } from '../support/database-rows';
import {
  createPopulatedSalon,
  MESSAGES,
  RENTER_BANK,
  RENTER_IDENTITY,
  RENTER_PRIVATE,
  RENTER_RESUME,
  SALON_BANK,
} from '../support/populated-salon';
import { PASSWORD, SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE } from '../support/sample-inputs';
import { startTestServer, type TestServer } from '../support/test-server';

const test = baseTest.extend<{ logLines: string[]; server: TestServer }>({
  logLines: [({}, use) => use([]), { scope: 'file' }],
  server: [
    async ({ logLines }, use) => {
      const log = createLogger('debug', { write: (line) => void logLines.push(line) });
      const server = await startTestServer({ log });
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
});

/** Omits the timestamps and durations, whose digits can equal a code or an account number. */
function parseEntries(logLines: string[]) {
  return logLines.map((line) => ({
    ...JSON.parse(line),
    time: undefined,
    responseTime: undefined,
  }));
}

function findLoggedValues(logLines: string[], values: string[]) {
  const logText = JSON.stringify(parseEntries(logLines));
  return values.filter((value) => logText.includes(value));
}

function listSecurityEvents(logLines: string[], userId: string) {
  return parseEntries(logLines).filter((entry) => entry.securityEvent && entry.userId === userId);
}

test('logs no credential or personal detail, even at the debug level', async ({
  server,
  logLines,
}) => {
  const { staff, renter, calendarToken } = await createPopulatedSalon(server);
  const invitation = await requireSuccess(staff.post('/team/invitations'));
  await requireSuccess(server.anonymous.get(`/calendar-feeds/${calendarToken}/bookings.ics`));
  await server.anonymous.get(`/calendar-feeds/${calendarToken}/mistyped.ics`);
  await server.anonymous.get(`/calendar-feeds/${calendarToken}%/bookings.ics`);
  await server.anonymous.post('/auth/sign-in', `{"password":"${PASSWORD}"`);
  await requireSuccess(
    server.anonymous.post('/auth/refresh', {}, { cookie: `refresh_token=${renter.refreshToken}` }),
  );
  const reset = await receiveResetCode(server, renter.email);
  await requireSuccess(confirmReset(server, { ...reset, birthDate: RENTER_RESUME.birthDate }));

  const credentials = [
    PASSWORD,
    NEW_PASSWORD,
    await renter.getAccessToken(),
    renter.refreshToken,
    calendarToken,
    invitation.code,
    reset.code,
  ];
  const details = [
    RENTER_RESUME,
    RENTER_IDENTITY,
    RENTER_BANK,
    RENTER_PRIVATE,
    SALON_BANK,
    MESSAGES,
  ].flatMap((values) => Object.values(values));
  expect(logLines.join()).toContain('/calendar-feeds/:token/bookings.ics');
  expect(findLoggedValues(logLines, [...credentials, ...details, renter.email])).toEqual([]);
});

test('logs a database error without the row that it quotes', async ({ server, logLines }) => {
  const user = await signUpUser(server, 'hairdresser');
  await server.pool.query(
    'alter table profiles add constraint always_fails check (false) not valid',
  );
  onTestFinished(async () => {
    await server.pool.query('alter table profiles drop constraint always_fails');
  });
  const contractDetails = { ...SAMPLE_CONTRACT_DETAILS, ...RENTER_BANK };

  await user.put('/me/profile', { ...SAMPLE_PROFILE, ...RENTER_RESUME, contractDetails });

  expect(logLines.join()).toContain('always_fails');
  expect(findLoggedValues(logLines, Object.values({ ...RENTER_RESUME, ...RENTER_BANK }))).toEqual(
    [],
  );
});

test('keeps the address that an SMTP error quotes out of the log and the job queue', async ({
  server,
  logLines,
}) => {
  const user = await signUpUser(server, 'hairdresser');
  const send = vi.spyOn(server.deps.mailer, 'send');
  send.mockRejectedValue(new Error(`550 <${user.email}>: No such mailbox`));
  onTestFinished(() => send.mockRestore());
  await requireSuccess(user.post('/me/email/code'));

  await server.runJobs();
  await requireSuccess(requestDeletion(user));

  expect(logLines.join()).toContain('No such mailbox');
  expect(findLoggedValues(logLines, [user.email])).toEqual([]);
  expect(await findTablesContaining(server, user.email)).toEqual([]);
});

test('logs the events of an account with its user id', async ({ server, logLines }) => {
  const user = await signUpUser(server, 'hairdresser');
  await requestSignIn(server, user.email, 'wrong');
  await requestSignIn(server, user.email);
  await user.post('/me/sessions/end', { password: 'wrong' });
  await user.post('/me/sessions/end', { password: PASSWORD });
  const confirmation = await receiveCode(server, user.post('/me/email/code'));
  await user.post('/me/email/confirm', confirmation);
  await user.post('/me/email/confirm', confirmation);
  await user.get('/me/export');
  await user.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD });
  await confirmReset(server, await receiveResetCode(server, user.email));

  expect(listSecurityEvents(logLines, user.id).map(({ securityEvent }) => securityEvent)).toEqual([
    'signed_up',
    'sign_in_failed',
    'signed_in',
    'password_check_failed',
    'sessions_ended',
    'email_confirmed',
    'code_check_failed',
    'account_exported',
    'password_changed',
    'password_reset',
  ]);
});

test('logs the events of a team with both user ids', async ({ server, logLines }) => {
  const salon = await createSalon(server);
  const { id: salonId, staff } = salon;
  const colleague = await createColleague(server, salon);
  await staff.put('/team/owner', { userId: colleague.id, password: PASSWORD });
  await colleague.delete(`/team/members/${staff.id}`);
  await requestDeletion(staff);

  expect(listSecurityEvents(logLines, staff.id).slice(1)).toMatchObject([
    { securityEvent: 'invitation_created', salonId },
    { securityEvent: 'ownership_transferred', salonId, targetUserId: colleague.id },
    { securityEvent: 'account_deleted' },
  ]);
  expect(listSecurityEvents(logLines, colleague.id).slice(1)).toMatchObject([
    { securityEvent: 'member_joined', salonId },
    { securityEvent: 'member_removed', salonId, targetUserId: staff.id },
  ]);
});

test('logs refused access over HTTP and over the socket', async ({ server, logLines }) => {
  const { id: salonId, staff } = await createSalon(server);
  const user = await signUpUser(server, 'hairdresser');

  await user.get('/team');
  await sendChatMessage(server, user, `${salonId}:${staff.id}`);

  expect(listSecurityEvents(logLines, user.id).slice(1)).toMatchObject([
    { securityEvent: 'request_refused', refusalCode: 'wrong_role' },
    { securityEvent: 'request_refused', refusalCode: 'not_found' },
  ]);
});

test('links a failed sign-in to the client address by the request id', async ({
  server,
  logLines,
}) => {
  await requestSignIn(server, 'unknown@example.com', 'wrong', { 'x-forwarded-for': '192.0.2.1' });

  const entries = parseEntries(logLines);
  const { reqId } = entries.find(({ req }) => req?.ip === '192.0.2.1');
  expect(entries).toContainEqual(
    expect.objectContaining({ securityEvent: 'sign_in_failed', reqId }),
  );
});
