import { Refusal } from '@stylist/domain/refusals';
import type { ReactNode } from 'react';
import { NetworkError } from '../../core/api/errors';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { GridNotice } from '../seat-grid/grid-notice';
import { useSeatGridTranslation } from '../seat-grid/translations';
import { usePickerTranslation } from './translations';
import type { BookingDraft } from './use-booking-draft';

/** Shows why the selection was lost or `error` from confirming it, or else remarks on it. */
export function PickerNotice({ draft, error }: { draft: BookingDraft; error: unknown }): ReactNode {
  const t = usePickerTranslation();
  const tGrid = useSeatGridTranslation();
  const formatError = useErrorFormatter();
  const { obstacle, limit, ownOverlap } = draft;

  function describeFailure(): string | null {
    if (obstacle === 'taken') {
      return ownOverlap === 'same_seat'
        ? t('alreadyBooked')
        : formatError(new Refusal('slot_taken'));
    }
    if (obstacle) return tGrid(`limits.${obstacle}`);
    if (error instanceof NetworkError) return t('noResponse');
    return error ? formatError(error) : null;
  }

  const failure = describeFailure();
  if (failure) return <GridNotice tone="danger" message={failure} />;
  return (
    <>
      {ownOverlap === 'other_seat' && (
        <GridNotice tone="primary" message={t('overlapsOwnBooking')} />
      )}
      {limit && <GridNotice tone="warn" message={tGrid(`limits.${limit}`)} />}
    </>
  );
}
