// Every operation of the OpenAPI document must be listed here, with a request that succeeds for
// its owners. A placeholder such as `{booking}` names a value of the access scenario.
import { NEW_PASSWORD, SAMPLE_JPEG } from '../support/account-requests';
import { buildSignature } from '../support/builders';
import { PASSWORD, SAMPLE_PROFILE, SAMPLE_SALON } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

/** `staff` needs no salon, `salon` needs one, and `party` is `hairdresser` or `salon`. */
export type Audience = 'public' | 'user' | 'party' | 'hairdresser' | 'staff' | 'salon';
type Entry = [request: string, body?: object, owner?: string];
type EntriesByAudience = Partial<Record<Audience, Entry[]>>;

const FREE_TIME = { seatId: '{seat}', startAt: toJst('2027-01-15 15:00'), slots: 4 };
const INTERVIEW = { startAt: toJst('2027-01-09 14:00'), durationMin: 30 };
const BANK_ACCOUNT = {
  bankName: '見本銀行',
  branch: '本店',
  accountType: 'ordinary',
  accountNo: '1111111',
};
const CONFIRMATION = { password: PASSWORD };

/** Requests that name a private resource, which does not exist for anyone but its owners. */
const PRIVATE_REQUESTS: EntriesByAudience = {
  user: [
    ['POST /notifications/{notification}/read', {}, 'renter'],
    ['POST /me/sessions/end', { ...CONFIRMATION, sessionId: '{session}' }, 'renter'],
  ],
  party: [
    ['GET /applications/{application}'],
    ['GET /resume-photos/{resumePhoto}'],
    ['GET /interviews/{interview}', undefined, 'interviewee'],
    ['POST /interviews/{interview}/token', undefined, 'interviewee'],
    ['GET /contracts/{contract}'],
    ['GET /contracts/{contract}/pdf'],
    ['POST /contracts/{contract}/void'],
    ['GET /bookings/{booking}'],
    ['GET /bookings/{booking}/history'],
    ['PATCH /bookings/{booking}', { slots: 5 }],
    ['POST /bookings/{booking}/cancel', { reason: '都合により' }],
    ['GET /threads/{pair}'],
    ['GET /threads/{pair}/messages'],
    ['POST /threads/{pair}/read', { sequence: 2 }],
    ['PUT /blocked-contacts/{pair}'],
    ['DELETE /blocked-contacts/{pair}'],
    ['POST /reports', { pairId: '{pair}', category: 'spam', details: '' }],
    ['GET /statements/{pair}?month=2026-12'],
    ['GET /invoices/{invoice}'],
    ['GET /invoices/{invoice}/pdf'],
  ],
  hairdresser: [
    ['POST /applications/{sentApplication}/withdraw', undefined, 'applicant'],
    ['POST /contracts/{offer}/sign', buildSignature(), 'offeree'],
    ['PUT /bookings/{booking}/memo', { memo: '変更' }],
    ['GET /bookings/{booking}/repeats'],
    ['POST /bookings/{booking}/repeats', { startAts: [toJst('2027-01-22 10:00')] }],
    ['DELETE /seat-watches/{watch}'],
  ],
  salon: [
    ['PATCH /salons/{salon}', { pricePerSlotYen: 1 }],
    ['POST /salons/{salon}/seats', { label: 'C' }],
    ['PATCH /seats/{seat}', { label: 'C' }],
    ['GET /salons/{salon}/schedule?date=2027-01-15'],
    ['GET /salons/{salon}/bookings-outside-hours'],
    [
      'PUT /salons/{salon}/exceptions',
      { firstDate: '2027-02-01', lastDate: '2027-02-01', hours: null },
    ],
    ['DELETE /salons/{salon}/exceptions?firstDate=2027-02-01&lastDate=2027-02-01'],
    ['POST /blocks', FREE_TIME],
    ['DELETE /blocks/{block}'],
    ['POST /applications/{sentApplication}/decline'],
    ['POST /applications/{sentApplication}/contract'],
    ['POST /applications/{sentApplication}/interviews', INTERVIEW],
    ['PATCH /interviews/{interview}', INTERVIEW],
    ['POST /interviews/{interview}/cancel'],
    ['PUT /invoices/{invoice}/payment', { isPaid: true }],
    ['POST /invoices/{invoice}/cancel'],
    ['PUT /roster/{renter}', { licenceSeenOn: '2027-01-07', noticeFiledOn: null }],
    ['DELETE /team/invitations/{invitation}'],
    ['DELETE /team/members/{colleague}'],
    ['PUT /team/owner', { ...CONFIRMATION, userId: '{colleague}' }],
  ],
};

