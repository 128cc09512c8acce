import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { Text } from '../text';
import { SPACE } from '../theme';
import {
  FieldFrame,
  useFieldBoxStyle,
  type FieldHandle,
  type FieldLabelProps,
} from './field-frame';

export interface PickerProps extends FieldLabelProps {
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  placeholder?: string;
  error?: string;
  ref?: Ref<FieldHandle>;
}

interface PickerBoxProps extends PickerProps {
  /** Empty while nothing is chosen. */
  valueText: string;
  icon: LucideIcon;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerBox({
  label,
  isLabelHidden,
  placeholder,
  valueText,
  icon,
  renderSheet,
  ...frameProps
}: PickerBoxProps): ReactNode {
  const t = useCommonTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: frameProps.error !== undefined });
  const shownText = valueText || (placeholder ?? t('choose'));
  return (
    <FieldFrame {...frameProps} label={isLabelHidden ? undefined : label}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        style={[
          boxStyle,
          { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
        ]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text color={valueText ? 'ink' : 'muted'} numberOfLines={2} fill>
          {shownText}
        </Text>
        <Icon icon={icon} color="muted" size={18} />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}
