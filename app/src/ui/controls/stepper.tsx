import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/flex';
import { Text } from '../text';
import { SPACE } from '../theme';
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

export function Stepper({ valueText, decrement, increment }: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton {...decrement} icon={Minus} tone="primary" />
      <Text bold align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton {...increment} icon={Plus} tone="primary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  // `minWidth` keeps the buttons from moving under the finger when the text changes its width.
  value: { minWidth: 56, paddingHorizontal: SPACE.xs },
});
