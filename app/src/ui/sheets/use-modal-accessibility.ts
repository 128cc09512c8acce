import type { AccessibilityProps } from 'react-native';

/** iOS and Android confine and restore the screen reader's focus around a modal themselves. */
export function useModalAccessibility(): AccessibilityProps {
  return {};
}
