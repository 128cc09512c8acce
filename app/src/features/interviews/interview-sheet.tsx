import { findPastStartErrors } from '@stylist/domain/interviews/rules';
import {
  INTERVIEW_DURATIONS,
  InterviewInput,
  type Interview,
} from '@stylist/domain/interviews/schema';
import { getJstDate } from '@stylist/domain/time/jst';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useNow } from '../../core/clock/use-now';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { DateSelect } from '../../ui/dates/date-select';
import { showToast } from '../../ui/feedback/toast';
import { FieldFrame } from '../../ui/forms/field-frame';
import { FieldRow } from '../../ui/forms/field-row';
import { Select, type SelectValueProps } from '../../ui/forms/select';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Column } from '../../ui/layout/flex';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import {
  getDefaultStart,
  HOUR_OPTIONS,
  joinStartParts,
  MINUTE_OPTIONS,
  splitStart,
  type StartParts,
} from './start-parts';
import { useInterviewsTranslation } from './translations';

interface InterviewSheetProps {
  /** The interview to move. Omitted when scheduling a new one. */
  interview?: Interview;
  onSubmit: (input: InterviewInput) => Promise<unknown>;
  onClose: () => void;
}

export function InterviewSheet({ interview, onSubmit, onClose }: InterviewSheetProps): ReactNode {
  const t = useInterviewsTranslation();
  const now = useNow();
  const mode = interview ? 'move' : 'schedule';
  const [defaultValues] = useState({
    startAt: interview?.startAt ?? getDefaultStart(now),
    durationMin: interview?.durationMin ?? INTERVIEW_DURATIONS[0],
  });
  const form = useSchemaForm({
    schema: InterviewInput,
    defaultValues,
    findErrors: (input) => findPastStartErrors(input, now),
    async onSubmit(input) {
      await onSubmit(input);
      showToast(t(`${mode}.done`));
      onClose();
    },
  });
  const start = useController({ control: form.control, name: 'startAt' });
  const duration = useController({ control: form.control, name: 'durationMin' });

  function bindStartPart(name: keyof StartParts): SelectValueProps {
    const parts = splitStart(start.field.value);
    return {
      label: t(`form.${name}`),
      value: parts[name],
      onChange: (value) => start.field.onChange(joinStartParts({ ...parts, [name]: value })),
    };
  }

  return (
    <Sheet
      title={t(`${mode}.action`)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t(`${mode}.submit`)} />}
    >
      <Text variant="support" color="muted">
        {t('form.description')}
      </Text>
      <FieldFrame error={start.fieldState.error?.message}>
        <Column gap="lg">
          <DateSelect {...bindStartPart('date')} minDate={getJstDate(now)} />
          <FieldRow>
            <Select {...bindStartPart('hour')} options={HOUR_OPTIONS} />
            <Select {...bindStartPart('minute')} options={MINUTE_OPTIONS} />
          </FieldRow>
        </Column>
      </FieldFrame>
      <FieldFrame label={t('form.duration')}>
        <SegmentedControl<number>
          label={t('form.duration')}
          options={INTERVIEW_DURATIONS.map((count) => ({
            value: count,
            label: t('form.minutes', { count }),
          }))}
          value={duration.field.value}
          onChange={duration.field.onChange}
        />
      </FieldFrame>
    </Sheet>
  );
}
