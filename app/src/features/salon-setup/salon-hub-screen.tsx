import type { Salon } from '@stylist/domain/salons/schema';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { invalidateTopics } from '../../core/query/topics';
import { StatusBadge } from '../../ui/feedback/badge';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { ConfirmEmailPrompt } from '../account/confirm-email-prompt';
import { ExceptionsRow } from '../hours-exceptions/exceptions-row';
import { BillingMenu } from '../invoices/billing-menu';
import { SalonCard } from '../salons/salon-card';
import { getSalonPath } from '../salons/salon-paths';
import { SettingsButton } from '../settings/settings-button';
import { TeamRow } from '../teams/team-row';
import { ListingSwitch } from './listing-switch';
import { OutsideHoursNotice } from './outside-hours-notice';
import { OwnSalon } from './own-salon';
import { findSetupStep, type SetupStep } from './setup-step';
import { useSalonSetupTranslation } from './translations';

const SETUP_STEPS: Record<SetupStep, { icon: LucideIcon; path: string }> = {
  seats: { icon: Armchair, path: '/salon/seats' },
  hours: { icon: Clock, path: '/salon/edit' },
  photos: { icon: ImagePlus, path: '/salon/edit' },
};

/** The Salon tab of staff who belong to a salon. */
export function SalonHubScreen(): ReactNode {
  const t = useSalonSetupTranslation();
  const queryClient = useQueryClient();
  const headerProps = { title: t('hub.title'), isRoot: true, actions: <SettingsButton /> };
  return (
    <OwnSalon {...headerProps}>
      {(salon) => (
        <Screen {...headerProps} onRefresh={() => invalidateTopics(queryClient, ['salon'])}>
          <OutsideHoursNotice salonId={salon.id} />
          <SetupPrompt salon={salon} />
          <SalonCard
            salon={salon}
            badge={
              <StatusBadge
                label={t(salon.active ? 'hub.listed' : 'hub.unlisted')}
                tone={salon.active ? 'good' : 'warn'}
              />
            }
            onPress={() => router.push(getSalonPath(salon.id))}
          />
          <SalonMenu salon={salon} />
          <BillingMenu />
          <ListingSwitch salon={salon} />
          <ConfirmEmailPrompt />
        </Screen>
      )}
    </OwnSalon>
  );
}

function SetupPrompt({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const step = findSetupStep(salon);
  if (!step) return null;
  const { icon, path } = SETUP_STEPS[step];
  return (
    <NextStepCard
      icon={icon}
      title={t(`steps.${step}.title`)}
      body={t(`steps.${step}.body`)}
      onPress={() => router.push(path)}
    />
  );
}

function SalonMenu({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const activeSeatCount = salon.seats.filter((seat) => seat.active).length;
  return (
    <CardList>
      <ListRow
        icon={Pencil}
        label={t('edit.title')}
        description={t('hub.editDescription')}
        onPress={() => router.push('/salon/edit')}
      />
      <ListRow
        icon={Armchair}
        label={t('seats.title')}
        description={t('hub.seatCount', { count: activeSeatCount })}
        onPress={() => router.push('/salon/seats')}
      />
      <ExceptionsRow />
      <TeamRow />
    </CardList>
  );
}
