import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { useWrappingStyle } from '../layout/use-wrapping-style';
import { Text } from '../text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TONES, useColors, type Tone } from '../theme';

const MIN_MESSAGE_WIDTH = 140;

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  good: CircleCheck,
  warn: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  /** Spans the screen's width, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  isBanner,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const messageWidthStyle = useWrappingStyle(MIN_MESSAGE_WIDTH);
  const isAlert = tone === 'danger';
  useEffect(() => {
    // Unlike a browser, VoiceOver and TalkBack do not announce a view because of its role.
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[isBanner ? styles.banner : styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row gap="sm" style={isBanner && styles.bannerContent}>
        <Icon icon={icon} color={foreground} size={18} />
        <Row fill wrap justify="flex-end">
          <Text variant="support" color={foreground} style={[styles.message, messageWidthStyle]}>
            {message}
          </Text>
          {action}
        </Row>
      </Row>
    </View>
  );
}

/** Describes a failed request. Renders nothing while `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const formatError = useErrorFormatter();
  return error ? <Notice tone="danger" message={formatError(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.md },
  banner: { marginBottom: SPACE.sm },
  bannerContent: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACE.lg,
    width: '100%',
  },
  message: { paddingVertical: SPACE.sm },
});
