import { createHash } from 'node:crypto';
import { getPhotoId } from '@stylist/domain/files/schema';
import { addDays, addMonths, getJstDate, getMonth } from '@stylist/domain/time/jst';
import { listItems, SAMPLE_JPEG } from './account-requests';
import { requireSuccess, type ApiClient } from './api-client';
import { enterBooking, issueInvoices, saveBillingDetails } from './billing-builders';
import {
  createBooking,
  createColleague,
  createHairdresser,
  createSalon,
  createSignedContract,
  signUpUser,
  type TestUser,
} from './builders';
import { sendMessages } from './chat';
import { createInterview } from './interview-builders';
import { getIds } from './responses';
import { SAMPLE_PROFILE } from './sample-inputs';
import { toJst } from './test-clock';

async function uploadPhoto(user: TestUser, path: string): Promise<string> {
  return (await requireSuccess(user.post(path, SAMPLE_JPEG))).url;
}

/** Creates one salon with a record for each kind of path. `ids` is keyed by the path segment. */
export async function createSampleRecords(server: Parameters<typeof createSalon>[0]) {
  const today = getJstDate(server.clock.now());
  const date = addDays(today, 3);
  const month = addMonths(getMonth(today), -1);

  const salon = await createSalon(server);
  const { staff: owner, seatId } = salon;
  const salonPhotoUrl = await uploadPhoto(owner, '/salon-photos');
  await requireSuccess(owner.patch(`/salons/${salon.id}`, { photos: [salonPhotoUrl] }));
  const colleague = await createColleague(server, salon);
  const invitation = await requireSuccess(owner.post('/team/invitations'));

  const applicant = await createHairdresser(server);
  const interview = await createInterview(applicant, salon, toJst(`${date} 18:00`));
  const offer = await requireSuccess(
    owner.post(`/applications/${interview.applicationId}/contract`),
  );

  const renter = await signUpUser(server, 'hairdresser');
  const photoUrl = await uploadPhoto(renter, '/resume-photos');
  await requireSuccess(renter.put('/me/profile', { ...SAMPLE_PROFILE, photoUrl }));
  const contract = await createSignedContract(renter, salon);
  const booking = await createBooking(renter, seatId, `${date} 10:00`);
  const blockedTime = { seatId, startAt: toJst(`${date} 13:00`), slots: 4 };
  const block = await requireSuccess(owner.post('/blocks', { ...blockedTime, note: '清掃' }));
  const watch = await requireSuccess(renter.post('/seat-watches', blockedTime));
  const feed = await requireSuccess(renter.post('/me/calendar-feed'));
  await saveBillingDetails(salon);
  await enterBooking(salon, renter, `${month}-25 10:00`);
  const [invoice] = await issueInvoices(salon, { month });
  const pairId = `${salon.id}:${renter.id}`;
  await sendMessages(server, renter, pairId, ['よろしくお願いします。']);

  const ids: Record<string, string[]> = {
    applications: [contract.applicationId, offer.applicationId],
    'blocked-contacts': [pairId],
    blocks: [block.id],
    bookings: [booking.id],
    'calendar-feeds': [feed.url.split('/').at(-2)],
    contracts: [contract.id, offer.id],
    interviews: [interview.id],
    invitations: [invitation.id],
    invoices: [invoice.id],
    members: [colleague.id],
    notifications: getIds(await listItems(renter, '/notifications')),
    'resume-photos': [getPhotoId(photoUrl)],
    roster: [renter.id],
    'salon-photos': [getPhotoId(salonPhotoUrl)],
    salons: [salon.id],
    'seat-watches': [watch.id],
    seats: salon.seatIds,
    statements: [pairId],
    threads: [pairId],
  };
  return {
    owner,
    colleague,
    applicant,
    renter,
    ids,
    date,
    month,
    bookingStart: booking.startAt as string,
  };
}

export type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;

/** Returns the paths at which the renter and the owner read those records. */
export function listReadPaths({ ids, date, month }: SampleRecords) {
  const fillId = (path: string) =>
    path.replace(/([\w-]+)\/:id/, (_match, key: string) => `${key}/${ids[key]?.[0]}`);
  const sharedPaths = [
    '/me',
    '/me/badges',
    '/me/sessions',
    '/applications',
    '/applications/:id',
    '/blocked-contacts',
    '/bookings?period=past',
    '/bookings?period=upcoming',
    '/bookings/:id',
    '/bookings/:id/history',
    '/contracts/:id',
    '/contracts/:id/pdf',
    '/invoices/:id',
    '/invoices/:id/pdf',
    '/notifications',
    '/resume-photos/:id',
    '/salon-photos/:id',
    '/salons/:id',
    `/statements/:id?month=${month}`,
    '/threads',
    '/threads/:id/messages',
  ];
  const renterPaths = ['/me/calendar-feed', '/me/profile', '/seat-watches'];
  const ownerPaths = ['/billing-details', '/interviews/:id', '/roster', '/team'];
  return {
    renter: [...sharedPaths, ...renterPaths, `/salons/:id/availability?date=${date}`].map(fillId),
    owner: [...sharedPaths, ...ownerPaths, `/salons/:id/schedule?date=${date}`].map(fillId),
  };
}

/** Returns the body of each of `paths`, with the SHA-256 hash in place of a photo or a PDF. */
export async function readResponses(client: ApiClient, paths: string[]) {
  const bodies: Record<string, unknown> = {};
  for (const path of paths) {
    const body = await requireSuccess(client.get(path));
    bodies[path] = Buffer.isBuffer(body) ? createHash('sha256').update(body).digest('hex') : body;
  }
  return bodies;
}
