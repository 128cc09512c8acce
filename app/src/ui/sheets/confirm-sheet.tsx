import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../controls/button';
import { ErrorNotice } from '../feedback/notice';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  /** Names the result, such as "Cancel booking"; never "OK". */
  confirmLabel: string;
  /** Defaults to `danger`. */
  variant?: 'danger' | 'filled';
  /** The sheet closes when the promise resolves, and shows the error if it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a write that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const t = useCommonTranslation();
  const confirmation = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={confirmation.error} />
          <Button
            variant={variant}
            label={confirmLabel}
            isLoading={confirmation.isPending}
            requiresConnection
            onPress={confirmation.mutate}
          />
          <Button variant="text" label={t('back')} onPress={onClose} />
        </>
      }
    >
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
