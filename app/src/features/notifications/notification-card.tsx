import { describeNotification } from '@stylist/domain/notifications/describe-notification';
import {
  NOTIFICATION_TYPES,
  type SubjectType,
} from '@stylist/domain/notifications/notification-types';
import type { Notification } from '@stylist/domain/notifications/schema';
import { formatRecentTime } from '@stylist/domain/text/format';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { useNotificationsTranslation } from './translations';

const SUBJECT_ICONS: Partial<Record<SubjectType, LucideIcon>> = {
  application: FileText,
  interview: Video,
  contract: FilePenLine,
  booking: CalendarCheck,
  message: MessageCircle,
  invoice: ReceiptText,
};

interface NotificationCardProps {
  notification: Notification;
  now: EpochMs;
  onOpen: (path: string) => void;
}

export function NotificationCard({ notification, now, onOpen }: NotificationCardProps): ReactNode {
  const t = useNotificationsTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { title, body, path } = describeNotification(notification, language);
  const icon = SUBJECT_ICONS[NOTIFICATION_TYPES[notification.kind].subject] ?? Bell;
  const isUnread = notification.readAt === null;
  return (
    <Card onPress={() => onOpen(path)}>
      <Row gap="md" align="flex-start">
        <View style={[styles.iconCircle, isUnread && styles.unreadIconCircle]}>
          <Icon icon={icon} color={isUnread ? 'primary' : 'muted'} />
          {isUnread && <View role="img" aria-label={t('unread')} style={styles.unreadDot} />}
        </View>
        <Column fill gap="xs">
          <Text bold={isUnread}>{title}</Text>
          <Text variant="support" color="muted" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption" color="muted">
            {formatRecentTime(Date.parse(notification.createdAt), now, language)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconCircle: { backgroundColor: colors.sunken, borderRadius: RADIUS.pill, padding: 10 },
  unreadIconCircle: { backgroundColor: colors.primarySoft },
  unreadDot: {
    backgroundColor: colors.danger,
    borderRadius: RADIUS.pill,
    height: 10,
    position: 'absolute',
    right: 0,
    top: 0,
    width: 10,
  },
}));
