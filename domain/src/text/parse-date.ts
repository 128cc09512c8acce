import { isValidDate, type IsoDate } from '../time/jst';
import { toHalfWidth } from './normalize';

const ERAS = [
  { names: ['昭和', 'S'], firstDate: '1926-12-25', lastDate: '1989-01-07' },
  { names: ['平成', 'H'], firstDate: '1989-01-08', lastDate: '2019-04-30' },
  { names: ['令和', 'R'], firstDate: '2019-05-01', lastDate: '2099-12-31' },
];
const EARLIEST_DATE = '1900-01-01';

const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})?$/;
const SEPARATED_DATE = /^(\D*)(\d{1,4})[年/.-](\d{1,2})(?:月|[月/.-](\d{1,2})日?)?$/;

function insertSeparators(text: string): string {
  return toHalfWidth(text)
    .toUpperCase()
    .replace('元年', '1年')
    .replace(/生(まれ)?$/, '')
    .replaceAll('・', '/') // A Japanese keyboard produces ・ for the slash key.
    .replace(/(\d)\s+(?=\d)/g, '$1/')
    .replace(/\s/g, '')
    .replace(COMPACT_DATE, '$1/$2/$3')
    .replace(/\/$/, '');
}

/**
 * Parses `1990/4/1`, `19900401`, `1990年4月1日` or `平成2年4月1日`, and returns null for anything
 * else or for a date that does not exist. With `precision` set to `month`, the day may be
 * omitted and defaults to 1.
 */
export function parseTypedDate(text: string, precision: 'day' | 'month'): IsoDate | null {
  const [, eraName, yearText, month, day] = SEPARATED_DATE.exec(insertSeparators(text)) ?? [];
  if (!yearText || !month || (precision === 'day' && !day)) return null;

  const era = ERAS.find(({ names }) => names.includes(eraName ?? ''));
  if (!era && (eraName || yearText.length !== 4)) return null;

  const year = Number(yearText) + (era ? Number(era.firstDate.slice(0, 4)) - 1 : 0);
  const yearMonth = `${year}-${month.padStart(2, '0')}`;
  const date = `${yearMonth}-${(day ?? '1').padStart(2, '0')}`;
  const latestMeantDate = day ? date : `${yearMonth}-31`;
  const isInsideEra = !era || (era.firstDate <= latestMeantDate && date <= era.lastDate);
  return isValidDate(date) && date >= EARLIEST_DATE && isInsideEra ? date : null;
}
