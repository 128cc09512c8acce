import { getLastBookableDate } from '@stylist/domain/bookings/rules';
import type { IsoDate } from '@stylist/domain/time/jst';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { DateSelect } from '../../ui/dates/date-select';
import { DateStrip } from '../../ui/dates/date-strip';
import { StartTimeSelect } from '../../ui/dates/time-select';
import { FieldFrame } from '../../ui/forms/field-frame';
import { SPACE } from '../../ui/theme';
import { DurationPicker } from './duration-picker';
import { FilterSheet, type FilterEditorProps } from './filter-sheet';
import { getDefaultStart, getFirstSearchDate, isSearchableTime, type SearchTime } from './filters';
import { useSearchTranslation } from './translations';

const START_MODES = ['any', 'exact'] as const;

export function TimeFilterSheet(props: FilterEditorProps<SearchTime>): ReactNode {
  const t = useSearchTranslation();
  const now = useNow();
  const firstDate = getFirstSearchDate(now);
  const lastDate = getLastBookableDate(now);
  const [draft, setDraft] = useState<SearchTime>(props.value ?? { date: firstDate });
  const setDate = useCallback((date: IsoDate) => setDraft((time) => ({ ...time, date })), []);

  function setStartMode(mode: (typeof START_MODES)[number]): void {
    setDraft({ ...draft, start: mode === 'exact' ? getDefaultStart(draft.date, now) : undefined });
  }

  return (
    <FilterSheet
      {...props}
      title={t('time.title')}
      draft={draft}
      disabledReason={isSearchableTime(draft, now) ? undefined : t('time.tooSoon')}
    >
      <DateSelect
        label={t('time.date')}
        value={draft.date}
        minDate={firstDate}
        maxDate={lastDate}
        onChange={setDate}
      />
      <View style={styles.dateStrip}>
        <DateStrip
          firstDate={firstDate}
          lastDate={lastDate}
          value={draft.date}
          onChange={setDate}
        />
      </View>
      <FieldFrame label={t('time.start')}>
        <SegmentedControl
          label={t('time.start')}
          options={START_MODES.map((value) => ({ value, label: t(`time.startModes.${value}`) }))}
          value={draft.start === undefined ? 'any' : 'exact'}
          onChange={setStartMode}
        />
        {draft.start !== undefined && (
          <StartTimeSelect
            label={t('time.start')}
            isLabelHidden
            value={draft.start}
            onChange={(start) => setDraft({ ...draft, start })}
          />
        )}
      </FieldFrame>
      <DurationPicker slots={draft.slots} onChange={(slots) => setDraft({ ...draft, slots })} />
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  // Offsets the strip's own spacing, so that it lines up with the other controls.
  dateStrip: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
});
