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

/** Prefixes `addressText` with the prefecture and city, unless they were typed into it already. */
export function formatAddress({
  prefecture,
  city,
  addressText,
}: Pick<Salon, 'prefecture' | 'city' | 'addressText'>): string {
  if (addressText.includes(prefecture) && addressText.includes(city)) return addressText;
  return addressText.startsWith(city) ? prefecture + addressText : prefecture + city + addressText;
}
