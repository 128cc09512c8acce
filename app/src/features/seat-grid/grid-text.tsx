import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../ui/text';

// Rows have a fixed height, so text in the grid scales less than text elsewhere.
const MAX_FONT_SCALE = 1.2;

export function GridText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
