import { MAX_SEATS, type Salon } from '@stylist/domain/salons/schema';
import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { OwnSalon } from './own-salon';
import { useAddSeat } from './queries';
import { SeatLabelSheet } from './seat-label-sheet';
import { SeatRow } from './seat-row';
import { useSalonSetupTranslation } from './translations';

export function SeatsScreen(): ReactNode {
  const t = useSalonSetupTranslation();
  return (
    <OwnSalon title={t('seats.title')} skeleton={<ListSkeleton />}>
      {(salon) => <SeatList salon={salon} />}
    </OwnSalon>
  );
}

function SeatList({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const addSeat = useAddSeat(salon.id);
  const [isAdding, setIsAdding] = useState(false);
  const isFull = salon.seats.length >= MAX_SEATS;

  return (
    <Screen
      title={t('seats.title')}
      footer={
        <Button
          variant="filled"
          icon={Plus}
          label={t('seats.add')}
          disabledReason={isFull ? t('seats.limit', { max: MAX_SEATS }) : undefined}
          requiresConnection
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {salon.seats.length === 0 ? (
        <EmptyState icon={Armchair} title={t('seats.empty.title')} body={t('seats.empty.body')} />
      ) : (
        <CardList>
          {salon.seats.map((seat) => (
            <SeatRow key={seat.id} seat={seat} />
          ))}
        </CardList>
      )}
      {isAdding && (
        <SeatLabelSheet
          title={t('seats.add')}
          submitLabel={t('seats.addSubmit')}
          onSubmit={addSeat.mutateAsync}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
