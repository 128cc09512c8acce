import type { WeekdayHours } from '@stylist/domain/salons/opening-hours';
import type { SalonInput } from '@stylist/domain/salons/schema';
import type { TimeOfDay } from '@stylist/domain/time/jst';
import { INTERIORS, type Interior } from './pictures/interiors';
import type { SceneName } from './pictures/scenes';

export interface SampleSalon {
  /** The local part of the owner's email address. */
  key: string;
  listing: Required<
    Omit<SalonInput, 'photos' | 'rules' | 'contractTerms' | 'phone' | 'entryInstructions'>
  >;
  seatLabels: string[];
  houseRule: string;
  interior: Interior;
  scenes: SceneName[];
}

const MONDAY = 1;
const TUESDAY = 2;

function buildHours(open: TimeOfDay, close: TimeOfDay, closedWeekday?: number): WeekdayHours[] {
  return [0, 1, 2, 3, 4, 5, 6]
    .filter((weekday) => weekday !== closedWeekday)
    .map((weekday) => ({ weekday, open, close }));
}

function buildSeatLabels(seatCount: number): string[] {
  return Array.from({ length: seatCount }, (_label, index) => `席 ${index + 1}`);
}

/** In the order of the search results. */
export const SAMPLE_SALONS: SampleSalon[] = [
  {
    key: 'omotesando',
    listing: {
      name: '見本アトリエ 表参道',
      prefecture: '東京都',
      city: '渋谷区',
      addressText: '見本町1-2-3 2F',
      hours: buildHours('09:00', '21:00'),
      pricePerSlotYen: 500,
      cancelCutoffHours: 24,
    },
    seatLabels: ['窓側 A', '窓側 B', '個室'],
    houseRule: '個室は着付けやお子さま連れのお客さまにもお使いいただけます。',
    interior: INTERIORS.oak,
    scenes: ['stations', 'shampoo', 'reception'],
  },
  {
    key: 'shinjuku',
    listing: {
      name: '見本ヘアベース24 新宿',
      prefecture: '東京都',
      city: '新宿区',
      addressText: '見本町2-4-1 B1F',
      hours: buildHours('00:00', '24:00'),
      pricePerSlotYen: 450,
      cancelCutoffHours: 3,
    },
    seatLabels: buildSeatLabels(3),
    houseRule: '22時から翌8時は無人です。退出時は施錠をご確認ください。',
    interior: INTERIORS.indigo,
    scenes: ['window', 'stations', 'shampoo'],
  },
  {
    key: 'nakameguro',
    listing: {
      name: '見本サロン 灯 中目黒',
      prefecture: '東京都',
      city: '目黒区',
      addressText: '見本町3-8-5',
      hours: buildHours('14:00', '02:00'),
      pricePerSlotYen: 450,
      cancelCutoffHours: 12,
    },
    seatLabels: buildSeatLabels(2),
    houseRule: '22時以降は、建物の外での会話をお控えください。',
    interior: INTERIORS.ember,
    scenes: ['reception', 'stations'],
  },
  {
    key: 'ebisu',
    listing: {
      name: '見本シェアサロン 凪 恵比寿',
      prefecture: '東京都',
      city: '渋谷区',
      addressText: '見本町4-1-9 3F',
      hours: buildHours('10:00', '20:00', TUESDAY),
      pricePerSlotYen: 550,
      cancelCutoffHours: 48,
    },
    seatLabels: ['テラス側', '半個室'],
    houseRule: '火曜は定休日です。道具はロッカーでお預かりできます。',
    interior: INTERIORS.sage,
    scenes: ['stations', 'window'],
  },
  {
    key: 'yokohama',
    listing: {
      name: '見本スタジオ 横浜',
      prefecture: '神奈川県',
      city: '横浜市西区',
      addressText: '見本町5-6-2 7F',
      hours: buildHours('08:00', '22:00'),
      pricePerSlotYen: 400,
      cancelCutoffHours: 24,
    },
    seatLabels: buildSeatLabels(12),
    houseRule: 'ご来店時は受付で席番号をお伝えください。',
    interior: INTERIORS.harbor,
    scenes: ['window', 'reception', 'shampoo'],
  },
  {
    key: 'umeda',
    listing: {
      name: '見本ヘアラウンジ 梅田',
      prefecture: '大阪府',
      city: '大阪市北区',
      addressText: '見本町6-3-7 5F',
      hours: buildHours('09:00', '22:00'),
      pricePerSlotYen: 420,
      cancelCutoffHours: 24,
    },
    seatLabels: buildSeatLabels(3),
    houseRule: 'ラウンジのドリンクはお客さまにもお出しいただけます。',
    interior: INTERIORS.lavender,
    scenes: ['shampoo', 'stations', 'reception'],
  },
  {
    key: 'kyoto',
    listing: {
      name: '見本町家サロン 烏丸',
      prefecture: '京都府',
      city: '京都市中京区',
      addressText: '見本町7-1',
      hours: buildHours('10:00', '19:00', MONDAY),
      pricePerSlotYen: 480,
      cancelCutoffHours: 72,
    },
    seatLabels: ['坪庭側', '格子窓側'],
    houseRule: '木造の町家です。薬剤が床についたら、すぐに拭き取ってください。',
    interior: INTERIORS.matcha,
    scenes: ['stations', 'reception'],
  },
  {
    key: 'sakae',
    listing: {
      name: '見本ビューティーラボ 栄',
      prefecture: '愛知県',
      city: '名古屋市中区',
      addressText: '見本町8-2-4 4F',
      hours: buildHours('09:30', '20:30'),
      pricePerSlotYen: 380,
      cancelCutoffHours: 24,
    },
    seatLabels: buildSeatLabels(2),
    houseRule: '撮影用のライトと背景紙を無料で貸し出しています。',
    interior: INTERIORS.rose,
    scenes: ['reception', 'window'],
  },
  {
    key: 'tenjin',
    listing: {
      name: '見本ヘアテラス 天神',
      prefecture: '福岡県',
      city: '福岡市中央区',
      addressText: '見本町9-5-1',
      hours: buildHours('09:00', '20:00'),
      pricePerSlotYen: 350,
      cancelCutoffHours: 6,
    },
    seatLabels: ['テラス側', '奥の席'],
    houseRule: 'テラスでの施術はご遠慮ください。',
    interior: INTERIORS.citrus,
    scenes: ['window', 'shampoo'],
  },
  {
    key: 'sapporo',
    listing: {
      name: '見本サロン 雪音 大通',
      prefecture: '北海道',
      city: '札幌市中央区',
      addressText: '見本町10-4-8 2F',
      hours: buildHours('10:00', '19:00'),
      pricePerSlotYen: 300,
      cancelCutoffHours: 24,
    },
    seatLabels: buildSeatLabels(2),
    houseRule: '冬季は入口で室内履きにお履き替えください。',
    interior: INTERIORS.birch,
    scenes: ['shampoo', 'stations'],
  },
];
