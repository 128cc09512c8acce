import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContractPdfScreen } from '../../../../features/contracts/contract-pdf-screen';

export default function ContractPdfRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContractPdfScreen contractId={id} />;
}
