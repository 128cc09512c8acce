import { isNoticeDue } from '@stylist/domain/roster/rules';
import type { RosterEntry } from '@stylist/domain/roster/schema';
import { formatDateTime, formatFullDate } from '@stylist/domain/text/format';
import { getJstDate, type Instant } from '@stylist/domain/time/jst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { StatusBadge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { useRosterTranslation } from './translations';

export function RosterCard({
  entry,
  onPress,
}: {
  entry: RosterEntry;
  onPress: () => void;
}): ReactNode {
  const t = useRosterTranslation();
  const language = useLanguage();
  const { name, legalName, contractEndedAt, licenceSeenOn, noticeFiledOn } = entry;
  const formatDateOf = (instant: Instant): string =>
    formatFullDate(getJstDate(Date.parse(instant)), language);
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Column fill>
          <Text variant="heading">{legalName}</Text>
          {name !== null && name !== legalName && (
            <Text variant="support" color="muted">
              {name}
            </Text>
          )}
        </Column>
        {isNoticeDue(entry) && <StatusBadge tone="warn" label={t('noticeDue')} />}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
      {isNoticeDue(entry) && (
        <Text variant="support" color="warn" bold>
          {t('nextBooking', { time: formatDateTime(Date.parse(entry.nextBookingAt), language) })}
        </Text>
      )}
      <Column gap="xs">
        <ValueRow label={t('licenceNo')} value={entry.licenceNo ?? t('accountDeleted')} />
        <ValueRow label={t('contractSigned')} value={formatDateOf(entry.contractSignedAt)} />
        {contractEndedAt !== null && (
          <ValueRow label={t('contractEnded')} value={formatDateOf(contractEndedAt)} />
        )}
        <ValueRow
          label={t('licenceSeenOn')}
          value={licenceSeenOn && formatFullDate(licenceSeenOn, language)}
        />
        <ValueRow
          label={t('noticeFiledOn')}
          value={noticeFiledOn && formatFullDate(noticeFiledOn, language)}
        />
      </Column>
    </Card>
  );
}

function ValueRow({ label, value }: { label: string; value: string | null }): ReactNode {
  const t = useRosterTranslation();
  return (
    <Row gap="md">
      <Text variant="support" color="muted" fill>
        {label}
      </Text>
      <Text variant="support" color={value === null ? 'muted' : 'ink'}>
        {value ?? t('notRecorded')}
      </Text>
    </Row>
  );
}
