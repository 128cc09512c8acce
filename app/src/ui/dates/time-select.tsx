import { formatClosingTime, formatTimeOfDay } from '@stylist/domain/text/format';
import type { TimeOfDay } from '@stylist/domain/time/jst';
import { SLOT_START_TIMES } from '@stylist/domain/time/slots';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Select, type SelectValueProps } from '../forms/select';

const START_OPTIONS = SLOT_START_TIMES.map((value) => ({ value, label: formatTimeOfDay(value) }));

/** Picks a `TimeOfDay` from 0:00 to 23:45. */
export function StartTimeSelect(props: SelectValueProps): ReactNode {
  return <Select {...props} options={START_OPTIONS} />;
}

/** Picks a `TimeOfDay` after `start`, continuing past 24:00 into the next day. */
export function EndTimeSelect({
  start,
  ...props
}: SelectValueProps & { start: TimeOfDay }): ReactNode {
  const language = useLanguage();
  const times = [
    ...SLOT_START_TIMES.filter((time) => time > start),
    '24:00',
    ...SLOT_START_TIMES.filter((time) => time > '00:00' && time < start),
  ];
  const options = times.map((close) => ({
    value: close,
    label: formatClosingTime({ open: start, close }, language),
  }));
  return <Select {...props} options={options} />;
}
