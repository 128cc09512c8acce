import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/flex';
import { PinnedTextScope } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { AreaFilterSheet } from './area-filter-sheet';
import { formatSearchArea, formatSearchTime, type SearchFilters } from './filters';
import { TimeFilterSheet } from './time-filter-sheet';
import { useSearchTranslation } from './translations';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const t = useSearchTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'area' | 'time' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <PinnedTextScope>
        <Row gap="sm" wrap style={styles.bar}>
          <Chip
            role="button"
            icon={MapPin}
            label={filters.area ? formatSearchArea(filters.area, language) : t('area.title')}
            isSelected={filters.area !== null}
            onPress={() => setOpenSheet('area')}
          />
          <Chip
            role="button"
            icon={filters.time ? undefined : Clock}
            label={filters.time ? formatSearchTime(filters.time, language) : t('time.title')}
            isSelected={filters.time !== null}
            onPress={() => setOpenSheet('time')}
          />
          <Chip
            label={t('contracted')}
            isSelected={filters.isContractedOnly}
            onPress={() => onChange({ ...filters, isContractedOnly: !filters.isContractedOnly })}
          />
        </Row>
      </PinnedTextScope>
      {openSheet === 'area' && (
        <AreaFilterSheet
          value={filters.area}
          onChange={(area) => onChange({ ...filters, area })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <TimeFilterSheet
          value={filters.time}
          onChange={(time) => onChange({ ...filters, time })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
});
