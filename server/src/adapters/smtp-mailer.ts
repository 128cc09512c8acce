import { createTransport } from 'nodemailer';
import type { Mailer } from '../core/mail/mailer';

const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);
// nodemailer's defaults reach 10 minutes, which would occupy a job worker for that long.
const TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string): Mailer {
  // Given a URL, nodemailer reads its options from the query string only.
  const url = new URL(smtpUrl);
  const defaults = {
    // Without `requireTLS`, nodemailer sends credentials in plain text if STARTTLS is not offered.
    requireTLS: !LOOPBACK_HOSTNAMES.has(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
