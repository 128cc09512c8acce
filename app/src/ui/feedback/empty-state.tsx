import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { Icon } from '../icon';
import { Column } from '../layout/flex';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACE } from '../theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  /** The one action that fills the empty list. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color="primary" size={32} />
      </View>
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="support" color="muted" align="center">
          {body}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: SPACE.lg, paddingVertical: 48 },
  iconCircle: { backgroundColor: colors.primarySoft, borderRadius: RADIUS.pill, padding: 20 },
}));
