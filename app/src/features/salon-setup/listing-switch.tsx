import type { Salon } from '@stylist/domain/salons/schema';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../core/query/use-is-online';
import { SwitchRow } from '../../ui/controls/switch-row';
import { ErrorNotice } from '../../ui/feedback/notice';
import { Card } from '../../ui/layout/card';
import { useUpdateSalon } from './queries';
import { useSalonSetupTranslation } from './translations';

/** Pauses or resumes the listing of `salon`. */
export function ListingSwitch({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const isOnline = useIsOnline();
  const updateSalon = useUpdateSalon(salon.id);
  return (
    <>
      <Card flush>
        <SwitchRow
          icon={salon.active ? Eye : EyeOff}
          label={t('listing.label')}
          description={t(salon.active ? 'listing.active' : 'listing.paused')}
          value={updateSalon.isPending ? Boolean(updateSalon.variables.active) : salon.active}
          disabled={!isOnline}
          onChange={(active) => {
            if (!updateSalon.isPending) updateSalon.mutate({ active });
          }}
        />
      </Card>
      <ErrorNotice error={updateSalon.error} />
    </>
  );
}
