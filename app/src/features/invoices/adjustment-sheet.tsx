import type { Adjustment } from '@stylist/domain/billing/invoice-schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { ADJUSTMENT_KINDS, AdjustmentForm, toAdjustmentValues } from './adjustment-form';
import { useIssuingTranslation } from './issuing-translations';

interface AdjustmentSheetProps {
  recipientName: string;
  /** Undefined for a new line. */
  adjustment: Adjustment | undefined;
  onSave: (adjustment: Adjustment) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function AdjustmentSheet({
  recipientName,
  adjustment,
  onSave,
  onRemove,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const t = useIssuingTranslation();
  const { control, formState, submit } = useSchemaForm({
    schema: AdjustmentForm,
    defaultValues: toAdjustmentValues(adjustment),
    onSubmit: (output) => Promise.resolve(output).then(onSave),
  });
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <Sheet
      title={t('adjustment.title', { name: recipientName })}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button variant="filled" label={t('adjustment.submit')} onPress={submit} />
          {adjustment && (
            <Button
              variant="danger"
              icon={Trash}
              label={t('adjustment.remove')}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <SegmentedControl
        label={t('adjustment.kind')}
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`adjustment.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <TextField
        control={control}
        name="description"
        label={t('adjustment.description')}
        placeholder={t(`adjustment.placeholder.${kind.value}`)}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="amountYen"
        label={t('adjustment.amount')}
        suffix={t('adjustment.unit')}
        inputMode="numeric"
        autoComplete="off"
      />
    </Sheet>
  );
}
