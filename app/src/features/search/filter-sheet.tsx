import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Sheet } from '../../ui/sheets/sheet';
import { useSearchTranslation } from './translations';

export interface FilterEditorProps<Value> {
  /** Null while the filter is not set. */
  value: Value | null;
  onChange: (value: Value | null) => void;
  onClose: () => void;
}

interface FilterSheetProps<Value> extends FilterEditorProps<Value> {
  title: string;
  /** The edited value, which replaces `value` on submission. */
  draft: Value | null;
  disabledReason?: string;
  children: ReactNode;
}

/** A sheet with the buttons that set or clear one filter. */
export function FilterSheet<Value>({
  title,
  value,
  draft,
  disabledReason,
  onChange,
  onClose,
  children,
}: FilterSheetProps<Value>): ReactNode {
  const t = useSearchTranslation();

  function submitValue(nextValue: Value | null): void {
    onChange(nextValue);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="filled"
            label={t('filter.submit')}
            disabledReason={disabledReason}
            onPress={() => submitValue(draft)}
          />
          {value !== null && (
            <Button variant="text" label={t('filter.clear')} onPress={() => submitValue(null)} />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
