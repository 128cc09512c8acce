import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { exportPersonalData } from './queries';
import { RequestRow } from './request-row';
import { useAccountTranslation } from './translations';

export function ExportDataRow(): ReactNode {
  const t = useAccountTranslation();
  const runtime = useRuntime();
  return (
    <RequestRow
      icon={Download}
      label={t('exportData.label')}
      description={t('exportData.description')}
      sendRequest={() => exportPersonalData(runtime)}
    />
  );
}
