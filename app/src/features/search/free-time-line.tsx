import type { BookableTime } from '@stylist/domain/search/schema';
import { formatTimeOnDate, formatYen } from '@stylist/domain/text/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import type { SearchTime } from './filters';
import { useSearchTranslation } from './translations';

interface FreeTimeLineProps {
  bookableTime: BookableTime;
  searchTime: SearchTime;
}

/** The earliest time that matches the search, with its end and total if a duration was set. */
export function FreeTimeLine({ bookableTime, searchTime }: FreeTimeLineProps): ReactNode {
  const t = useSearchTranslation();
  const language = useLanguage();
  const start = formatTimeOnDate(Date.parse(bookableTime.startAt), searchTime.date, language);
  const end = formatTimeOnDate(Date.parse(bookableTime.endAt), searchTime.date, language);
  const hasDuration = searchTime.slots !== undefined;
  return (
    <Row gap="xs">
      <Icon icon={CircleCheck} color="good" size={16} />
      <Text variant="support" color="good" bold fill>
        {hasDuration ? t('free.range', { start, end }) : t('free.from', { start })}
      </Text>
      {hasDuration && (
        <Text variant="support" color="muted">
          {t('free.total', { price: formatYen(bookableTime.priceYen) })}
        </Text>
      )}
    </Row>
  );
}
