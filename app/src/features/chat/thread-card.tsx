import type { Thread } from '@stylist/domain/chat/schema';
import { formatRecentTime } from '@stylist/domain/text/format';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { CountBadge, StatusBadge } from '../../ui/feedback/badge';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { useWrappingStyle } from '../../ui/layout/use-wrapping-style';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { Avatar } from '../files/avatar';
import { SalonPhoto } from '../files/salon-photo';
import { useUnsentMessages } from './chat-provider';
import { useChatTranslation } from './translations';
import { useCounterpartName } from './use-counterpart-name';

const PHOTO_SIZE = 48;
const MIN_NAME_WIDTH = 110;

interface ThreadCardProps {
  thread: Thread;
  now: EpochMs;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadCard({ thread, now, isSelected, onPress }: ThreadCardProps): ReactNode {
  const t = useChatTranslation();
  const tCommon = useCommonTranslation();
  const language = useLanguage();
  const name = useCounterpartName(thread);
  const nameStyle = useWrappingStyle(MIN_NAME_WIDTH);
  const isHairdresser = useCurrentUser().role === 'hairdresser';
  const hasFailedMessage = useUnsentMessages(thread.id).some(({ status }) => status === 'failed');
  const { lastMessageAt, lastMessageText, unreadCount } = thread;
  return (
    <Card highlighted={isSelected} onPress={onPress}>
      <Row gap="md">
        {isHairdresser ? (
          <View style={styles.photo}>
            <SalonPhoto photoUrl={thread.salonPhotoUrl ?? undefined} height={PHOTO_SIZE} />
          </View>
        ) : (
          <Avatar photoUrl={null} size={PHOTO_SIZE} />
        )}
        <Column fill>
          <Row gap="xs" wrap>
            <Text bold numberOfLines={1} style={nameStyle}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {lastMessageAt && formatRecentTime(Date.parse(lastMessageAt), now, language)}
            </Text>
          </Row>
          <Row gap="sm">
            <Column fill>
              <Text
                variant="support"
                color={unreadCount > 0 ? 'ink' : 'muted'}
                numberOfLines={2}
                breaksAnywhere
              >
                {lastMessageText}
              </Text>
            </Column>
            {hasFailedMessage && <StatusBadge tone="danger" label={t('status.failed')} />}
            {unreadCount > 0 && (
              <View role="img" aria-label={tCommon('unreadCount', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ThreadCardSkeleton(): ReactNode {
  return <CardSkeleton thumbnailSize={PHOTO_SIZE} />;
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.control, overflow: 'hidden', width: PHOTO_SIZE },
});
