import { PREFECTURE_ENGLISH_NAMES } from '../directory/prefectures';
import type { Language } from '../text/language';
import type { Salon } from './schema';

/** `東京都 渋谷区` or `渋谷区, Tokyo` */
export function formatArea(
  { prefecture, city }: Pick<Salon, 'prefecture' | 'city'>,
  language: Language,
): string {
  return language === 'ja'
    ? `${prefecture} ${city}`
    : `${city}, ${PREFECTURE_ENGLISH_NAMES[prefecture]}`;
}

/** Prefixes `addressText` with the prefecture and city, apart from what was typed into it already. */
export function formatAddress({
  prefecture,
  city,
  addressText,
}: Pick<Salon, 'prefecture' | 'city' | 'addressText'>): string {
  if (addressText.includes(prefecture) && addressText.includes(city)) return addressText;
  const ward = city.replace(/^.+市(?=.+区$)/, '');
  const repeatedPrefix = [city, ward].find((name) => addressText.startsWith(name)) ?? '';
  return prefecture + city + addressText.slice(repeatedPrefix.length);
}
