import type { Message } from '@stylist/domain/chat/schema';
import { formatRecentDate, formatTime } from '@stylist/domain/text/format';
import type { IsoDate } from '@stylist/domain/time/jst';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getProblem } from '../../core/api/errors';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { useLanguage } from '../../core/i18n/language';
import { useIsOnline } from '../../core/query/use-is-online';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../ui/theme';
import { useOutbox } from './chat-provider';
import type { MessageRow } from './message-rows';
import type { UnsentMessage } from './outbox';
import { useChatTranslation } from './translations';

export function MessageBubble({ row, today }: { row: MessageRow; today: IsoDate }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const formatError = useErrorFormatter();
  const { message, author, separatorDate, senderName } = row;
  const isIncoming = author === 'counterpart';
  const isUnsent = 'status' in message;
  return (
    <Column gap="xs" style={styles.row}>
      {separatorDate !== null && (
        <View style={styles.separator}>
          <Text variant="caption" color="muted" bold role="heading" aria-level={2}>
            {formatRecentDate(separatorDate, today, language)}
          </Text>
        </View>
      )}
      {senderName !== null && author !== 'self' && (
        <Text variant="caption" color="muted" align={isIncoming ? undefined : 'right'}>
          {senderName}
        </Text>
      )}
      <Row align="flex-end" style={isIncoming ? styles.incomingLine : styles.outgoingLine}>
        <View testID="message-bubble" style={[styles.bubble, styles[author]]}>
          <Text selectable breaksAnywhere color={author === 'self' ? 'onPrimary' : 'ink'}>
            {message.text}
          </Text>
        </View>
        {isUnsent ? (
          <UnsentStatus message={message} />
        ) : (
          <SentStatus message={message} isOwn={author === 'self'} />
        )}
      </Row>
      {isUnsent && getProblem(message.error) && (
        <Text role="alert" variant="caption" color="danger" align="right">
          {formatError(message.error)}
        </Text>
      )}
    </Column>
  );
}

function SentStatus({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const t = useChatTranslation();
  return (
    <Column align="flex-end">
      {isOwn && <StatusText text={t('status.sent')} />}
      <StatusText text={formatTime(Date.parse(message.sentAt))} />
    </Column>
  );
}

function UnsentStatus({ message }: { message: UnsentMessage }): ReactNode {
  const t = useChatTranslation();
  const styles = useStyles();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  if (message.status === 'sending') return <StatusText text={t('status.sending')} />;
  return (
    <Row>
      <Touchable
        aria-label={t('status.discard')}
        style={styles.action}
        onPress={() => outbox.removeMessage(message.id)}
      >
        <Icon icon={Trash} color="muted" size={16} />
      </Touchable>
      <Touchable
        aria-label={`${t('status.failed')}, ${t('status.retry')}`}
        disabled={!isOnline}
        style={styles.action}
        onPress={() => void outbox.sendMessage(message)}
      >
        <Icon icon={RotateCw} color="danger" size={16} />
        <StatusText text={t('status.retry')} color="danger" />
      </Touchable>
    </Row>
  );
}

function StatusText({
  text,
  color = 'muted',
}: {
  text: string;
  color?: 'muted' | 'danger';
}): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="caption" color={color} maxFontSizeMultiplier={1.4} style={styles.statusText}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
  separator: {
    alignSelf: 'center',
    backgroundColor: colors.sunken,
    borderRadius: RADIUS.pill,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  incomingLine: { gap: 6, paddingRight: SPACE.xl },
  outgoingLine: { flexDirection: 'row-reverse', gap: 6, paddingLeft: SPACE.lg },
  bubble: { borderRadius: 18, flexShrink: 1, paddingHorizontal: 14, paddingVertical: 9 },
  self: { backgroundColor: colors.primary },
  colleague: { backgroundColor: colors.primarySoft },
  counterpart: { backgroundColor: colors.surface, borderColor: colors.line, borderWidth: 1 },
  statusText: { flexShrink: 0 },
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.xs,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
}));
