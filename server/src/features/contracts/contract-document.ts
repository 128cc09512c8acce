import { parseTerms } from '@stylist/domain/contracts/terms';
import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import { formatFullDate } from '@stylist/domain/text/format';
import { getJstDate, getJstTimeOfDay } from '@stylist/domain/time/jst';
import { createFieldTable, type PdfDocument } from '../../core/pdf/document';
import type { SignedContent } from './signed-content';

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
      ...parseTerms(contract.termsSnapshot),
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
