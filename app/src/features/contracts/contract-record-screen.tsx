import type { Contract } from '@stylist/domain/contracts/schema';
import { formatFullDate, formatTime } from '@stylist/domain/text/format';
import { getJstDate, type Instant } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Card, CardList } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { LabeledValue, Section } from '../../ui/layout/section';
import { ContractDetailsView } from '../profiles/contract-details-view';
import { BookSeatButton } from './book-seat-button';
import { ContractStatusCard } from './contract-status-card';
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

  return (
    <Screen
      title={t('title')}
      subtitle={role === 'hairdresser' ? contract.salonName : detailsSnapshot?.legalName}
      onRefresh={onRefresh}
      footer={role === 'hairdresser' && status === 'signed' && <BookSeatButton salonId={salonId} />}
    >
      <ContractStatusCard contract={contract} />
      {detailsSnapshot && (
        <Section title={t('record.details')}>
          <ContractDetailsView details={detailsSnapshot} />
        </Section>
      )}
      <ContractTermsSection contract={contract} />
      <AuditSection contract={contract} />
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
