import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { useStatementsTranslation } from './translations';

export function StatementsButton(): ReactNode {
  const t = useStatementsTranslation();
  return <Button variant="text" label={t('title')} onPress={() => router.push('/statements')} />;
}
