import type { DailyHours, WeekdayHours } from '@stylist/domain/salons/opening-hours';
import { formatDailyHours, formatWeekday } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { useSalonsTranslation } from './translations';
import { groupWeeklyHours, isAllDay, type HoursGroup } from './weekly-hours';

/** `hours` is null for a closed day. */
export function DailyHoursText({ hours }: { hours: DailyHours | null }): ReactNode {
  const t = useSalonsTranslation();
  const language = useLanguage();
  if (!hours) return <Text color="muted">{t('hours.closed')}</Text>;
  return <Text>{isAllDay(hours) ? t('hours.allDay') : formatDailyHours(hours, language)}</Text>;
}

export function HoursTable({ weeklyHours }: { weeklyHours: WeekdayHours[] }): ReactNode {
  const t = useSalonsTranslation();
  const language = useLanguage();
  const groups = groupWeeklyHours(weeklyHours);

  function formatWeekdays({ firstWeekday, lastWeekday }: HoursGroup): string {
    if (groups.length === 1) return t('hours.everyDay');
    const first = formatWeekday(firstWeekday, language);
    const last = formatWeekday(lastWeekday, language);
    return first === last ? first : t('hours.weekdayRange', { first, last });
  }

  return (
    <Card>
      {groups.map((group) => (
        <Row key={group.firstWeekday} gap="md" justify="space-between">
          <Text>{formatWeekdays(group)}</Text>
          <DailyHoursText hours={group.hours} />
        </Row>
      ))}
    </Card>
  );
}
