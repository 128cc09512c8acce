import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { createSignedContract } from '../support/builders';
import { test } from '../support/rental-fixtures';

const USERNAME = 'mailer@example.com';
const SMTP_PASSWORD = 'p@ss:word/1';
const UNKNOWN_RECIPIENT = 'unknown@example.com';

const MAIL = {
  from: '見本予約 <no-reply@example.com>',
  to: 'mihon@example.com',
  subject: '【契約締結】髙﨑 𠮷子 様',
  html: '<p>髙﨑 𠮷子 様</p>',
  text: '髙﨑 𠮷子 様',
};

/** Starts an SMTP server on loopback that requires a login and does not offer STARTTLS. */
async function startSmtpServer() {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === SMTP_PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid login'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === UNKNOWN_RECIPIENT ? new Error('No such mailbox') : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, mail: await simpleParser(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));

  const credentials = [USERNAME, SMTP_PASSWORD].map(encodeURIComponent).join(':');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://${credentials}@127.0.0.1:${port}`, deliveries };
}

test('delivers Japanese headers and both body parts intact', async () => {
  const { url, deliveries } = await startSmtpServer();

  await createSmtpMailer(url).send(MAIL);

  expect(deliveries).toMatchObject([
    {
      recipients: [MAIL.to],
      mail: {
        from: { value: [{ name: '見本予約', address: 'no-reply@example.com' }] },
        subject: MAIL.subject,
        html: MAIL.html,
        text: MAIL.text,
      },
    },
  ]);
});

test('rejects when the server refuses the recipient, so that the job is retried', async () => {
  const { url } = await startSmtpServer();

  const sending = createSmtpMailer(url).send({ ...MAIL, to: UNKNOWN_RECIPIENT });

  await expect(sending).rejects.toThrow('No such mailbox');
});

test('sends nothing in plain text when TLS is required', async () => {
  const { url, deliveries } = await startSmtpServer();

  await expect(createSmtpMailer(`${url}?requireTLS=true`).send(MAIL)).rejects.toThrow('STARTTLS');

  expect(deliveries).toEqual([]);
});

test('delivers the link of a signed contract to both parties', async ({
  server,
  salon,
  hairdresser,
}) => {
  const { url, deliveries } = await startSmtpServer();
  server.deps.mailer = createSmtpMailer(url);
  const { id } = await createSignedContract(hairdresser, salon);

  await server.runJobs();

  const recipients = deliveries
    .filter(({ mail }) => mail.text?.includes(`/contracts/${id}/pdf`))
    .flatMap((delivery) => delivery.recipients);
  expect(recipients.sort()).toEqual([hairdresser.email, salon.staff.email].sort());
});
