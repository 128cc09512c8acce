import type { ReactNode } from 'react';
import { isTransientError } from '../../core/api/errors';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { useAuthTranslation } from './translations';

export function AuthErrorNotice({ error }: { error: unknown }): ReactNode {
  const t = useAuthTranslation();
  return isTransientError(error) ? (
    <Notice tone="danger" message={t('unreachable')} />
  ) : (
    <ErrorNotice error={error} />
  );
}
