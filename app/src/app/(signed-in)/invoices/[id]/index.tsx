import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvoiceScreen } from '../../../../features/invoices/invoice-screen';

export default function InvoiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvoiceScreen invoiceId={id} />;
}
