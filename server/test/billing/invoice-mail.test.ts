import { expect } from 'vitest';
import { cancelInvoice, issueInvoices, setInvoicePaid } from '../support/billing-builders';
import { buildAdjustments, test } from './fixtures';

test.for([
  { adjustmentYen: 800, expected: '2027年1月25日までに ¥800 をお振り込みください。' },
  { adjustmentYen: 0, expected: 'お振り込みは不要です。' },
  { adjustmentYen: -500, expected: 'お振り込みは不要です。差額の ¥500 はサロンから返金されます。' },
])(
  'the mail for a paid invoice corrected by $adjustmentYen yen states the balance',
  async ({ adjustmentYen, expected }, { server, salon, renter, invoice }) => {
    await renter.patch('/me', { language: 'ja' });
    await setInvoicePaid(salon, invoice.id);
    await cancelInvoice(salon, invoice.id);

    const [replacement] = await issueInvoices(salon, buildAdjustments(renter, adjustmentYen));
    await server.runJobs();

    const mail = server.sentMails.find(({ text }) => text.includes(replacement.id));
    expect(mail?.text.split('\n')).toContain(expected);
  },
);
