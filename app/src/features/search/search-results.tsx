import type { SalonSummary } from '@stylist/domain/salons/schema';
import type { SalonSearchResult } from '@stylist/domain/search/schema';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import type { ListDetailControls } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { NearestTimes } from '../quick-booking/nearest-times';
import { useTimeSuggestions } from '../quick-booking/queries';
import { QuickBookButton } from '../quick-booking/quick-book-button';
import { QuickBookSheet, type SalonTime } from '../quick-booking/quick-book-sheet';
import { RelationshipBadge } from '../salons/relationship-badge';
import { SalonCard, SalonCardSkeleton, type SalonCardProps } from '../salons/salon-card';
import { hasFilters, toTimeParams, type SearchFilters } from './filters';
import { FreeTimeLine } from './free-time-line';
import { useSalonSearch } from './queries';
import { isSalonSelected, toggleSalon } from './salon-selection';
import { useSearchTranslation } from './translations';
import { useNextStep } from './use-next-step';

interface SearchResultsProps extends ListDetailControls {
  filters: SearchFilters;
  onClearFilters: () => void;
  /** The salons chosen for one application. Null outside multi-select, where a card opens. */
  selection: SalonSummary[] | null;
  onSelectionChange: (selection: SalonSummary[]) => void;
}

function isContracted({ application }: SalonSearchResult): boolean {
  return application?.status === 'contracted';
}

export function SearchResults({
  filters,
  onClearFilters,
  selection,
  onSelectionChange,
  selectedId,
  openItem,
}: SearchResultsProps): ReactNode {
  const t = useSearchTranslation();
  const query = useSalonSearch(filters);
  const nextStep = useNextStep();
  const isNothingBookable = query.data !== undefined && !query.data.some(isContracted);
  const suggestions = useTimeSuggestions(filters, isNothingBookable && !selection);
  const [timeToBook, setTimeToBook] = useState<SalonTime | null>(null);

  function getTimeProps(salon: SalonSearchResult): Partial<SalonCardProps> {
    const time = salon.bookableTime;
    if (!filters.time || !time) return {};
    if (selection || !isContracted(salon) || filters.time.slots === undefined) {
      return { note: <FreeTimeLine bookableTime={time} searchTime={filters.time} /> };
    }
    return {
      footer: (
        <QuickBookButton
          time={time}
          searchedDate={filters.time.date}
          onPress={() => setTimeToBook({ salon, time })}
        />
      ),
    };
  }

  function getPressProps(salon: SalonSearchResult): Partial<SalonCardProps> {
    if (!selection) {
      return { highlighted: salon.id === selectedId, onPress: () => openItem(salon.id) };
    }
    const isChecked = isSalonSelected(selection, salon);
    if (salon.application && !isChecked) return {};
    return {
      isChecked,
      highlighted: isChecked,
      onPress: () => onSelectionChange(toggleSalon(selection, salon)),
    };
  }

  const emptyState = hasFilters(filters) ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches.title')}
      body={t('noMatches.body')}
      action={{ label: t('noMatches.action'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState icon={Store} title={t('noSalons.title')} body={t('noSalons.body')} />
  );

  const header =
    suggestions.length > 0 ? (
      <NearestTimes
        suggestions={suggestions}
        searchedTime={toTimeParams(filters.time)}
        onSelect={setTimeToBook}
      />
    ) : (
      nextStep && <NextStepCard {...nextStep} />
    );

  return (
    <>
      <PagedList
        // A new search starts at the top of the list.
        key={JSON.stringify(filters)}
        query={query}
        header={header}
        skeleton={<SalonCardSkeleton />}
        emptyState={emptyState}
        renderItem={(salon) => (
          <SalonCard
            {...getPressProps(salon)}
            {...getTimeProps(salon)}
            salon={salon}
            badge={<RelationshipBadge salon={salon} />}
          />
        )}
      />
      {timeToBook && <QuickBookSheet {...timeToBook} onClose={() => setTimeToBook(null)} />}
    </>
  );
}
