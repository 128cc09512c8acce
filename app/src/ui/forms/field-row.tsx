import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout/flex';
import { useWrappingStyle } from '../layout/use-wrapping-style';

const MIN_FIELD_WIDTH = 120;

/** Puts fields side by side, and stacks them when the screen is too narrow for the text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const fieldStyle = useWrappingStyle(MIN_FIELD_WIDTH);
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
