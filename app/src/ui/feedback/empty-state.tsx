import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { IconCircle } from '../icon';
import { Column } from '../layout/flex';
import { Text } from '../text';
import { SPACE, type Tone } from '../theme';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
  /** The one action that fills the empty list. */
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconCircle icon={icon} tone={tone} diameter={72} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="support" color="muted" align="center">
          {body}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.sm, paddingVertical: 48 },
  text: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', minWidth: 200, paddingTop: SPACE.xs },
});
