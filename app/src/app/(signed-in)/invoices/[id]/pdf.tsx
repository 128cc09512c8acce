import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvoicePdfScreen } from '../../../../features/invoices/invoice-pdf-screen';

export default function InvoicePdfRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvoicePdfScreen invoiceId={id} />;
}
