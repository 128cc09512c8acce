import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionScreen } from '../../../../features/invoices/correction-screen';

export default function CorrectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectionScreen invoiceId={id} />;
}
