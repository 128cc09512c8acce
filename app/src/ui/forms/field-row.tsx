import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../layout/flex';

const MIN_FIELD_WIDTH = 120;

/** Puts fields side by side, and stacks them when the screen is too narrow for the text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (field) => (
        <View style={{ flexBasis: MIN_FIELD_WIDTH * fontScale, flexGrow: 1 }}>{field}</View>
      ))}
    </Row>
  );
}
