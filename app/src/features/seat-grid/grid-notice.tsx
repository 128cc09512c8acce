import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../ui/feedback/notice';
import type { Tone } from '../../ui/theme';

/** A notice for `SeatGrid`. It is announced, because it appears far from the focused cell. */
export function GridNotice({ tone, message }: { tone: Tone; message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Notice tone={tone} message={message} />;
}
