import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import { showToast } from '../../ui/feedback/toast';
import { CardList } from '../../ui/layout/card';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { PasswordSheet } from '../auth/password-sheet';
import { DeletionSummary } from './deletion-summary';
import { useDeletionTranslation } from './deletion-translations';
import { ExportDataRow } from './export-data-row';
import { useDeleteAccount, useDeletionPreview } from './queries';

export function DeleteAccountScreen(): ReactNode {
  const t = useDeletionTranslation();
  const query = useDeletionPreview();
  return (
    <QueryScreen title={t('title')} query={query}>
      {(preview) => (
        <Screen
          title={t('title')}
          onRefresh={query.refetch}
          footer={<DeleteButton requiresHandover={preview.requiresHandover} />}
        >
          {preview.requiresHandover && (
            <NextStepCard
              icon={Crown}
              title={t('handover.title')}
              body={t('handover.body')}
              onPress={() => router.push('/salon/team')}
            />
          )}
          <DeletionSummary preview={preview} />
          <CardList>
            <ExportDataRow />
          </CardList>
        </Screen>
      )}
    </QueryScreen>
  );
}

function DeleteButton({ requiresHandover }: { requiresHandover: boolean }): ReactNode {
  const t = useDeletionTranslation();
  const { session } = useRuntime();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('proceed')}
        disabledReason={requiresHandover ? t('handover.disabledReason') : undefined}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordSheet
          title={t('confirm.title')}
          message={t('confirm.message')}
          confirmLabel={t('confirm.action')}
          onConfirm={async (password) => {
            await deleteAccount.mutateAsync({ password });
            await session.end();
            showToast(t('done'));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
