import { requireSuccess } from '@stylist/server/test/support/api-client';
import {
  requestCancellation,
  requestException,
} from '@stylist/server/test/support/booking-requests';
import {
  applyToSalon,
  createBooking,
  createColleague,
  createOffer,
  createSalon,
  createSignedContract,
  signUpUser,
  type TestSalon,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { sendMessages } from '@stylist/server/test/support/chat';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { TEST_START, TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { createSampleHairdresser, createSampleSalon, type NameLength } from './scenario-parties';

const SAMPLE_BANK = {
  bankName: '見本銀行',
  branch: '見本支店',
  accountType: 'ordinary',
  accountNo: '0000000',
};
const PAST_DATES = [
  '2026-12-18',
  '2026-12-22',
  '2026-12-26',
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
];

/** Tomorrow's other bookings at the home salon, as renter index, seat index, start and slots. */
const TOMORROW_BOOKINGS = [
  [1, 1, '09:30', 4],
  [2, 2, '10:45', 4],
  [1, 3, '10:30', 8],
  [2, 0, '12:00', 4],
  [2, 1, '13:00', 10],
  [1, 0, '13:30', 8],
  [0, 5, '14:00', 6],
] as const;

/** Returns the first renter's first booking, which is in December. */
async function createPastBookings(salon: TestSalon, renters: TestUser[]) {
  const bookings = [];
  for (const [dateIndex, date] of PAST_DATES.entries()) {
    for (const [index, renter] of renters.entries()) {
      const start = `${date} ${10 + dateIndex + index}:00`;
      bookings.push(await createBooking(renter, salon.seatIds[index], start, 12 - 2 * index));
    }
  }
  return bookings[0];
}

/** Returns the first renter's next booking. */
async function createUpcomingSchedule(salon: TestSalon, renters: TestUser[]) {
  const { staff, seatIds } = salon;
  const [hairdresser] = renters;
  const booking = await createBooking(hairdresser, seatIds[0], `${TOMORROW} 10:00`, 5);
  for (const [renterIndex, seatIndex, start, slots] of TOMORROW_BOOKINGS) {
    await createBooking(renters[renterIndex], seatIds[seatIndex], `${TOMORROW} ${start}`, slots);
  }
  await createBooking(renters[1], seatIds[1], '2027-01-09 09:30');
  await createBooking(renters[2], seatIds[2], '2027-01-09 10:45');
  await createBooking(hairdresser, seatIds[2], '2027-01-12 13:00', 12);
  const cancelled = await createBooking(hairdresser, seatIds[0], '2027-01-14 10:00');
  await requireSuccess(requestCancellation(hairdresser, cancelled));

  const repairTime = { seatId: seatIds[4], startAt: toJst(`${TOMORROW} 09:30`), slots: 26 };
  const cleaningTime = { seatId: seatIds[1], startAt: toJst(`${TOMORROW} 12:00`), slots: 4 };
  await requireSuccess(staff.post('/blocks', { ...repairTime, note: '修理' }));
  await requireSuccess(staff.post('/blocks', { ...cleaningTime, note: '清掃' }));
  await requireSuccess(hairdresser.post('/seat-watches', cleaningTime));
  await requireSuccess(requestException(salon, '2027-01-19'));
  return booking;
}

/** Invoices December, and leaves the second renter's invoice under correction. */
async function createInvoices({ staff }: TestSalon, renters: TestUser[]) {
  await requireSuccess(
    staff.put('/billing-details', {
      legalName: '見本株式会社',
      bankAccount: SAMPLE_BANK,
      dueDay: 25,
    }),
  );
  const { items } = await requireSuccess(staff.post('/invoices', { month: '2026-12' }));
  const [invoice, cancelledInvoice] = renters.map(({ id }) =>
    items.find((item: { hairdresserId: string }) => item.hairdresserId === id),
  );
  await requireSuccess(staff.post(`/invoices/${cancelledInvoice.id}/cancel`));
  return { invoice, cancelledInvoice };
}

async function markNotificationsRead(user: TestUser) {
  const { items } = await requireSuccess(user.get('/notifications'));
  await requireSuccess(user.post(`/notifications/${items[0].id}/read`, { includeOlder: true }));
}

async function createThread(server: TestServer, { id, staff }: TestSalon, hairdresser: TestUser) {
  const pairId = `${id}:${hairdresser.id}`;
  const messages = [
    [staff, '2027-01-06 15:02', 'いつもご利用ありがとうございます。今年もよろしくお願いします。'],
    [hairdresser, '2027-01-06 15:10', 'こちらこそ。金曜日にカラー剤を持ち込んでもよいですか？'],
    [staff, `${TODAY} 08:54`, 'はい、大丈夫です。ロッカーもお使いください。'],
  ] as const;
  for (const [sender, time, text] of messages) {
    server.clock.setTime(toJst(time));
    await sendMessages(server, sender, pairId, [text]);
  }
  return pairId;
}

/**
 * Plays three weeks at a sample salon, ending at `TEST_START`. `hairdresser` rents there, and has
 * an offer from a second salon and an interview with a third.
 */
export async function createScenario(server: TestServer, nameLength: NameLength = 'typical') {
  server.clock.setTime(toJst('2026-12-16 11:00'));
  const salons = [];
  const hairdressers = [];
  for (const index of [0, 1, 2, 3, 4]) {
    salons.push(await createSampleSalon(server, index, nameLength));
    hairdressers.push(await createSampleHairdresser(server, index, nameLength));
  }
  const [salon, unappliedSalon, offeringSalon, interviewingSalon] = salons;
  const [hairdresser, , , applicant, interviewee] = hairdressers;
  const renters = hairdressers.slice(0, 3);
  const contracts = [];
  for (const renter of renters) {
    contracts.push(
      await createSignedContract(renter, salon, { ...SAMPLE_BANK, legalName: renter.name }),
    );
  }
  const colleague = await createColleague(server, salon);
  const invoicedBooking = await createPastBookings(salon, renters);

  server.clock.setTime(toJst('2027-01-05 10:30'));
  const invoices = await createInvoices(salon, renters);
  const booking = await createUpcomingSchedule(salon, renters);
  for (const user of [hairdresser, salon.staff]) await markNotificationsRead(user);
  const applicationId = await applyToSalon(applicant, salon);
  const offer = await createOffer(hairdresser, offeringSalon);
  const interviewStart = toJst(`${TOMORROW} 17:00`);
  const hairdresserInterview = await createInterview(
    hairdresser,
    interviewingSalon,
    interviewStart,
  );
  const openInterview = await createInterview(interviewee, salon);
  const pairId = await createThread(server, salon, hairdresser);
  server.clock.setTime(TEST_START);

  return {
    users: {
      hairdresser,
      owner: salon.staff,
      colleague,
      newHairdresser: await signUpUser(server, 'hairdresser'),
      newStaff: await signUpUser(server, 'salon_staff'),
      newOwner: (await createSalon(server, { seatLabels: [] })).staff,
    },
    ...invoices,
    salon,
    unappliedSalon,
    contract: contracts[0],
    offer,
    applicationId,
    hairdresserInterview,
    openInterview,
    booking,
    invoicedBooking,
    pairId,
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
