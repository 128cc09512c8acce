import {
  REPORT_CATEGORIES,
  REPORT_DETAILS_MAX_LENGTH,
  ReportInput,
} from '@stylist/domain/moderation/schema';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { Chip } from '../../ui/controls/chip';
import { showToast } from '../../ui/feedback/toast';
import { FieldFrame } from '../../ui/forms/field-frame';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Row } from '../../ui/layout/flex';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import type { Contact } from './contact';
import { useCreateReport } from './queries';
import { useModerationTranslation } from './translations';

interface ReportSheetProps {
  contact: Contact;
  onDone: () => void;
  onClose: () => void;
}

export function ReportSheet({
  contact: { pairId, name },
  onDone,
  onClose,
}: ReportSheetProps): ReactNode {
  const t = useModerationTranslation();
  const createReport = useCreateReport();
  const form = useSchemaForm({
    schema: ReportInput,
    defaultValues: { pairId, category: '', details: '' },
    async onSubmit(report) {
      await createReport.mutateAsync(report);
      showToast(t('report.done'));
      onDone();
    },
  });
  const {
    field: { ref, value: selectedCategory, onChange: selectCategory },
    fieldState: { invalid: isCategoryMissing },
  } = useController({ control: form.control, name: 'category' });

  return (
    <Sheet
      title={t('report.action')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('report.submit')} />}
    >
      <Text variant="support" color="muted">
        {t('report.explanation', { name })}
      </Text>
      <FieldFrame
        ref={ref}
        label={t('report.category')}
        error={isCategoryMissing ? t('report.categoryRequired') : undefined}
      >
        <Row role="radiogroup" aria-label={t('report.category')} gap="sm" wrap>
          {REPORT_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`report.categories.${category}`)}
              isSelected={category === selectedCategory}
              onPress={() => selectCategory(category)}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        control={form.control}
        name="details"
        label={t('report.details')}
        placeholder={t('report.detailsPlaceholder')}
        characterLimit={REPORT_DETAILS_MAX_LENGTH}
        isOptional
        multiline
      />
    </Sheet>
  );
}
