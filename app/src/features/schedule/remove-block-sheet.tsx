import { formatDateTimeRange } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { showToast } from '../../ui/feedback/toast';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { findSeat, type GridDay, type GridEntry } from '../seat-grid/grid-day';
import { useRemoveBlock } from './queries';
import { useScheduleTranslation } from './translations';

interface RemoveBlockSheetProps {
  day: GridDay;
  block: GridEntry;
  onClose: () => void;
}

export function RemoveBlockSheet({ day, block, onClose }: RemoveBlockSheetProps): ReactNode {
  const t = useScheduleTranslation();
  const language = useLanguage();
  const removal = useRemoveBlock();
  const seat = findSeat(day, block.seatId)?.label ?? '';

  async function removeBlock(): Promise<void> {
    await removal.mutateAsync(block.id);
    showToast(t('block.removed'));
  }

  return (
    <ConfirmSheet
      title={t('block.removeTitle')}
      message={t('block.removeBody')}
      confirmLabel={t('block.remove')}
      variant="filled"
      onConfirm={removeBlock}
      onClose={onClose}
    >
      <CardList>
        <ListRow
          label={formatDateTimeRange(block.range, language)}
          description={t('block.seatAndNote', { seat, note: block.title })}
        />
      </CardList>
    </ConfirmSheet>
  );
}
