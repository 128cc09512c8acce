import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { Column, Row } from '../layout/flex';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACE } from '../theme';

export interface NextStep {
  icon: LucideIcon;
  title: string;
  body: string;
  /** Omitted if the step is taken on the current screen. */
  onPress?: () => void;
}

/** Prompts a user who has not finished setting up to take the next step. */
export function NextStepCard({ icon, title, body, onPress }: NextStep): ReactNode {
  const styles = useStyles();
  return (
    <Card highlighted={onPress !== undefined} onPress={onPress}>
      <Row gap="md">
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="primary" />
        </View>
        <Column fill>
          <Text bold>{title}</Text>
          <Text variant="support" color="muted">
            {body}
          </Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} color="primary" size={18} />}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconCircle: { backgroundColor: colors.primarySoft, borderRadius: RADIUS.pill, padding: SPACE.md },
}));
