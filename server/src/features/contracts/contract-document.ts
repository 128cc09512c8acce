import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import { formatFullDate } from '@stylist/domain/text/format';
import { getJstDate, getJstTimeOfDay } from '@stylist/domain/time/jst';
import { createFieldTable, type PdfBlock, type PdfDocument } from '../../core/pdf/document';
import type { SignedContent } from './signed-content';

// A whole line such as `第1条（目的）` or `Article 1 Purpose`. A line with a sentence is body text.
const ARTICLE_HEADING = /^((?:第[\d０-９一二三四五六七八九十]+条|Article \d+\.?)[^。.\n]{0,30})$/m;

function buildTermsBlocks(terms: string): PdfBlock[] {
  // `split` puts the captured headings at the odd indexes.
  const blocks = terms.split(ARTICLE_HEADING).map((part, index) => ({
    type: index % 2 === 1 ? ('subheading' as const) : ('paragraph' as const),
    text: part.replace(/^\n+/, '').trimEnd(),
  }));
  return blocks.filter(({ text }) => text !== '');
}

/** Labels are bilingual because both parties hold the same file, whatever their languages. */
export function buildContractDocument(
  contract: SignedContent & { contentSha256: string },
): PdfDocument {
  const details = contract.detailsSnapshot;
  const signedAt = Date.parse(contract.signedAt);
  const signedDate = formatFullDate(getJstDate(signedAt), 'ja');
  return {
    title: '施設利用契約書',
    subtitle: 'Chair Rental Agreement',
    footer: contract.id,
    blocks: [
      { type: 'heading', text: '甲 サロン / Salon' },
      createFieldTable([
        ['名称 / Name', contract.salonName],
        ['所在地 / Address', contract.salonAddress],
      ]),
      { type: 'heading', text: '乙 美容師 / Hairdresser' },
      createFieldTable([
        ['氏名 / Legal name', details.legalName],
        ['住所 / Address', details.address],
        ['精算口座 / Bank account', formatBankAccount(details, 'ja')],
        ['登録番号 / Reg. number', details.invoiceNo ?? 'なし / None'],
      ]),
      { type: 'heading', text: '契約条項 / Terms' },
      ...buildTermsBlocks(contract.termsSnapshot),
      { type: 'heading', text: '電子署名 / Electronic signature' },
      createFieldTable([
        ['署名 / Signature', contract.signedName],
        ['署名日時 / Signed at', `${signedDate} ${getJstTimeOfDay(signedAt)} JST`],
        ['メール / Email', contract.signerEmail],
        ['契約ID / Contract ID', contract.id],
        ['SHA-256', contract.contentSha256],
      ]),
    ],
  };
}
