import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { StatusBadge } from '../../ui/feedback/badge';
import type { Tone } from '../../ui/theme';
import { getDisplayStatus, type ApplicationProgress, type DisplayStatus } from './progress';
import { useApplicationsTranslation } from './translations';

const HAIRDRESSER_TONES: Record<DisplayStatus, Tone> = {
  sent: 'primary',
  interview_scheduled: 'primary',
  offered: 'warn',
  contracted: 'good',
  ended: 'neutral',
  declined: 'neutral',
  withdrawn: 'neutral',
};

// `warn` marks the status in which the viewer has to act.
const TONES_BY_ROLE = {
  hairdresser: HAIRDRESSER_TONES,
  salon_staff: { ...HAIRDRESSER_TONES, sent: 'warn', offered: 'primary' },
} as const;

export function ApplicationStatusBadge({
  application,
}: {
  application: ApplicationProgress;
}): ReactNode {
  const t = useApplicationsTranslation();
  const { role } = useCurrentUser();
  const status = getDisplayStatus(application);
  return <StatusBadge label={t(`status.${role}.${status}`)} tone={TONES_BY_ROLE[role][status]} />;
}
