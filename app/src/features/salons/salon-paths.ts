/** The time filter of a search, as the route parameters that carry it to the booking picker. */
export type SearchedTimeParams = Partial<Record<'date' | 'start' | 'slots', string>>;

type PickerParams = Partial<Record<keyof SearchedTimeParams | 'seatId', string | number>>;

function toQueryString(params: PickerParams): string {
  const entries = Object.entries(params)
    .filter(([, value]) => Boolean(value))
    .map(([name, value]): [string, string] => [name, String(value)]);
  return entries.length === 0 ? '' : `?${new URLSearchParams(entries).toString()}`;
}

export function getSalonPath(salonId: string, searchedTime: SearchedTimeParams = {}): string {
  return `/salons/${salonId}${toQueryString(searchedTime)}`;
}

export function getPickerPath(salonId: string, searchedTime: PickerParams): string {
  return `/salons/${salonId}/book${toQueryString(searchedTime)}`;
}
