import type { ReactNode } from 'react';
import { QueryScreen } from '../../ui/layout/query-screen';
import { PdfScreen } from '../files/pdf-screen';
import { useInvoice } from './queries';
import { useInvoicesTranslation } from './translations';

export function InvoicePdfScreen({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useInvoicesTranslation();
  return (
    <QueryScreen title={t('pdf.title')} query={useInvoice(invoiceId)}>
      {({ month, number, cancelledAt }) => (
        <PdfScreen
          // The file is frozen, and an old mail still links to it after a cancellation.
          title={t(cancelledAt ? 'pdf.cancelledTitle' : 'pdf.title')}
          path="/invoices/{id}/pdf"
          id={invoiceId}
          fileName={`invoice-${month}-${number}.pdf`}
        />
      )}
    </QueryScreen>
  );
}
