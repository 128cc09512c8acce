import type { SalonSummary } from '@stylist/domain/salons/schema';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { ListDetail } from '../../ui/layout/list-detail';
import { Screen } from '../../ui/layout/screen';
import { ApplySheet } from '../apply/apply-sheet';
import { getSalonPath } from '../salons/salon-paths';
import { SalonScreen } from '../salons/salon-screen';
import { FilterBar } from './filter-bar';
import { NO_FILTERS, toTimeParams } from './filters';
import { isSelectionFull } from './salon-selection';
import { SearchResults } from './search-results';
import { useSearchTranslation } from './translations';
import { useRememberedFilters } from './use-remembered-filters';

export function SearchScreen(): ReactNode {
  const t = useSearchTranslation();
  const [filters, setFilters] = useRememberedFilters();
  // Holds whole salons rather than ids, so that the selection survives a change of filters.
  const [selection, setSelection] = useState<SalonSummary[] | null>(null);
  const [recipients, setRecipients] = useState<SalonSummary[] | null>(null);
  const searchedTime = toTimeParams(filters.time);

  const multiSelectButton = (
    <Button
      variant="text"
      label={t(selection ? 'multiSelect.cancel' : 'multiSelect.start')}
      onPress={() => setSelection(selection ? null : [])}
    />
  );
  const footer = selection && (
    <>
      {isSelectionFull(selection) && (
        <Notice message={t('multiSelect.limit', { max: selection.length })} />
      )}
      <Button
        variant="filled"
        label={t('multiSelect.submit', { count: selection.length })}
        disabledReason={selection.length === 0 ? t('multiSelect.empty') : undefined}
        requiresConnection
        onPress={() => setRecipients(selection)}
      />
    </>
  );

  return (
    <ListDetail
      getDetailPath={(id) => getSalonPath(id, searchedTime)}
      renderDetail={(id) => <SalonScreen salonId={id} searchedTime={searchedTime} />}
    >
      {(controls) => (
        <Screen
          title={t('title')}
          isRoot
          layout="fixed"
          actions={multiSelectButton}
          footer={footer}
        >
          <FilterBar filters={filters} onChange={setFilters} />
          <SearchResults
            {...controls}
            filters={filters}
            onClearFilters={() => setFilters(NO_FILTERS)}
            selection={selection}
            onSelectionChange={setSelection}
          />
          {recipients && (
            <ApplySheet
              salons={recipients}
              onSent={() => setSelection(null)}
              onClose={() => setRecipients(null)}
            />
          )}
        </Screen>
      )}
    </ListDetail>
  );
}
