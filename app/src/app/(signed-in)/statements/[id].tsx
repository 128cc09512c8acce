import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StatementScreen } from '../../../features/statements/statement-screen';

export default function StatementRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StatementScreen pairId={id} />;
}
