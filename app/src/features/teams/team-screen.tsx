import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { OwnSalon } from '../salon-setup/own-salon';
import { DisplayNamePrompt } from './display-name';
import { InvitationRow } from './invitation-row';
import { InviteButton } from './invite-button';
import { LeaveSalonRow } from './leave-salon-row';
import { MemberRow } from './member-row';
import { useTeam } from './queries';
import { useTeamsTranslation } from './translations';

export function TeamScreen(): ReactNode {
  const t = useTeamsTranslation();
  return (
    <OwnSalon title={t('title')} skeleton={<ListSkeleton />}>
      {({ name }) => <SalonTeam salonName={name} />}
    </OwnSalon>
  );
}

function SalonTeam({ salonName }: { salonName: string }): ReactNode {
  const t = useTeamsTranslation();
  const { isOwner } = useCurrentUser();
  const query = useTeam();
  return (
    <QueryScreen title={t('title')} query={query} skeleton={<ListSkeleton />}>
      {({ members, invitations }) => (
        <Screen
          title={t('title')}
          onRefresh={query.refetch}
          footer={<InviteButton salonName={salonName} />}
        >
          <DisplayNamePrompt />
          <Section title={t('members.title')} description={t('members.description')}>
            <CardList>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </CardList>
          </Section>
          {isOwner && invitations.length > 0 && (
            <Section title={t('invitation.listTitle')}>
              <CardList>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </CardList>
            </Section>
          )}
          {isOwner && members.length > 1 && (
            <Text variant="support" color="muted">
              {t('leave.ownerHint')}
            </Text>
          )}
          {!isOwner && (
            <CardList>
              <LeaveSalonRow />
            </CardList>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
