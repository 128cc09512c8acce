import type { TeamMember } from '@stylist/domain/teams/schema';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { StatusBadge } from '../../ui/feedback/badge';
import { ListRow } from '../../ui/layout/list-row';
import { MemberSheet } from './member-sheet';
import { useTeamsTranslation } from './translations';

/** For the owner, a colleague's row opens the actions on that colleague. */
export function MemberRow({ member }: { member: TeamMember }): ReactNode {
  const t = useTeamsTranslation();
  const user = useCurrentUser();
  const [isManaging, setIsManaging] = useState(false);
  const isCurrentUser = member.id === user.id;
  const name = member.displayName ?? t('members.unnamed');
  return (
    <>
      <ListRow
        icon={member.isOwner ? Crown : User}
        label={isCurrentUser ? t('members.you', { name }) : name}
        description={member.email}
        accessory={member.isOwner && <StatusBadge tone="primary" label={t('members.owner')} />}
        onPress={user.isOwner && !isCurrentUser ? () => setIsManaging(true) : undefined}
      />
      {isManaging && (
        <MemberSheet userId={member.id} name={name} onClose={() => setIsManaging(false)} />
      )}
    </>
  );
}
