import { expect } from 'vitest';
import { createInterview } from '../support/interview-builders';
import { toJst, TOMORROW } from '../support/test-clock';
import { listNotificationKinds, test, TOMORROW_INPUT } from './fixtures';

async function countReminders(user) {
  const kinds = await listNotificationKinds(user);
  return kinds.filter((kind) => kind === 'interview_room_opened').length;
}

test.for([
  ['13:56:59', 0],
  ['13:57:00', 1],
])(
  'at %s, each side of a 14:07 interview has %i reminders',
  async ([time, expected], { server, salon, hairdresser }) => {
    await createInterview(hairdresser, salon, TOMORROW_INPUT.startAt);
    server.clock.setTime(toJst(`${TOMORROW} ${time}`));

    await server.runCronJobs();

    expect(await countReminders(hairdresser)).toBe(expected);
    expect(await countReminders(salon.staff)).toBe(expected);
  },
);

test('two simultaneous runs remind once', async ({ server, salon, hairdresser }) => {
  await createInterview(hairdresser, salon);

  await Promise.all([server.runCronJobs(), server.runCronJobs()]);

  expect(await countReminders(hairdresser)).toBe(1);
});

test('a moved interview gets a new reminder', async ({ server, salon, hairdresser, interview }) => {
  await server.runCronJobs();
  await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);
  server.clock.setTime(TOMORROW_INPUT.startAt);

  await server.runCronJobs();

  expect(await countReminders(hairdresser)).toBe(2);
});

test('a cancelled interview gets no reminder', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  await salon.staff.post(`/interviews/${interview.id}/cancel`);

  await server.runCronJobs();

  expect(await countReminders(hairdresser)).toBe(0);
});
