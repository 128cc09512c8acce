import { useMutation } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorNotice } from '../../ui/feedback/notice';
import { QueryView } from '../../ui/feedback/query-view';
import { showToast } from '../../ui/feedback/toast';
import { Card, CardList } from '../../ui/layout/card';
import { ExternalLinkRow } from '../../ui/layout/external-link-row';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text';
import { useCalendarFeed, useCreateFeedAddress, useDisableFeed } from './queries';
import { useCalendarFeedTranslation } from './translations';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function CalendarFeedScreen(): ReactNode {
  const t = useCalendarFeedTranslation();
  const query = useCalendarFeed();
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {({ url }) =>
          url === null ? (
            <FeedIntroduction />
          ) : (
            <>
              <SubscriptionSection url={url} />
              <AddressSection url={url} />
              <RevocationRows />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function FeedIntroduction(): ReactNode {
  const t = useCalendarFeedTranslation();
  const creation = useCreateFeedAddress();
  return (
    <>
      <EmptyState
        icon={CalendarSync}
        title={t('off.title')}
        body={t('off.body')}
        action={{
          variant: 'filled',
          label: t('off.action'),
          isLoading: creation.isPending,
          requiresConnection: true,
          onPress: creation.mutate,
        }}
      />
      <ErrorNotice error={creation.error} />
    </>
  );
}

function SubscriptionSection({ url }: { url: string }): ReactNode {
  const t = useCalendarFeedTranslation();
  const webcalUrl = url.replace(/^https?:/, 'webcal:');
  return (
    <Section title={t('subscribe.title')} description={t('subscribe.description')}>
      <CardList>
        {/* Android has no built-in handler for the webcal scheme. */}
        {Platform.OS !== 'android' && (
          <ExternalLinkRow icon={CalendarPlus} label={t('subscribe.calendarApp')} url={webcalUrl} />
        )}
        <ExternalLinkRow
          icon={CalendarPlus}
          label={t('subscribe.google')}
          url={GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl)}
        />
      </CardList>
    </Section>
  );
}

function AddressSection({ url }: { url: string }): ReactNode {
  const t = useCalendarFeedTranslation();
  const { copyText } = useRuntime().services;
  const copying = useMutation({
    mutationFn: () => copyText(url),
    onSuccess: () => showToast(t('address.copied')),
  });
  return (
    <Section title={t('address.title')} description={t('address.description')}>
      <Card>
        <Text variant="support" selectable>
          {url}
        </Text>
        <ErrorNotice error={copying.error} />
        <Button icon={Copy} label={t('address.copy')} onPress={copying.mutate} />
      </Card>
    </Section>
  );
}

function RevocationRows(): ReactNode {
  const t = useCalendarFeedTranslation();
  const mutations = { replace: useCreateFeedAddress(), disable: useDisableFeed() };
  const [action, setAction] = useState<keyof typeof mutations | null>(null);
  return (
    <>
      <CardList>
        <ListRow
          icon={RefreshCw}
          label={t('replace.action')}
          onPress={() => setAction('replace')}
        />
        <ListRow
          icon={CalendarOff}
          label={t('disable.action')}
          destructive
          onPress={() => setAction('disable')}
        />
      </CardList>
      {action && (
        <ConfirmSheet
          title={t(`${action}.title`)}
          message={t(`${action}.body`)}
          confirmLabel={t(`${action}.confirm`)}
          onConfirm={mutations[action].mutateAsync}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