/** Requests that anyone in the audience may send. They concern shared data or the caller's own. */
const OPEN_REQUESTS: EntriesByAudience = {
  public: [
    ['GET /legal-links'],
    ['GET /salon-photos/{salonPhoto}'],
    ['POST /auth/sign-up', { ...CONFIRMATION, email: 'new@example.com', role: 'hairdresser' }],
    ['POST /auth/password-reset', { email: 'unknown@example.com' }],
  ],
  user: [
    ['POST /auth/sign-out'],
    ['GET /me'],
    ['PATCH /me', { language: 'en' }],
    ['DELETE /me', CONFIRMATION, 'renter'],
    ['GET /me/deletion-preview'],
    ['GET /me/export'],
    ['PUT /me/password', { ...CONFIRMATION, newPassword: NEW_PASSWORD }],
    ['POST /me/email/code'],
    ['POST /me/email/change', { ...CONFIRMATION, email: 'new@example.com' }],
    ['POST /me/email/confirm', { challengeId: '{emailChallenge}', code: '{emailCode}' }, 'renter'],
    ['GET /me/sessions'],
    ['GET /me/badges'],
    ['PUT /me/device', { pushToken: 'ExpoPushToken[another]', platform: 'android' }],
    ['GET /notifications'],
    ['GET /directory/prefectures'],
    ['GET /directory/cities?prefecture=鳥取県'],
    ['GET /directory/banks'],
    ['GET /directory/branches?bankName=見本銀行'],
    ['GET /salons?date=2027-01-15'],
    ['GET /salons/{salon}'],
    ['GET /salons/{salon}/availability?date=2027-01-15'],
  ],
  party: [
    ['GET /applications'],
    ['GET /bookings'],
    ['POST /bookings', { ...FREE_TIME, hairdresserId: '{renter}' }],
    ['GET /threads'],
    ['GET /blocked-contacts'],
    ['GET /statements?month=2026-12'],
    ['GET /invoices'],
    ['GET /exports/bookings.csv?firstMonth=2026-11&lastMonth=2027-01'],
    ['GET /exports/invoices.csv?firstMonth=2026-11&lastMonth=2027-01'],
  ],
  hairdresser: [
    ['GET /me/profile'],
    ['PUT /me/profile', SAMPLE_PROFILE],
    ['POST /resume-photos', SAMPLE_JPEG],
    ['POST /applications', { salonIds: ['{otherSalon}'] }],
    ['GET /me/salons'],
    ['GET /time-suggestions?date=2027-01-15&start=10:00&slots=4'],
    ['GET /seat-watches'],
    ['POST /seat-watches', FREE_TIME],
    ['GET /me/calendar-feed'],
    ['POST /me/calendar-feed'],
    ['DELETE /me/calendar-feed'],
  ],
  staff: [
    ['POST /salons', SAMPLE_SALON],
    ['POST /salon-photos', SAMPLE_JPEG],
    ['POST /team/join', { code: '{otherSalonInvitationCode}', displayName: '見本' }],
  ],
  salon: [
    ['GET /team'],
    ['POST /team/invitations'],
    ['GET /roster'],
    ['GET /billing-details'],
    ['PUT /billing-details', { legalName: '見本合同会社', bankAccount: BANK_ACCOUNT, dueDay: 10 }],
    ['GET /usage-report?month=2026-12'],
    ['GET /invoice-drafts?month=2026-12'],
    ['POST /invoices', { month: '2026-12' }],
  ],
};

/** Requests that a secret in the request authorizes. Outsiders send a well-formed wrong one. */
const SECRET_REQUESTS: EntriesByAudience = {
  public: [
    ['POST /auth/sign-in', { email: '{renterEmail}', password: '{password}' }],
    ['POST /auth/refresh', { refreshToken: '{refreshToken}' }],
    [
      'POST /auth/password-reset/confirm',
      {
        challengeId: '{resetChallenge}',
        code: '{resetCode}',
        birthDate: '{birthDate}',
        newPassword: NEW_PASSWORD,
      },
    ],
    ['GET /calendar-feeds/{calendarToken}/bookings.ics'],
  ],
};

const DEFAULT_OWNERS = {
  public: ['anonymous'],
  user: ['renter', 'staff'],
  party: ['renter', 'staff'],
  hairdresser: ['renter'],
  staff: ['removedColleague'],
  salon: ['staff'],
};

function classifyRequests(scope: 'private' | 'open' | 'secret', entries: EntriesByAudience) {
  return (Object.entries(entries) as [Audience, Entry[]][]).flatMap(([audience, requests]) =>
    requests.map(([request, body, owner]) => ({
      request,
      body,
      scope,
      audience,
      owners: owner ? [owner] : DEFAULT_OWNERS[audience],
    })),
  );
}

export const CLASSIFIED_ROUTES = [
  ...classifyRequests('private', PRIVATE_REQUESTS),
  ...classifyRequests('open', OPEN_REQUESTS),
  ...classifyRequests('secret', SECRET_REQUESTS),
];
