import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Row } from '../layout/flex';
import { Text } from '../text';
import { IconButton } from './icon-button';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepperProps {
  valueText: string;
  decrement: Step;
  increment: Step;
}

// Keeps the buttons from moving under the finger when the text changes its width.
const VALUE_MIN_WIDTH = 56;

export function Stepper({ valueText, decrement, increment }: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton {...decrement} icon={Minus} tone="primary" />
      <Text bold align="center" aria-live="polite" style={{ minWidth: VALUE_MIN_WIDTH }}>
        {valueText}
      </Text>
      <IconButton {...increment} icon={Plus} tone="primary" />
    </Row>
  );
}
