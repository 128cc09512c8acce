import type { BlockedContact } from '@stylist/domain/moderation/schema';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryView } from '../../ui/feedback/query-view';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { useBlockedContacts } from './queries';
import { useModerationTranslation } from './translations';
import { UnblockButton } from './unblock-button';

export function BlockedContactsScreen(): ReactNode {
  const t = useModerationTranslation();
  const { role } = useCurrentUser();
  const query = useBlockedContacts();
  return (
    <Screen title={t(`list.title.${role}`)} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ items }) => <BlockedContactList contacts={items} />}
      </QueryView>
    </Screen>
  );
}

function BlockedContactList({ contacts }: { contacts: BlockedContact[] }): ReactNode {
  const t = useModerationTranslation();
  if (contacts.length === 0) {
    return (
      <EmptyState icon={ShieldCheck} title={t('list.empty.title')} body={t('list.empty.body')} />
    );
  }
  return (
    <CardList>
      {contacts.map(({ id, name }) => {
        const contact = { pairId: id, name: name ?? t('list.unnamed') };
        return (
          <ListRow
            key={id}
            icon={Ban}
            label={contact.name}
            accessory={<UnblockButton contact={contact} />}
          />
        );
      })}
    </CardList>
  );
}
