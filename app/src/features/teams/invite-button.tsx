import type { NewInvitation } from '@stylist/domain/teams/schema';
import { formatDateTime } from '@stylist/domain/text/format';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { Column } from '../../ui/layout/flex';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { useCreateInvitation } from './queries';
import { useTeamsTranslation } from './translations';

export function InviteButton({ salonName }: { salonName: string }): ReactNode {
  const t = useTeamsTranslation();
  const { isOwner } = useCurrentUser();
  const createInvitation = useCreateInvitation();
  return (
    <>
      <ErrorNotice error={createInvitation.error} />
      <Button
        variant="filled"
        icon={UserPlus}
        label={t('invitation.create')}
        isLoading={createInvitation.isPending}
        disabledReason={isOwner ? undefined : t('ownerOnly')}
        requiresConnection
        onPress={createInvitation.mutate}
      />
      {createInvitation.data && (
        <InvitationSheet
          invitation={createInvitation.data}
          salonName={salonName}
          onClose={createInvitation.reset}
        />
      )}
    </>
  );
}

interface InvitationSheetProps {
  invitation: NewInvitation;
  salonName: string;
  onClose: () => void;
}

function InvitationSheet({
  invitation: { code, expiresAt },
  salonName,
  onClose,
}: InvitationSheetProps): ReactNode {
  const t = useTeamsTranslation();
  const styles = useStyles();
  const expiry = formatDateTime(Date.parse(expiresAt), useLanguage());
  const { shareText } = useRuntime().services;
  const shareInvitation = useMutation({
    mutationFn: () => shareText(t('invitation.message', { salonName, code, expiry })),
  });
  return (
    <Sheet
      title={t('invitation.code')}
      // The code cannot be shown again, so a stray tap must not close the sheet.
      hasUnsavedInput
      onClose={onClose}
      footer={
        <>
          {shareInvitation.data === 'clipboard' && (
            <Notice tone="good" message={t('invitation.copied')} />
          )}
          <ErrorNotice error={shareInvitation.error} />
          <Button
            variant="filled"
            icon={Share2}
            label={t('invitation.share')}
            onPress={shareInvitation.mutate}
          />
        </>
      }
    >
      <Column gap="xs" padding="lg" style={styles.codeBox}>
        <Text variant="title" color="primary" align="center" maxFontSizeMultiplier={1.2} selectable>
          {code}
        </Text>
        <Text variant="support" color="primary" align="center">
          {t('invitation.expiry', { expiry })}
        </Text>
      </Column>
      <Text>{t('invitation.instructions')}</Text>
      <Notice tone="warn" message={t('invitation.warning')} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  codeBox: { backgroundColor: colors.primarySoft, borderRadius: RADIUS.card },
}));
