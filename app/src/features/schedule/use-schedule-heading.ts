import type { Schedule } from '@stylist/domain/bookings/grid-schema';
import { formatDate, formatYen } from '@stylist/domain/text/format';
import type { IsoDate } from '@stylist/domain/time/jst';
import { useLanguage } from '../../core/i18n/language';
import { useIsWideLayout } from '../../ui/theme';
import { calculateDayTotals } from './schedule-day';
import { useScheduleTranslation } from './translations';

/** There is a subtitle while `schedule` loads too, so that the header keeps its height. */
export function useScheduleHeading(
  date: IsoDate,
  schedule: Schedule | undefined,
): { title: string; subtitle: string } {
  const t = useScheduleTranslation();
  const isWide = useIsWideLayout();
  const dateText = formatDate(date, useLanguage());
  const title = isWide ? dateText : t('title');
  if (!schedule) return { title, subtitle: isWide ? t('title') : dateText };

  const { count, totalYen } = calculateDayTotals(schedule);
  const totals = { count, total: formatYen(totalYen) };
  return {
    title,
    subtitle: isWide ? t('totals', totals) : t('datedTotals', { ...totals, date: dateText }),
  };
}
