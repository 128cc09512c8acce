import ICAL from 'ical.js';
import { expect } from 'vitest';
import { TODAY, toJst } from '../support/test-clock';
import { test, TOMORROW_INPUT } from './fixtures';

async function deliverLatestMail(server, recipient) {
  await server.runJobs();
  return server.sentMails.findLast(({ to }) => to === recipient.email);
}

function parseCalendarEntry(mail) {
  const calendar = new ICAL.Component(ICAL.parse(mail.icalEvent.content));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  return {
    method: calendar.getFirstPropertyValue('method'),
    status: event.component.getFirstPropertyValue('status'),
    url: event.component.getFirstPropertyValue('url'),
    uid: event.uid,
    sequence: event.sequence,
    start: event.startDate.toJSDate(),
    durationMin: event.duration.toSeconds() / 60,
  };
}

test('the invitation states the time in JST', async ({ server, hairdresser, interview }) => {
  const mail = await deliverLatestMail(server, hairdresser);

  expect(mail.text).toContain('9:05–9:35（日本時間）');
  expect(mail.text).toContain(`/applications/${interview.applicationId}`);
});

test('the invitation carries a calendar entry that links to the room', async ({
  server,
  hairdresser,
  interview,
}) => {
  expect(parseCalendarEntry(await deliverLatestMail(server, hairdresser))).toEqual({
    method: 'REQUEST',
    status: 'CONFIRMED',
    url: `${server.origin}/interviews/${interview.id}`,
    uid: interview.id,
    sequence: 0,
    start: new Date(toJst(`${TODAY} 09:05`)),
    durationMin: 30,
  });
});

test('moving sends the same UID with a higher sequence', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);

  expect(parseCalendarEntry(await deliverLatestMail(server, hairdresser))).toMatchObject({
    uid: interview.id,
    sequence: 1,
    start: new Date(TOMORROW_INPUT.startAt),
    durationMin: 45,
  });
});

test('cancelling cancels the same UID', async ({ server, salon, hairdresser, interview }) => {
  await salon.staff.post(`/interviews/${interview.id}/cancel`);

  expect(parseCalendarEntry(await deliverLatestMail(server, hairdresser))).toMatchObject({
    method: 'CANCEL',
    status: 'CANCELLED',
    uid: interview.id,
    sequence: 1,
  });
});
