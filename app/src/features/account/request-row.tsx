import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ErrorNotice } from '../../ui/feedback/notice';
import { Column } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { useColors } from '../../ui/theme';

interface RequestRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  sendRequest: () => Promise<unknown>;
}

/** A row that calls `sendRequest` when pressed, and shows its progress and its error. */
export function RequestRow({ sendRequest, ...rowProps }: RequestRowProps): ReactNode {
  const colors = useColors();
  const request = useMutation({ mutationFn: () => sendRequest() });
  return (
    <>
      <ListRow
        {...rowProps}
        accessory={request.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={() => {
          if (!request.isPending) request.mutate();
        }}
      />
      {request.isError && (
        <Column padding="sm">
          <ErrorNotice error={request.error} />
        </Column>
      )}
    </>
  );
}
