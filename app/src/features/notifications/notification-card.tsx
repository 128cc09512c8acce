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
import Calendar from 'lucide-react-native/icons/calendar';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { IconCircle } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { useNotificationsTranslation } from './translations';

const ICON_DIAMETER = 40;

const SUBJECT_ICONS: Partial<Record<SubjectType, LucideIcon>> = {
  application: FileText,
  contract: FilePenLine,
  booking: Calendar,
  message: MessageCircle,
  invoice: ReceiptText,
};

function getIcon({ kind }: Notification): LucideIcon {
  // The subject of a scheduled, moved or cancelled interview is its application.
  if (kind.startsWith('interview_')) return Video;
  return SUBJECT_ICONS[NOTIFICATION_TYPES[kind].subject] ?? Bell;
}

interface NotificationCardProps {
  notification: Notification;
  now: EpochMs;
  onOpen: (path: string) => void;
}

export function NotificationCard({ notification, now, onOpen }: NotificationCardProps): ReactNode {
  const t = useNotificationsTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { title, detail, path } = describeNotification(notification, language);
  const isUnread = notification.readAt === null;
  return (
    <Card onPress={() => onOpen(path)}>
      <Row gap="md" align="flex-start">
        <View>
          <IconCircle
            icon={getIcon(notification)}
            tone={isUnread ? 'primary' : 'neutral'}
            diameter={ICON_DIAMETER}
          />
          {isUnread && <View role="img" aria-label={t('unread')} style={styles.unreadDot} />}
        </View>
        <Column fill>
          <Text bold={isUnread}>{title}</Text>
          {notification.counterpartName !== null && (
            <Text variant="support" color="muted" numberOfLines={1}>
              {notification.counterpartName}
            </Text>
          )}
          {detail !== '' && (
            <Text variant="support" numberOfLines={2} breaksAnywhere>
              {detail}
            </Text>
          )}
          <Text variant="caption" color="muted" style={styles.time}>
            {formatRecentTime(Date.parse(notification.createdAt), now, language)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function NotificationCardSkeleton(): ReactNode {
  return <CardSkeleton lineCount={3} thumbnailSize={ICON_DIAMETER} />;
}

const useStyles = createThemedStyles((colors) => ({
  time: { marginTop: SPACE.xs },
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
