import { toPairId, type Parties } from '@stylist/domain/parties';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { useChatTranslation } from './translations';

function openThread(parties: Parties): void {
  router.push(`/threads/${toPairId(parties)}`);
}

export function ChatButton({ parties, fill }: { parties: Parties; fill?: boolean }): ReactNode {
  const t = useChatTranslation();
  return (
    <Button
      icon={MessageCircle}
      label={t('title')}
      fill={fill}
      onPress={() => openThread(parties)}
    />
  );
}

export function ChatRow({ parties }: { parties: Parties }): ReactNode {
  const t = useChatTranslation();
  const { role } = useCurrentUser();
  return (
    <ListRow icon={MessageCircle} label={t(`open.${role}`)} onPress={() => openThread(parties)} />
  );
}
