import { MINUTE_MS } from '@stylist/domain/time/jst';
import { afterEach, describe, expect, vi } from 'vitest';
import { contractPdf } from '../../src/features/contracts/contract-pdf';
import { createSignedContract, requestBooking } from '../support/builders';
import { retryFailedJobs } from '../support/database-state';
import { test, updateSalon } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';
import { SAMPLE_CONTRACT_DETAILS } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';

afterEach(() => {
  vi.restoreAllMocks();
});

function captureErrorLog(server: TestServer) {
  return vi.spyOn(server.deps.log, 'error').mockReturnValue();
}

function listContractMails({ sentMails }: TestServer, recipient: { email: string }) {
  return sentMails.filter(({ to, html }) => to === recipient.email && html.includes('/contracts/'));
}

describe('the PDF job', () => {
  async function runJobsWithFailingRenderer(server: TestServer) {
    captureErrorLog(server);
    const render = vi
      .spyOn(server.deps.pdf, 'render')
      .mockRejectedValue(new Error('render failed'));
    await server.runJobs();
    render.mockRestore();
  }

  test('leaves the contract signed and the PDF pending when it fails', async ({
    server,
    renter,
  }) => {
    await runJobsWithFailingRenderer(server);

    const path = `/contracts/${renter.contractId}`;
    expect((await renter.get(path)).body).toMatchObject({ status: 'signed', pdfUrl: null });
    expect(await renter.get(`${path}/pdf`)).toMatchObject(matchRefusal(409, 'pdf_not_ready'));
    expect(listContractMails(server, renter)).toEqual([]);
  });

  test('produces the PDF on the retry', async ({ server, renter }) => {
    await runJobsWithFailingRenderer(server);

    await retryFailedJobs(server);

    expect((await renter.get(`/contracts/${renter.contractId}/pdf`)).status).toBe(200);
  });

  test('is enqueued again by the sweep when a killed worker holds its lock', async ({
    server,
    renter,
  }) => {
    const path = `/contracts/${renter.contractId}/pdf`;
    await server.pool.query(
      "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed-worker'",
    );
    await server.runJobs();
    expect((await renter.get(path)).status).toBe(409);

    server.clock.advanceBy(2 * MINUTE_MS);
    await server.runCronJobs();
    await server.runJobs();

    expect((await renter.get(path)).status).toBe(200);
  });

  test('sends one mail however often it runs', async ({ server, renter }) => {
    const runJob = () => contractPdf.renderJob.run(server.deps, { id: renter.contractId });

    await Promise.all([runJob(), runJob()]);
    await server.runJobs();

    expect(listContractMails(server, renter)).toHaveLength(1);
  });
});

describe('the contract mail', () => {
  test('reaches each party in their own language', async ({ server, salon, renter }) => {
    await salon.staff.patch('/me', { language: 'en' });

    await server.runJobs();

    expect(listContractMails(server, renter)).toMatchObject([
      { subject: expect.stringContaining('契約締結') },
    ]);
    expect(listContractMails(server, salon.staff)).toMatchObject([
      { subject: expect.stringContaining('Contract signed') },
    ]);
  });

  test('links to the app and contains no bank details', async ({ server, renter }) => {
    await server.runJobs();

    const [mail] = listContractMails(server, renter);
    expect(mail.html).toContain(`href="${server.origin}/contracts/${renter.contractId}/pdf"`);
    expect(JSON.stringify(mail)).not.toContain(SAMPLE_CONTRACT_DETAILS.accountNo);
  });

  test('escapes names in the HTML part only', async ({ server, salon, hairdresser }) => {
    await updateSalon(salon, { name: '<b>Cut & Color</b>' });
    await createSignedContract(hairdresser, salon, { legalName: '<i>見本</i>' });

    await server.runJobs();

    const [{ html, text }] = listContractMails(server, hairdresser);
    expect(html).toContain('&lt;b&gt;Cut &amp; Color&lt;/b&gt;');
    expect(html).not.toMatch(/<[bi]>/);
    expect(text).toContain('<b>Cut & Color</b>');
  });

  test('logs a failure, which blocks neither the PDF nor a booking', async ({
    server,
    salon,
    renter,
  }) => {
    const errorLog = captureErrorLog(server);
    vi.spyOn(server.deps.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));

    await server.runJobs();

    expect(errorLog).toHaveBeenCalledWith(
      expect.anything(),
      expect.stringContaining('SMTP is down'),
    );
    expect((await renter.get(`/contracts/${renter.contractId}/pdf`)).status).toBe(200);
    expect((await requestBooking(renter, salon.seatId, '2027-01-08 10:00')).status).toBe(201);
  });

  test('is retried after a failure', async ({ server, renter }) => {
    captureErrorLog(server);
    const send = vi.spyOn(server.deps.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
    await server.runJobs();
    send.mockRestore();

    await retryFailedJobs(server);

    expect(listContractMails(server, renter)).toHaveLength(1);
  });
});
