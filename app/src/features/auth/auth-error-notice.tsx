import type { ReactNode } from 'react';
import { isRefusal, isTransientError } from '../../core/api/errors';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { SupportButton } from '../support/support-button';
import { useAuthTranslation } from './translations';

export function AuthErrorNotice({ error }: { error: unknown }): ReactNode {
  const t = useAuthTranslation();
  if (isTransientError(error)) return <Notice tone="danger" message={t('unreachable')} />;
  return (
    <>
      <ErrorNotice error={error} />
      {isRefusal(error, 'account_suspended') && <SupportButton />}
    </>
  );
}
