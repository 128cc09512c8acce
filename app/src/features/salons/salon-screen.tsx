import { toPairId } from '@stylist/domain/parties';
import { formatArea } from '@stylist/domain/salons/address';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useWatchedSalons } from '../../core/realtime/use-watched-salons';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { BlockedNotice } from '../moderation/blocked-notice';
import { ContactMenuButton } from '../moderation/contact-menu-button';
import { useSalon } from './queries';
import { RelationshipBadge } from './relationship-badge';
import { SalonActions } from './salon-actions';
import { SalonCardSkeleton } from './salon-card';
import { SalonDetails } from './salon-details';
import type { SearchedTimeParams } from './salon-paths';
import { useSalonsTranslation } from './translations';

interface SalonScreenProps {
  salonId: string;
  searchedTime: SearchedTimeParams;
}

/** Staff open this screen as a preview of their listing, without a status or actions. */
export function SalonScreen({ salonId, searchedTime }: SalonScreenProps): ReactNode {
  const t = useSalonsTranslation();
  const language = useLanguage();
  const user = useCurrentUser();
  const isHairdresser = user.role === 'hairdresser';
  const pairId = toPairId({ salonId, hairdresserId: user.id });
  const query = useSalon(salonId);
  useWatchedSalons([salonId], '/salons/{id}');
  return (
    <QueryScreen title={t('title')} query={query} skeleton={<SalonCardSkeleton cardCount={1} />}>
      {(salon) => (
        <Screen
          title={salon.name}
          subtitle={formatArea(salon, language)}
          actions={isHairdresser && <ContactMenuButton contact={{ pairId, name: salon.name }} />}
          onRefresh={query.refetch}
          footer={isHairdresser && <SalonActions salon={salon} searchedTime={searchedTime} />}
        >
          {isHairdresser && <BlockedNotice contact={{ pairId, name: salon.name }} />}
          <SalonDetails
            salon={salon}
            badge={isHairdresser && <RelationshipBadge salon={salon} />}
          />
          {/* Until a contract is offered, the footer links to the application. */}
          {salon.application?.contractId && (
            <ApplicationLink applicationId={salon.application.id} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function ApplicationLink({ applicationId }: { applicationId: string }): ReactNode {
  const t = useSalonsTranslation();
  return (
    <CardList>
      <ListRow
        icon={FileText}
        label={t('actions.viewApplication')}
        onPress={() => router.push(`/applications/${applicationId}`)}
      />
    </CardList>
  );
}
