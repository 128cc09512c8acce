import { getJstDate, getJstTimeOfDay, type EpochMs } from '@stylist/domain/time/jst';
import type { Clock } from '@stylist/server/core/deps';
import type { Mail, Mailer } from '@stylist/server/core/mail/mailer';
import { htmlEscape } from 'escape-goat';
import { fastify, type FastifyInstance } from 'fastify';
import { isSampleEmail } from './samples/accounts';
import { isLoopbackHost } from './settings';

export interface Mailbox {
  mailer: Mailer;
  /** Serves the received mail as one page. It has no sign-in, so it must listen on loopback. */
  viewer: FastifyInstance;
}

interface ReceivedMail extends Mail {
  receivedAt: EpochMs;
}

const PAGE_HEAD = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Development mailbox</title>
<style>
  body { font: 16px/1.7 system-ui, sans-serif; margin: 0 auto; max-width: 720px; padding: 16px }
  article { border: 1px solid #8886; border-radius: 16px; margin: 16px 0; padding: 16px 20px }
  article { overflow-wrap: anywhere }
  h1 { font-size: 24px }
  h2 { font-size: 17px; margin: 0 }
  pre { font: inherit; margin: 12px 0 0; white-space: pre-wrap }
</style>
<h1>Development mailbox</h1>`;

function renderMail(mail: ReceivedMail, appOrigin: string): string {
  const lines = mail.text
    .split('\n')
    .map((line) =>
      line.startsWith(`${appOrigin}/`)
        ? htmlEscape`<a href="${line}">${line}</a>`
        : htmlEscape(line),
    );
  const header = htmlEscape`<h2>${mail.subject}</h2>
    <small>To ${mail.to} · ${getJstDate(mail.receivedAt)} ${getJstTimeOfDay(mail.receivedAt)} JST</small>`;
  return `<article>${header}<pre>${lines.join('\n')}</pre></article>`;
}

/** Keeps mail in memory instead of sending it. Only URLs below `appOrigin` become links. */
export function createMailbox(clock: Clock, appOrigin: string): Mailbox {
  const mails: ReceivedMail[] = [];

  const viewer = fastify({ forceCloseConnections: true });
  viewer.get('/', (request, reply) => {
    // Mail holds one-time codes, which another site could otherwise read by DNS rebinding.
    if (!isLoopbackHost(request.hostname)) return reply.code(403).send();
    const articles = mails.map((mail) => renderMail(mail, appOrigin)).join('');
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(
        PAGE_HEAD + (articles || '<p>No mail yet. Sign a contract, then reload this page.</p>'),
      );
  });

  return {
    viewer,
    mailer: {
      send(mail) {
        // Mail about the sample contracts would outnumber the developer's own.
        if (!isSampleEmail(mail.to)) mails.unshift({ ...mail, receivedAt: clock.now() });
        return Promise.resolve();
      },
    },
  };
}
