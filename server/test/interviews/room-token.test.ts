import { createHmac } from 'node:crypto';
import { expect } from 'vitest';
import { createHairdresser, createSalon } from '../support/builders';
import { createInterview } from '../support/interview-builders';
import { getOutcome, matchRefusal } from '../support/responses';
import { TODAY, toJst } from '../support/test-clock';
import { requestToken, test } from './fixtures';

test.for([
  ['11:49:59', 'room_not_open'],
  ['11:50:00', 'success'],
  ['13:00:00', 'success'],
  ['13:00:01', 'room_closed'],
])(
  'at %s, a token request for a 12:00 interview ends in %s',
  async ([time, expected], { server, salon, hairdresser }) => {
    const interview = await createInterview(hairdresser, salon, toJst(`${TODAY} 12:00`));
    server.clock.setTime(toJst(`${TODAY} ${time}`));

    expect(getOutcome(await requestToken(hairdresser, interview))).toBe(expected);
  },
);

test('a cancelled interview has no token', async ({ salon, interview }) => {
  await salon.staff.post(`/interviews/${interview.id}/cancel`);

  expect(await requestToken(salon.staff, interview)).toMatchObject(
    matchRefusal(403, 'room_closed'),
  );
});

test('no ICE server is configured by default', async ({ hairdresser, interview }) => {
  expect((await requestToken(hairdresser, interview)).body.iceServers).toEqual([]);
});

test('TURN credentials expire three hours after the start', async ({ isolatedServer: server }) => {
  const stunUrls = ['stun:turn.example.com'];
  const turn = { urls: ['turn:turn.example.com'], secret: 'sample secret' };
  Object.assign(server.deps.config, { stunUrls, turn });
  const hairdresser = await createHairdresser(server);
  const interview = await createInterview(hairdresser, await createSalon(server));

  const response = await requestToken(hairdresser, interview);

  const username = `${Date.parse(toJst(`${TODAY} 12:05`)) / 1000}:${hairdresser.id}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  expect(response.body.iceServers).toEqual([
    { urls: stunUrls },
    { urls: turn.urls, username, credential },
  ]);
});
