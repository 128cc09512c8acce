import type { Salon } from '@stylist/domain/salons/schema';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { invalidateTopics } from '../../core/query/topics';
import { StatusBadge } from '../../ui/feedback/badge';
import { QueryView } from '../../ui/feedback/query-view';
import { useRefreshControl } from '../../ui/feedback/use-refresh-control';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { MAX_CONTENT_WIDTH, SPACE, useIsWideLayout } from '../../ui/theme';
import { ConfirmEmailPrompt } from '../account/confirm-email-prompt';
import { ExceptionsRow } from '../hours-exceptions/exceptions-row';
import { BillingMenu } from '../invoices/billing-menu';
import { useSalon } from '../salons/queries';
import { SalonCard, SalonCardSkeleton } from '../salons/salon-card';
import { getSalonPath } from '../salons/salon-paths';
import { SettingsButton } from '../settings/settings-button';
import { TeamRow } from '../teams/team-row';
import { ListingSwitch } from './listing-switch';
import { OutsideHoursNotice } from './outside-hours-notice';
import { SetupPrompt } from './setup-prompt';
import { useSalonSetupTranslation } from './translations';

/** The Salon tab of staff who belong to a salon. A wide layout puts the menus beside the listing. */
export function SalonHubScreen({ salonId }: { salonId: string }): ReactNode {
  const t = useSalonSetupTranslation();
  const isWide = useIsWideLayout();
  const query = useSalon(salonId);
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => invalidateTopics(queryClient, ['salon']));

  return (
    <Screen
      title={t('hub.title')}
      isRoot
      layout={isWide ? 'full' : 'fixed'}
      actions={<SettingsButton />}
    >
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <Column gap="lg" fill={isWide} style={styles.column}>
          <OutsideHoursNotice salonId={salonId} />
          <QueryView query={query} skeleton={<SalonCardSkeleton cardCount={1} />}>
            {(salon) => <SalonListing salon={salon} />}
          </QueryView>
        </Column>
        <Column gap="xl" fill={isWide} style={styles.column}>
          <Section title={t('hub.setup')}>
            <SalonMenu salon={query.data} />
          </Section>
          <Section title={t('hub.records')}>
            <BillingMenu />
          </Section>
          <ConfirmEmailPrompt />
        </Column>
      </ScrollView>
    </Screen>
  );
}

function SalonListing({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  return (
    <>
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
      <ListingSwitch salon={salon} />
    </>
  );
}

/** `salon` is undefined until it has loaded. */
function SalonMenu({ salon }: { salon: Salon | undefined }): ReactNode {
  const t = useSalonSetupTranslation();
  const activeSeats = salon?.seats.filter((seat) => seat.active);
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
        description={activeSeats && t('hub.seatCount', { count: activeSeats.length })}
        onPress={() => router.push('/salon/seats')}
      />
      <ExceptionsRow />
      <TeamRow />
    </CardList>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.xl,
    paddingBottom: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  wideContent: { flexDirection: 'row' },
  column: { maxWidth: MAX_CONTENT_WIDTH },
});
