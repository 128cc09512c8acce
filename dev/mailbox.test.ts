import type { Mail } from '@stylist/server/core/mail/mailer';
import { createTestClock } from '@stylist/server/test/support/test-clock';
import { expect, test } from 'vitest';
import { createMailbox } from './mailbox';
import { toSampleEmail } from './samples/accounts';

const APP_ORIGIN = 'http://localhost:8081';
const MAIL = { from: 'app@example.com', to: 'hanako@example.com', subject: '', html: '', text: '' };

async function getMailboxPage(mails: Partial<Mail>[], host = 'localhost:8025') {
  const { mailer, viewer } = createMailbox(createTestClock(), APP_ORIGIN);
  for (const mail of mails) await mailer.send({ ...MAIL, ...mail });
  return viewer.inject({ url: '/', headers: { host } });
}

test('the newest mail is listed first', async () => {
  const { body } = await getMailboxPage([{ subject: 'Older' }, { subject: 'Newer' }]);

  expect(body).toMatch(/Newer.*Older/s);
});

test.each(['subject', 'to', 'text'])('markup in %s stays text', async (field) => {
  const { body } = await getMailboxPage([{ [field]: '<b>見本</b>' }]);

  expect(body).toContain('&lt;b&gt;見本&lt;/b&gt;');
  expect(body).not.toContain('<b>');
});

test('only URLs of the app become links', async () => {
  const { body } = await getMailboxPage([{ text: `https://example.com/\n${APP_ORIGIN}/bookings` }]);

  expect(body.match(/href="[^"]*"/g)).toEqual([`href="${APP_ORIGIN}/bookings"`]);
});

test('mail to a sample account is discarded', async () => {
  const { body } = await getMailboxPage([{ to: toSampleEmail('omotesando') }]);

  expect(body).toContain('No mail yet');
});

test('a request under another hostname is refused', async () => {
  const { statusCode } = await getMailboxPage([MAIL], 'example.com:8025');

  expect(statusCode).toBe(403);
});
