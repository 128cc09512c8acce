import type { Contract } from '@stylist/domain/contracts/schema';
import { formatFullDate, formatTime } from '@stylist/domain/text/format';
import { getJstDate, type Instant } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Notice } from '../../ui/feedback/notice';
import { Card, CardList } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { LabeledValue, Section } from '../../ui/layout/section';
import { ContractDetailsView } from '../profiles/contract-details-view';
import { BookSeatButton } from './book-seat-button';
import { CONTRACT_STATUS_TONES, ContractPdfRow } from './contract-rows';
import { ContractTermsSection } from './contract-terms-section';
import { useContractsTranslation } from './translations';
import { VoidContractRow } from './void-contract-row';

interface ContractRecordScreenProps {
  contract: Contract;
  onRefresh: () => Promise<unknown>;
}

/** A contract that the viewer cannot sign: it is signed or void, or the viewer offered it. */
export function ContractRecordScreen({
  contract,
  onRefresh,
}: ContractRecordScreenProps): ReactNode {
  const t = useContractsTranslation();
  const { role } = useCurrentUser();
  const { id, status, salonId, detailsSnapshot } = contract;
  const wasSigned = contract.signedAt !== null;
  const summaryKey = status === 'void' && !wasSigned ? 'voidOffer' : status;

  return (
    <Screen
      title={t('title')}
      subtitle={contract.salonName}
      onRefresh={onRefresh}
      footer={role === 'hairdresser' && status === 'signed' && <BookSeatButton salonId={salonId} />}
    >
      <Notice tone={CONTRACT_STATUS_TONES[status]} message={t(`summary.${summaryKey}`)} />
      {wasSigned && (
        <CardList>
          <ContractPdfRow contractId={id} />
        </CardList>
      )}
      <AuditSection contract={contract} />
      {detailsSnapshot && (
        <Section title={t('record.details')}>
          <ContractDetailsView details={detailsSnapshot} />
        </Section>
      )}
      <ContractTermsSection contract={contract} />
      {status !== 'void' && (
        <CardList>
          <VoidContractRow contractId={id} status={status} />
        </CardList>
      )}
    </Screen>
  );
}

function AuditSection({ contract }: { contract: Contract }): ReactNode {
  const t = useContractsTranslation();
  const language = useLanguage();

  function formatInstant(instant: Instant): string {
    const time = Date.parse(instant);
    return t('record.instant', {
      date: formatFullDate(getJstDate(time), language),
      time: formatTime(time),
    });
  }

  const entries = [
    ['signedName', contract.signedName],
    ['signerEmail', contract.signerEmail],
    ['offeredAt', formatInstant(contract.offeredAt)],
    ['signedAt', contract.signedAt && formatInstant(contract.signedAt)],
    ['voidedAt', contract.voidedAt && formatInstant(contract.voidedAt)],
    ['id', contract.id],
  ] as const;
  return (
    <Section title={t('record.title')}>
      <Card>
        {entries.map(
          ([key, value]) =>
            value !== null && <LabeledValue key={key} label={t(`record.${key}`)} value={value} />,
        )}
      </Card>
    </Section>
  );
}
