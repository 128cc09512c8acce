import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import type { ContractDetails } from '@stylist/domain/profiles/contract-details';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Card } from '../../ui/layout/card';
import { LabeledValue } from '../../ui/layout/section';
import { useProfilesTranslation } from './translations';

export function ContractDetailsView({ details }: { details: ContractDetails }): ReactNode {
  const t = useProfilesTranslation();
  const language = useLanguage();
  return (
    <Card>
      <LabeledValue label={t('details.legalName')} value={details.legalName} />
      <LabeledValue label={t('details.address')} value={details.address} />
      <LabeledValue label={t('details.bankAccount')} value={formatBankAccount(details, language)} />
      {typeof details.invoiceNo === 'string' && (
        <LabeledValue label={t('details.invoiceNo')} value={details.invoiceNo} />
      )}
    </Card>
  );
}
