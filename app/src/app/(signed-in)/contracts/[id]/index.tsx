import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContractScreen } from '../../../../features/contracts/contract-screen';

export default function ContractRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContractScreen contractId={id} />;
}
