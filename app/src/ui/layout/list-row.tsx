import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { Text } from '../text';
import { CONTROL_HEIGHT, SPACE } from '../theme';
import { Column, Row } from './flex';
import { useWrappingStyle } from './use-wrapping-style';

const MIN_TEXT_WIDTH = 112;

interface ListRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** Shown at the end of the row: a value, a badge or a control. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  destructive,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const color = destructive ? 'danger' : 'ink';
  const textStyle = useWrappingStyle(MIN_TEXT_WIDTH);
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Row fill wrap style={styles.textAndAccessory}>
        <Column style={textStyle}>
          <Text color={color}>{label}</Text>
          {description !== undefined && (
            <Text variant="support" color="muted">
              {description}
            </Text>
          )}
        </Column>
        {accessory}
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  textAndAccessory: { columnGap: SPACE.md, rowGap: SPACE.xs },
});
