import { requireSuccess } from '@stylist/server/test/support/api-client';
import { createHairdresser, createSalon } from '@stylist/server/test/support/builders';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { renderPictures } from '../../dev/samples/pictures/render-pictures';
import { SAMPLE_SALONS } from '../../dev/samples/salons';
import { buildContractTerms, buildRules } from '../../dev/samples/terms';

const HAIRDRESSER_NAMES = [
  ['見本 花子', 'ミホン ハナコ'],
  ['仮野 蓮', 'カリノ レン'],
  ['例田 葵', 'レイダ アオイ'],
  ['試村 凛', 'シムラ リン'],
  ['見本 太郎', 'ミホン タロウ'],
];
const HOME_SEAT_LABELS = ['窓側 A', '窓側 B', '個室', '席 4', '席 5', '席 6'];

export type NameLength = 'typical' | 'long';

const SUFFIXES = {
  typical: { salon: '', seat: '', name: '', nameKana: '' },
  long: {
    salon: ' ヘアデザイン＆オーガニックヘッドスパ InternationalFlagship',
    seat: '（シャンプー台付き半個室）',
    name: ' アレクサンドリア・エリザベス',
    nameKana: ' アレクサンドリア エリザベス',
  },
};

/** Creates the salon at `index` of the development samples, with its drawn pictures. */
export async function createSampleSalon(server: TestServer, index: number, nameLength: NameLength) {
  const sample = SAMPLE_SALONS[index];
  const suffixes = SUFFIXES[nameLength];
  const seatLabels = index === 0 ? HOME_SEAT_LABELS : sample.seatLabels;
  const salon = await createSalon(server, {
    ...sample.listing,
    name: sample.listing.name + suffixes.salon,
    seatLabels: seatLabels.map((label) => label + suffixes.seat),
    rules: buildRules(sample),
    contractTerms: buildContractTerms(sample),
    phone: '03-0000-0000',
    entryInstructions: '入口横のキーボックス、暗証番号は 0000 です。',
  });

  const photos: string[] = [];
  for (const picture of await renderPictures(sample.interior, sample.scenes.slice(0, 2))) {
    photos.push((await requireSuccess(salon.staff.post('/salon-photos', picture))).url);
  }
  await requireSuccess(salon.staff.patch(`/salons/${salon.id}`, { photos }));
  return salon;
}

export async function createSampleHairdresser(
  server: TestServer,
  index: number,
  nameLength: NameLength,
) {
  const [baseName, baseNameKana] = HAIRDRESSER_NAMES[index];
  const name = baseName + SUFFIXES[nameLength].name;
  const nameKana = baseNameKana + SUFFIXES[nameLength].nameKana;
  const profile = { name, nameKana, licenceNo: `00000${index + 1}`, yearsExperience: 8 - index };
  return { ...(await createHairdresser(server, profile)), name };
}
