import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import type { Invoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen, getReceivedYen } from '@stylist/domain/billing/rules';
import { formatYen } from '@stylist/domain/text/format';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Undo from 'lucide-react-native/icons/undo';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useIssuingTranslation } from './issuing-translations';
import { useSetInvoicePaid, useCancelInvoice } from './queries';
import { useInvoicesTranslation } from './translations';

function openCorrection(invoiceId: string): void {
  router.push(`/invoices/${invoiceId}/correct`);
}

/** What staff can do with an invoice that has no replacement. */
export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useIssuingTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {invoice.status === 'correcting' ? (
        <Button
          variant="filled"
          label={t('correction.resume')}
          onPress={() => openCorrection(invoice.id)}
        />
      ) : (
        <>
          {getBalanceYen(invoice) > 0 && <PaymentButton invoice={invoice} />}
          <Button
            variant="text"
            icon={FilePen}
            label={t('correction.title')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      {isConfirming && <CorrectionSheet invoice={invoice} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function PaymentButton({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoicesTranslation();
  const payment = useSetInvoicePaid(invoice.id);
  const isPaid = invoice.status === 'paid';
  const confirmation = t(isPaid ? 'payment.markedUnpaid' : 'payment.markedPaid');
  return (
    <>
      <ErrorNotice error={payment.error} />
      <Button
        variant={isPaid ? 'tonal' : 'filled'}
        icon={isPaid ? Undo : Check}
        label={t(isPaid ? 'payment.markUnpaid' : 'payment.markPaid')}
        isLoading={payment.isPending}
        requiresConnection
        onPress={() => payment.mutate(!isPaid, { onSuccess: () => showToast(confirmation) })}
      />
    </>
  );
}

function CorrectionSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactNode {
  const t = useIssuingTranslation();
  const cancellation = useCancelInvoice(invoice.id);
  const receivedYen = getReceivedYen(invoice);
  return (
    <ConfirmSheet
      title={t('correction.confirmTitle', { number: formatInvoiceNumber(invoice.number) })}
      message={t('correction.confirmMessage', { name: invoice.recipient.legalName })}
      confirmLabel={t('correction.start')}
      onConfirm={() => cancellation.mutateAsync().then(() => openCorrection(invoice.id))}
      onClose={onClose}
    >
      {receivedYen > 0 && (
        <Notice message={t('correction.paidNotice', { amount: formatYen(receivedYen) })} />
      )}
    </ConfirmSheet>
  );
}
