import { getRoomPhase } from '@stylist/domain/interviews/rules';
import type { Interview } from '@stylist/domain/interviews/schema';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { useInterviewsTranslation } from './translations';

interface JoinInterviewButtonProps extends Pick<ButtonProps, 'variant'> {
  interview: Interview;
}

export function JoinInterviewButton({ interview, variant }: JoinInterviewButtonProps): ReactNode {
  const t = useInterviewsTranslation();
  const phase = getRoomPhase(interview, useNow());
  return (
    <Button
      variant={variant}
      icon={Video}
      label={t('join')}
      disabledReason={phase === 'not_open' ? t('opensLater') : undefined}
      requiresConnection
      onPress={() => router.push(`/interviews/${interview.id}`)}
    />
  );
}
