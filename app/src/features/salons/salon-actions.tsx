import { toPairId } from '@stylist/domain/parties';
import type { Salon } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button, type ButtonProps } from '../../ui/controls/button';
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

/** Chat, and the next step that the status of the hairdresser's application to `salon` allows. */
export function SalonActions({ salon, searchedTime }: SalonActionsProps): ReactNode {
  const t = useSalonsTranslation();
  const [isApplying, setIsApplying] = useState(false);
  const parties = { salonId: salon.id, hairdresserId: useCurrentUser().id };
  const isBlocked = useIsBlocked(toPairId(parties));

  function getNextStep(): ButtonProps & { hint?: string } {
    const { application } = salon;
    if (!application) {
      const apply = { label: t('actions.apply'), onPress: () => setIsApplying(true) };
      if (isBlocked) return { ...apply, disabledReason: t('hints.blocked') };
      if (!salon.active) return { ...apply, disabledReason: t('hints.unavailable') };
      return { ...apply, hint: t('hints.apply'), requiresConnection: true };
    }
    if (application.status === 'offered') {
      return {
        label: t('actions.signContract'),
        onPress: () => router.push(`/contracts/${application.contractId}`),
      };
    }
    if (application.status === 'contracted') {
      return {
        label: t('actions.book'),
        onPress: () => router.push(getPickerPath(salon.id, searchedTime)),
      };
    }
    return {
      label: t('actions.viewApplication'),
      hint: t('hints.awaitReply'),
      onPress: () => router.push(`/applications/${application.id}`),
    };
  }

  const { hint, ...buttonProps } = getNextStep();
  return (
    <>
      {hint !== undefined && (
        <Text variant="support" color="muted" align="center">
          {hint}
        </Text>
      )}
      <Row gap="sm" align="flex-start">
        <ChatButton parties={parties} />
        <Button {...buttonProps} variant="filled" fill />
      </Row>
      {isApplying && <ApplySheet salons={[salon]} onClose={() => setIsApplying(false)} />}
    </>
  );
}
