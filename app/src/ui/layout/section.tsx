import type { ReactNode } from 'react';
import { Text } from '../text';
import { Column, Row } from './flex';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row gap="sm">
        <Column fill>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="support" color="muted">
              {description}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A read-only value under its label. */
export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Text variant="support" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
