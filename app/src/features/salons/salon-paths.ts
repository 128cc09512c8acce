/** The time filter of a search, as the route parameters that carry it to the booking picker. */
export type SearchedTimeParams = Partial<Record<'date' | 'start' | 'slots', string>>;

function toQueryString(params: SearchedTimeParams): string {
  const entries = Object.entries(params).filter(([, value]) => Boolean(value));
  return entries.length === 0 ? '' : `?${new URLSearchParams(entries).toString()}`;
}

export function getSalonPath(salonId: string, searchedTime: SearchedTimeParams = {}): string {
  return `/salons/${salonId}${toQueryString(searchedTime)}`;
}

export function getPickerPath(salonId: string, searchedTime: SearchedTimeParams): string {
  return `/salons/${salonId}/book${toQueryString(searchedTime)}`;
}
