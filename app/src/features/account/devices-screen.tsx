import type { SessionInfo } from '@stylist/domain/auth/recovery-schema';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { DeviceRow } from './device-row';
import { EndSessionsSheet } from './end-sessions-sheet';
import { useSessions } from './queries';
import { useAccountTranslation } from './translations';

export function DevicesScreen(): ReactNode {
  const t = useAccountTranslation();
  const query = useSessions();
  return (
    <QueryScreen title={t('devices.title')} query={query} skeleton={<ListSkeleton />}>
      {({ items: sessions }) => (
        <Screen title={t('devices.title')} onRefresh={query.refetch}>
          <Section title={t('devices.current')}>
            <DeviceList sessions={sessions.filter(({ isCurrent }) => isCurrent)} />
          </Section>
          <OtherDevices sessions={sessions.filter(({ isCurrent }) => !isCurrent)} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function DeviceList({ sessions }: { sessions: SessionInfo[] }): ReactNode {
  return (
    <CardList>
      {sessions.map((session) => (
        <DeviceRow key={session.id} session={session} />
      ))}
    </CardList>
  );
}

function OtherDevices({ sessions }: { sessions: SessionInfo[] }): ReactNode {
  const t = useAccountTranslation();
  const [isEnding, setIsEnding] = useState(false);
  if (sessions.length === 0) return <Notice tone="good" message={t('devices.noOthers')} />;
  return (
    <Section title={t('devices.others')} description={t('devices.advice')}>
      <DeviceList sessions={sessions} />
      <Button variant="danger" label={t('devices.endAll')} onPress={() => setIsEnding(true)} />
      {isEnding && (
        <EndSessionsSheet title={t('devices.endAll')} onClose={() => setIsEnding(false)} />
      )}
    </Section>
  );
}
