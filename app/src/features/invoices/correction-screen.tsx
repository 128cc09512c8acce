import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import { formatMonth } from '@stylist/domain/text/format';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { QueryScreen } from '../../ui/layout/query-screen';
import { DraftsScreen } from './drafts-screen';
import { useIssuingTranslation } from './issuing-translations';
import { useInvoice } from './queries';

/** Reissues a cancelled invoice, and leads to the replacement as soon as anyone has issued it. */
export function CorrectionScreen({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useIssuingTranslation();
  const language = useLanguage();
  return (
    <QueryScreen title={t('correction.title')} query={useInvoice(invoiceId)}>
      {({ status, replacementId, month, hairdresserId, number }) =>
        status === 'correcting' ? (
          <DraftsScreen
            title={t('correction.title')}
            subtitle={formatMonth(month, language)}
            scope={{ month, hairdresserId }}
            // A correction always has a draft, so an empty list is an outdated response.
            emptyState={<CardSkeleton cardCount={1} />}
          >
            <Notice message={t('correction.guide', { number: formatInvoiceNumber(number) })} />
          </DraftsScreen>
        ) : (
          <Redirect href={`/invoices/${replacementId ?? invoiceId}`} />
        )
      }
    </QueryScreen>
  );
}
