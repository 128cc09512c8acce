import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, IconCircle } from '../icon';
import { Card } from '../layout/card';
import { Column, Row } from '../layout/flex';
import { Text } from '../text';

export interface NextStep {
  icon: LucideIcon;
  title: string;
  body: string;
  /** Truncates `body`, if that is a name. */
  maxBodyLines?: number;
  /** Omitted if the step is taken on the current screen. */
  onPress?: () => void;
}

/** Prompts a user who has not finished setting up to take the next step. */
export function NextStepCard({ icon, title, body, maxBodyLines, onPress }: NextStep): ReactNode {
  return (
    <Card flush highlighted={onPress !== undefined} onPress={onPress}>
      <Row gap="md" padding="md">
        <IconCircle icon={icon} diameter={40} />
        <Column fill>
          <Text bold>{title}</Text>
          <Text variant="support" color="muted" numberOfLines={maxBodyLines}>
            {body}
          </Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} color="primary" size={18} />}
      </Row>
    </Card>
  );
}
