import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { InvoiceStatusBadge } from './invoice-status';
import { useInvoices } from './queries';
import { useInvoicesTranslation } from './translations';

/** Opens the invoice list, and shows the status of the most urgent outstanding invoice. */
export function InvoicesRow(): ReactNode {
  const t = useInvoicesTranslation();
  const { data: invoices = [] } = useInvoices('outstanding');
  const mostUrgent = invoices.find(({ status }) => status === 'overdue') ?? invoices[0];
  return (
    <ListRow
      icon={FileText}
      label={t('title')}
      accessory={mostUrgent && <InvoiceStatusBadge status={mostUrgent.status} />}
      onPress={() => router.push('/invoices')}
    />
  );
}
