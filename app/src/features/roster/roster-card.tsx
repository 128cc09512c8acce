import { isNoticeDue } from '@stylist/domain/roster/rules';
import type { RosterContract, RosterEntry } from '@stylist/domain/roster/schema';
import { formatDateTime, formatFullDate } from '@stylist/domain/text/format';
import { getJstDate, type Instant } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Touchable } from '../../ui/controls/touchable';
import { StatusBadge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/icon';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useRosterTranslation } from './translations';

interface RosterCardProps {
  entry: RosterEntry;
  onEditRecord: () => void;
}

export function RosterCard({ entry, onEditRecord }: RosterCardProps): ReactNode {
  return (
    <CardList>
      <Touchable onPress={onEditRecord}>
        <RosterRecord entry={entry} />
      </Touchable>
      {entry.contracts.map((contract) => (
        <SignedContractRow key={contract.id} contract={contract} />
      ))}
    </CardList>
  );
}

function RosterRecord({ entry }: { entry: RosterEntry }): ReactNode {
  const t = useRosterTranslation();
  const language = useLanguage();
  const { name, legalName, licenceSeenOn, noticeFiledOn } = entry;
  return (
    <Column padding="lg" gap="sm">
      <Row gap="sm">
        <Column fill>
          <Text variant="heading">{legalName}</Text>
          {name !== null && name !== legalName && (
            <Text variant="support" color="muted">
              {name}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
      {isNoticeDue(entry) && (
        <Row gap="sm" wrap>
          <StatusBadge tone="warn" label={t('noticeDue')} />
          <Text variant="support" color="warn">
            {t('nextBooking', { time: formatDateTime(Date.parse(entry.nextBookingAt), language) })}
          </Text>
        </Row>
      )}
      <Column gap="xs">
        <ValueRow label={t('licenceNo')} value={entry.licenceNo ?? t('accountDeleted')} />
        <ValueRow
          label={t('licenceSeenOn')}
          value={licenceSeenOn && formatFullDate(licenceSeenOn, language)}
        />
        <ValueRow
          label={t('noticeFiledOn')}
          value={noticeFiledOn && formatFullDate(noticeFiledOn, language)}
        />
      </Column>
    </Column>
  );
}

function SignedContractRow({ contract }: { contract: RosterContract }): ReactNode {
  const t = useRosterTranslation();
  const language = useLanguage();
  const formatDateOf = (instant: Instant): string =>
    formatFullDate(getJstDate(Date.parse(instant)), language);
  const start = formatDateOf(contract.signedAt);
  const end = contract.endedAt && formatDateOf(contract.endedAt);
  return (
    <ListRow
      icon={ScrollText}
      label={t(end ? 'contract.ended' : 'contract.active')}
      description={
        end ? t('contractPeriod.ended', { start, end }) : t('contractPeriod.active', { start })
      }
      onPress={() => router.push(`/contracts/${contract.id}`)}
    />
  );
}

function ValueRow({ label, value }: { label: string; value: string | null }): ReactNode {
  const t = useRosterTranslation();
  return (
    <Row wrap style={{ columnGap: SPACE.md }}>
      <Text variant="support" color="muted">
        {label}
      </Text>
      <Text
        variant="support"
        color={value === null ? 'muted' : 'ink'}
        style={{ marginLeft: 'auto' }}
      >
        {value ?? t('notRecorded')}
      </Text>
    </Row>
  );
}
