import { RosterRecordInput, type RosterEntry } from '@stylist/domain/roster/schema';
import { formatFullDate } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useNow } from '../../core/clock/use-now';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { IconButton } from '../../ui/controls/icon-button';
import { CalendarSheet } from '../../ui/dates/calendar-sheet';
import { PickerBox } from '../../ui/forms/picker-box';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Column, Row } from '../../ui/layout/flex';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useSaveRosterRecord } from './queries';
import { useRosterTranslation } from './translations';

export function RosterRecordSheet({
  entry,
  onClose,
}: {
  entry: RosterEntry;
  onClose: () => void;
}): ReactNode {
  const t = useRosterTranslation();
  const tCommon = useCommonTranslation();
  const save = useSaveRosterRecord(entry.id);
  const form = useSchemaForm({
    schema: RosterRecordInput,
    defaultValues: { licenceSeenOn: entry.licenceSeenOn, noticeFiledOn: entry.noticeFiledOn },
    onSubmit: (input) => save.mutateAsync(input).then(onClose),
  });
  return (
    <Sheet
      title={entry.legalName}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={tCommon('save')} />}
    >
      <RecordDateField control={form.control} name="licenceSeenOn" />
      <RecordDateField control={form.control} name="noticeFiledOn" />
      <Text variant="support" color="muted">
        {t('datesOnly')}
      </Text>
    </Sheet>
  );
}

interface RecordDateFieldProps {
  control: Control<RosterRecordInput, unknown, RosterRecordInput>;
  name: keyof RosterRecordInput;
}

/** Unlike `DateSelect`, it shows the year and can be cleared. */
function RecordDateField({ control, name }: RecordDateFieldProps): ReactNode {
  const t = useRosterTranslation();
  const language = useLanguage();
  const today = getJstDate(useNow());
  const { value, onChange } = useController({ control, name }).field;
  const label = t(name);
  return (
    <Row gap="xs" align="flex-end">
      <Column fill>
        <PickerBox
          icon={Calendar}
          label={label}
          placeholder={t('notRecorded')}
          valueText={value === null ? '' : formatFullDate(value, language)}
          renderSheet={(closeSheet) => (
            <CalendarSheet
              title={label}
              value={value ?? today}
              maxDate={today}
              onSelect={onChange}
              onClose={closeSheet}
            />
          )}
        />
      </Column>
      {value !== null && (
        <IconButton icon={X} label={t('clearDate', { label })} onPress={() => onChange(null)} />
      )}
    </Row>
  );
}
