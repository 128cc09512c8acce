import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import { Card } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { SalonIllustration } from '../../ui/salon-illustration';
import { SettingsButton } from '../settings/settings-button';
import { JoinSalonSheet } from './join-salon-sheet';
import { useTeamsTranslation } from './translations';

/** The Salon tab of staff who belong to no salon. */
export function CreateOrJoinScreen(): ReactNode {
  const t = useTeamsTranslation();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <Screen title={t('welcome')} isRoot actions={<SettingsButton />}>
      <Card flush>
        <SalonIllustration height={132} />
      </Card>
      <Section title={t('createOrJoin')}>
        <NextStepCard
          icon={Store}
          title={t('create.title')}
          body={t('create.body')}
          onPress={() => router.push('/salon/new')}
        />
        <NextStepCard
          icon={Ticket}
          title={t('join.title')}
          body={t('join.body')}
          onPress={() => setIsJoining(true)}
        />
      </Section>
      {isJoining && <JoinSalonSheet onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}
