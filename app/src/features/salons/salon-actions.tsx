import { toPairId } from '@stylist/domain/parties';
import type { Salon } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { ApplySheet } from '../apply/apply-sheet';
import { ChatButton } from '../chat/chat-links';
import { useIsBlocked } from '../moderation/queries';
import { getPickerPath, type SearchedTimeParams } from './salon-paths';
import { useSalonsTranslation } from './translations';

interface SalonActionsProps {
  salon: Salon;
  searchedTime: SearchedTimeParams;
}

/** The buttons that the status of the hairdresser's application to `salon` allows. */
export function SalonActions({ salon, searchedTime }: SalonActionsProps): ReactNode {
  const t = useSalonsTranslation();
  const [isApplying, setIsApplying] = useState(false);
  const hairdresserId = useCurrentUser().id;
  const isBlocked = useIsBlocked(toPairId({ salonId: salon.id, hairdresserId }));
  const { application } = salon;
  const canApply = salon.active && !isBlocked;
  const disabledReason = t(isBlocked ? 'hints.blocked' : 'hints.unavailable');
  return (
    <>
      {!application && (
        <>
          {canApply && <Hint text={t('hints.apply')} />}
          <Button
            variant="filled"
            label={t('actions.apply')}
            disabledReason={canApply ? undefined : disabledReason}
            requiresConnection
            onPress={() => setIsApplying(true)}
          />
        </>
      )}
      {application?.contractId === null && <Hint text={t('hints.awaitReply')} />}
      {application?.status === 'offered' && (
        <Button
          variant="filled"
          label={t('actions.signContract')}
          onPress={() => router.push(`/contracts/${application.contractId}`)}
        />
      )}
      {application?.status === 'contracted' && (
        <Button
          variant="filled"
          label={t('actions.book')}
          onPress={() => router.push(getPickerPath(salon.id, searchedTime))}
        />
      )}
      <Row gap="sm" align="stretch">
        <ChatButton fill parties={{ salonId: salon.id, hairdresserId }} />
        {application && (
          <Button
            fill
            label={t('actions.viewApplication')}
            onPress={() => router.push(`/applications/${application.id}`)}
          />
        )}
      </Row>
      {isApplying && <ApplySheet salons={[salon]} onClose={() => setIsApplying(false)} />}
    </>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="support" color="muted" align="center">
      {text}
    </Text>
  );
}
