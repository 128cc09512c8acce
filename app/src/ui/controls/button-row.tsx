import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/flex';

/** Puts buttons side by side while their labels fit on one line, and stacks them otherwise. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" align="flex-start" wrap>
      {Children.map(
        children,
        (button) => button !== null && <View style={styles.item}>{button}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexShrink: 1 } });
