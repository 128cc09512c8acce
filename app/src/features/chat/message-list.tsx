import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message, Thread } from '@stylist/domain/chat/schema';
import { getJstDate } from '@stylist/domain/time/jst';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useIsOnline } from '../../core/query/use-is-online';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorNotice } from '../../ui/feedback/notice';
import { SPACE } from '../../ui/theme';
import { useOutbox, useUnsentMessages } from './chat-provider';
import { MessageBubble } from './message-bubble';
import { buildMessageRows, isDelivered, type MessageRow } from './message-rows';
import { getLastSequence, hasOlderMessages } from './message-sequence';
import type { MessageHistory } from './queries';
import { useChatTranslation } from './translations';
import { useReadMark } from './use-read-mark';

/** Within this fraction of the viewport from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
}

interface MessageListProps extends Pick<MessageHistory, 'olderPageRequest'> {
  thread: Thread;
  messages: Message[];
}

export function MessageList({ thread, messages, olderPageRequest }: MessageListProps): ReactNode {
  const t = useChatTranslation();
  const { id: userId, role } = useCurrentUser();
  const isOnline = useIsOnline();
  const today = getJstDate(useNow());
  const outbox = useOutbox();
  const unsentMessages = useUnsentMessages(thread.id);
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const { hairdresserId } = thread;
  const rows = useMemo(
    () => buildMessageRows(messages, unsentMessages, { userId, hairdresserId, today }),
    [messages, unsentMessages, userId, hairdresserId, today],
  );

  useReadMark(thread, isAtEnd ? getLastSequence(messages) : 0);

  useEffect(() => {
    for (const message of unsentMessages) {
      if (isDelivered(message, messages)) outbox.removeMessage(message.id);
    }
  }, [messages, outbox, unsentMessages]);

  const sendingMessageId = unsentMessages.findLast(({ status }) => status === 'sending')?.id;
  useEffect(() => {
    if (sendingMessageId) list.current?.scrollToEnd();
  }, [sendingMessageId]);

  function loadOlderPage(): void {
    if (isOnline && hasOlderMessages(messages) && !olderPageRequest.isPending) {
      olderPageRequest.mutate();
    }
  }

  if (rows.length === 0) {
    return <EmptyState icon={MessageCircle} title={t('empty.title')} body={t(`empty.${role}`)} />;
  }
  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => <MessageBubble row={item} today={today} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          hasOlderMessages(messages) ? (
            <View style={styles.header}>
              <Button
                variant="text"
                label={t('loadOlder')}
                isLoading={olderPageRequest.isPending}
                requiresConnection
                onPress={loadOlderPage}
              />
              <ErrorNotice error={olderPageRequest.error} />
            </View>
          ) : null
        }
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <Button
            icon={ArrowDown}
            label={t(thread.unreadCount > 0 ? 'jumpToUnread' : 'jumpToLatest')}
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg },
  jumpButton: { alignSelf: 'center', bottom: SPACE.md, position: 'absolute' },
});
