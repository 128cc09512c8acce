import { MAX_SEATS, type Salon, type Seat } from '@stylist/domain/salons/schema';
import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { StatusBadge } from '../../ui/feedback/badge';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { EditSeatSheet } from './edit-seat-sheet';
import { OwnSalon } from './own-salon';
import { useAddSeat } from './queries';
import { SeatLabelSheet } from './seat-label-sheet';
import { useSalonSetupTranslation } from './translations';

export function SeatsScreen(): ReactNode {
  const t = useSalonSetupTranslation();
  return <OwnSalon title={t('seats.title')}>{(salon) => <SeatList salon={salon} />}</OwnSalon>;
}

function SeatList({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const addSeat = useAddSeat(salon.id);
  const [isAdding, setIsAdding] = useState(false);
  const [editedSeat, setEditedSeat] = useState<Seat | null>(null);
  const isFull = salon.seats.length >= MAX_SEATS;

  return (
    <Screen
      title={t('seats.title')}
      subtitle={salon.name}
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
            <ListRow
              key={seat.id}
              icon={Armchair}
              label={seat.label}
              accessory={
                <StatusBadge
                  label={t(seat.active ? 'seats.active' : 'seats.inactive')}
                  tone={seat.active ? 'good' : 'neutral'}
                />
              }
              onPress={() => setEditedSeat(seat)}
            />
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
      {editedSeat && <EditSeatSheet seat={editedSeat} onClose={() => setEditedSeat(null)} />}
    </Screen>
  );
}
