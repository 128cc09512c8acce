import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { buildSignature } from '../support/builders';
import { countOutcomes, matchFieldError, matchRefusal } from '../support/responses';
import { TEST_START, TODAY, toJst } from '../support/test-clock';
import { joinRoom, listNotificationKinds, test, TOMORROW_INPUT } from './fixtures';

const getApplication = (user, { applicationId }) =>
  requireSuccess(user.get(`/applications/${applicationId}`));

test('moving changes the time of the same interview', async ({ salon, hairdresser, interview }) => {
  await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);

  expect((await getApplication(hairdresser, interview)).interview).toEqual({
    ...interview,
    ...TOMORROW_INPUT,
  });
});

test('moving into the past is refused', async ({ salon, interview }) => {
  const response = await salon.staff.patch(`/interviews/${interview.id}`, {
    startAt: TEST_START,
    durationMin: 30,
  });

  expect(response).toMatchObject(matchFieldError('startAt', 'time_in_past'));
});

test('the hairdresser is notified of each change', async ({ salon, hairdresser, interview }) => {
  await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);
  await salon.staff.post(`/interviews/${interview.id}/cancel`);

  expect(await listNotificationKinds(hairdresser)).toEqual([
    'interview_cancelled',
    'interview_moved',
    'interview_scheduled',
  ]);
});

test('cancelling returns the application to sent', async ({ salon, interview }) => {
  await salon.staff.post(`/interviews/${interview.id}/cancel`);

  expect(await getApplication(salon.staff, interview)).toMatchObject({
    status: 'sent',
    interview: { status: 'cancelled' },
  });
});

test('cancelling keeps an offer', async ({ salon, interview }) => {
  await salon.staff.post(`/applications/${interview.applicationId}/contract`);

  await requireSuccess(salon.staff.post(`/interviews/${interview.id}/cancel`));

  expect((await getApplication(salon.staff, interview)).status).toBe('offered');
});

test('voiding an offer returns to an interview that is still ahead', async ({
  salon,
  interview,
}) => {
  const offer = await requireSuccess(
    salon.staff.post(`/applications/${interview.applicationId}/contract`),
  );

  await requireSuccess(salon.staff.post(`/contracts/${offer.id}/void`, {}));

  expect((await getApplication(salon.staff, interview)).status).toBe('interview_scheduled');
});

test('voiding a signed contract cancels an interview that is still ahead', async ({
  salon,
  hairdresser,
  interview,
}) => {
  const { id } = await requireSuccess(
    salon.staff.post(`/applications/${interview.applicationId}/contract`),
  );
  await requireSuccess(hairdresser.post(`/contracts/${id}/sign`, buildSignature()));

  await requireSuccess(salon.staff.post(`/contracts/${id}/void`));

  expect((await getApplication(hairdresser, interview)).interview.status).toBe('cancelled');
});

test('two simultaneous cancellations cancel once', async ({ salon, interview }) => {
  const path = `/interviews/${interview.id}/cancel`;

  const responses = await Promise.all([salon.staff.post(path), salon.staff.post(path)]);

  expect(countOutcomes(responses)).toEqual({ success: 1, interview_status_conflict: 1 });
});

test.for(['decline', 'withdraw'])(
  '%s cancels a pending interview',
  async (action, { salon, hairdresser, interview }) => {
    const user = action === 'decline' ? salon.staff : hairdresser;

    await user.post(`/applications/${interview.applicationId}/${action}`, {});

    expect((await getApplication(user, interview)).interview.status).toBe('cancelled');
  },
);

test('declining after both have met marks the interview done', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  await joinRoom(server, hairdresser, interview);
  await joinRoom(server, salon.staff, interview);

  await salon.staff.post(`/applications/${interview.applicationId}/decline`, {});

  expect((await getApplication(hairdresser, interview)).interview.status).toBe('done');
});

test('an interview is done once its room has closed', async ({
  server,
  hairdresser,
  interview,
}) => {
  server.clock.setTime(toJst(`${TODAY} 10:05:01`));

  expect((await hairdresser.get(`/interviews/${interview.id}`)).body.status).toBe('done');
});

test('an interview that is done cannot be moved', async ({ server, salon, interview }) => {
  server.clock.setTime(toJst(`${TODAY} 10:05:01`));

  const response = await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);

  expect(response).toMatchObject(matchRefusal(409, 'interview_status_conflict'));
});
