import { toPairId } from '@stylist/domain/parties';
import { SAMPLE_JPEG, sendChatMessage } from './account-requests';
import { requireSuccess } from './api-client';
import { enterBooking, issueInvoices, saveBillingDetails } from './billing-builders';
import {
  createBooking,
  createColleague,
  createSalon,
  createSignedContract,
  signUpUser,
  type TestSalon,
  type TestUser,
} from './builders';
import { SAMPLE_PROFILE } from './sample-inputs';
import { toJst } from './test-clock';
import type { TestServer } from './test-server';

// Each value is unique in the test data, so that a text search shows where it has been copied.
export const RENTER_RESUME = {
  name: '見本履歴名',
  nameKana: 'ミホンリレキメイ',
  birthDate: '1988-11-23',
  licenceNo: '9081726354',
  intro: '見本の自己紹介文',
};
export const RENTER_IDENTITY = { legalName: '見本契約名', address: '東京都見本区契約町九丁目' };
export const RENTER_BANK = {
  bankName: '見本借主銀行',
  branch: '見本借主支店',
  accountNo: '9182736',
};
export const RENTER_PRIVATE = {
  memo: '見本の予約メモ',
  pushToken: 'ExpoPushToken[sample-renter]',
  reportDetails: '見本の通報内容',
};
export const MESSAGES = { fromRenter: '見本の質問', fromColleague: '見本の回答' };
export const SALON_RENTER_INFO = { phone: '03-0000-9876', entryInstructions: '見本の入館方法' };
export const SALON_BANK = {
  bankName: '見本貸主銀行',
  branch: '見本貸主支店',
  accountNo: '8273645',
};
export const BLOCK_NOTE = '見本の貸止メモ';
export const COLLEAGUE_NAME = '見本同僚名';

async function createRenterWithPhoto(server: TestServer, salon: TestSalon) {
  const renter = await signUpUser(server, 'hairdresser');
  const { url: photoUrl } = await requireSuccess(renter.post('/resume-photos', SAMPLE_JPEG));
  await requireSuccess(
    renter.put('/me/profile', { ...SAMPLE_PROFILE, ...RENTER_RESUME, photoUrl }),
  );
  await requireSuccess(
    renter.put('/me/device', { pushToken: RENTER_PRIVATE.pushToken, platform: 'ios' }),
  );
  const contract = await createSignedContract(renter, salon, {
    ...RENTER_IDENTITY,
    ...RENTER_BANK,
  });
  return { renter, contract, resumePhotoUrl: photoUrl as string };
}

/** Adds a ¥2,000 booking in November, which is invoiced, and an unbilled ¥3,000 one in December. */
async function createBillingHistory(salon: TestSalon, renter: TestUser) {
  await enterBooking(salon, renter, '2026-11-20 10:00', 4);
  const pastBooking = await enterBooking(salon, renter, '2026-12-10 10:00', 6);
  await saveBillingDetails(salon, { bankAccount: { ...SALON_BANK, accountType: 'ordinary' } });
  const [invoice] = await issueInvoices(salon, { month: '2026-11' });
  return { pastBooking, invoice };
}

/** Creates a salon with an owner, a colleague and a renter who have used every feature. Jobs are left pending. */
export async function createPopulatedSalon(server: TestServer) {
  const salon = await createSalon(server);
  const { staff, seatId } = salon;
  const { url: salonPhotoUrl } = await requireSuccess(staff.post('/salon-photos', SAMPLE_JPEG));
  await requireSuccess(
    staff.patch(`/salons/${salon.id}`, { ...SALON_RENTER_INFO, photos: [salonPhotoUrl] }),
  );
  const colleague = await createColleague(server, salon, COLLEAGUE_NAME);
  const rental = await createRenterWithPhoto(server, salon);
  const { renter } = rental;
  const billing = await createBillingHistory(salon, renter);

  const booking = await createBooking(renter, seatId, '2027-01-15 10:00');
  for (const { id } of [booking, billing.pastBooking]) {
    await requireSuccess(renter.put(`/bookings/${id}/memo`, { memo: RENTER_PRIVATE.memo }));
  }
  const blockedTime = { seatId, startAt: toJst('2027-01-15 12:00'), slots: 4 };
  const block = await requireSuccess(staff.post('/blocks', { ...blockedTime, note: BLOCK_NOTE }));
  const watch = await requireSuccess(renter.post('/seat-watches', blockedTime));
  const feed = await requireSuccess(renter.post('/me/calendar-feed'));

  const pairId = toPairId({ salonId: salon.id, hairdresserId: renter.id });
  await sendChatMessage(server, colleague, pairId, MESSAGES.fromColleague);
  await sendChatMessage(server, renter, pairId, MESSAGES.fromRenter);
  const report = { pairId, category: 'other', details: RENTER_PRIVATE.reportDetails };
  await requireSuccess(renter.post('/reports', report, { 'idempotency-key': 'report' }));

  const calendarToken: string = feed.url.split('/').at(-2);
  return {
    ...rental,
    ...billing,
    salon,
    staff,
    colleague,
    salonPhotoUrl,
    booking,
    block,
    watch,
    pairId,
    calendarToken,
  };
}

export type PopulatedSalon = Awaited<ReturnType<typeof createPopulatedSalon>>;
