import { getSalonRelationship, type SalonRelationship } from '@stylist/domain/applications/status';
import type { SalonListing } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../ui/feedback/badge';
import type { Tone } from '../../ui/theme';
import { useSalonsTranslation } from './translations';

const RELATIONSHIP_TONES: Record<SalonRelationship, Tone> = {
  not_applied: 'neutral',
  applied: 'primary',
  contracted: 'good',
};

export function RelationshipBadge({ salon }: { salon: SalonListing }): ReactNode {
  const t = useSalonsTranslation();
  const relationship = getSalonRelationship(salon.application);
  return (
    <StatusBadge
      label={t(`relationship.${relationship}`)}
      tone={RELATIONSHIP_TONES[relationship]}
    />
  );
}
