import { formatWeekday } from '@stylist/domain/text/format';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { FieldFrame } from '../../ui/forms/field-frame';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { SPACE } from '../../ui/theme';
import { DailyHoursText } from '../salons/hours-table';
import { DISPLAYED_WEEKDAYS, findDailyHours, replaceDailyHours } from '../salons/weekly-hours';
import { DailyHoursSheet } from './daily-hours-sheet';
import { useSalonFormTranslation } from './form-translations';
import type { SalonForm } from './salon-form';

export function HoursField({ form }: { form: SalonForm }): ReactNode {
  const t = useSalonFormTranslation();
  const language = useLanguage();
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const {
    field: { ref, value: weeklyHours, onChange },
    formState: { errors },
  } = useController({ control: form.control, name: 'hours' });

  function renderWeekday(weekday: number): ReactNode {
    const label = t('hours.weekday', { weekday: formatWeekday(weekday, language) });
    // Closed days have no entry, so the index in an error's path is not the weekday.
    const entryIndex = weeklyHours.findIndex((entry) => entry.weekday === weekday);
    const error = errors.hours?.[entryIndex]?.close?.message;
    return (
      <View key={weekday} role="group" aria-label={label}>
        <ListRow
          label={label}
          accessory={<DailyHoursText hours={findDailyHours(weeklyHours, weekday)} />}
          onPress={() => {
            Keyboard.dismiss();
            setEditedWeekday(weekday);
          }}
        />
        {error !== undefined && (
          <View style={styles.error}>
            <Notice tone="danger" message={error} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Section title={t('hours.title')} description={t('hours.description')}>
      <FieldFrame ref={ref}>
        <CardList>{DISPLAYED_WEEKDAYS.map(renderWeekday)}</CardList>
      </FieldFrame>
      {editedWeekday !== null && (
        <DailyHoursSheet
          weekday={editedWeekday}
          hours={findDailyHours(weeklyHours, editedWeekday)}
          onSubmit={(weekdays, hours) => onChange(replaceDailyHours(weeklyHours, weekdays, hours))}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.sm },
});
