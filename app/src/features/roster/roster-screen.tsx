import { isNoticeDue } from '@stylist/domain/roster/rules';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Notice } from '../../ui/feedback/notice';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { useRoster } from './queries';
import { RosterCard } from './roster-card';
import { RosterRecordSheet } from './roster-record-sheet';
import { useRosterTranslation } from './translations';

export function RosterScreen(): ReactNode {
  const t = useRosterTranslation();
  const query = useRoster();
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedEntry = query.data?.find(({ id }) => id === editedId);
  const dueCount = query.data?.filter(isNoticeDue).length ?? 0;
  return (
    <Screen layout="fixed" title={t('title')} subtitle={t('subtitle')}>
      <PagedList
        query={query}
        skeleton={<CardSkeleton lineCount={6} />}
        header={dueCount > 0 && <Notice tone="warn" message={t('warning', { count: dueCount })} />}
        renderItem={(entry) => (
          <RosterCard entry={entry} onEditRecord={() => setEditedId(entry.id)} />
        )}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t('empty.title')}
            body={t('empty.body')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo('/applicants') }}
          />
        }
      />
      {editedEntry && <RosterRecordSheet entry={editedEntry} onClose={() => setEditedId(null)} />}
    </Screen>
  );
}
