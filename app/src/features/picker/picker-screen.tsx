import type { Booking } from '@stylist/domain/bookings/schema';
import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { isRefusal } from '../../core/api/errors';
import { useWatchedSalons } from '../../core/realtime/use-watched-salons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { showToast } from '../../ui/feedback/toast';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { useSalon } from '../salons/queries';
import { Picker } from './picker';
import { useCreateBooking } from './queries';
import type { SearchedTime } from './searched-time';
import { usePickerTranslation } from './translations';

interface PickerScreenProps {
  salonId: string;
  searchedTime: SearchedTime;
}

/** Makes a new booking at a salon with which the hairdresser has a contract. */
export function PickerScreen({ salonId, searchedTime }: PickerScreenProps): ReactNode {
  const t = usePickerTranslation();
  const query = useSalon(salonId);
  const mutation = useCreateBooking();
  useWatchedSalons([salonId], '/salons/{id}');

  function showBooking({ id }: Booking): void {
    showToast(t('booked'));
    router.replace(`/bookings/${id}`);
  }

  return (
    <QueryScreen title={t('title')} query={query}>
      {(salon) =>
        salon.application?.status === 'contracted' &&
        !isRefusal(mutation.error, 'contract_required') ? (
          <Picker
            salon={salon}
            searchedTime={searchedTime}
            mutation={mutation}
            onSuccess={showBooking}
          />
        ) : (
          <Screen title={salon.name}>
            <EmptyState
              icon={FilePenLine}
              title={t('noContract.title')}
              body={t('noContract.body')}
              action={{
                label: t('noContract.action'),
                onPress: () => router.replace(`/salons/${salonId}`),
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
