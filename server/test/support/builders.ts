// Builders create their data through the HTTP API, so they can only produce reachable states.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@stylist/domain/time/jst';
import { createApiClient, requireSuccess } from './api-client';
import { PASSWORD, SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE, SAMPLE_SALON } from './sample-inputs';
import { toJst } from './test-clock';

interface Server {
  origin: string;
  clock: { now: () => number };
}

const TOKEN_REFRESH_AGE_MS = 10 * MINUTE_MS;

/** Signs up a user whose client refreshes its access token when the test moves the clock. */
export async function signUpUser(server: Server, role: string, fields = {}) {
  const anonymous = createApiClient(server.origin);
  const email = `${randomUUID()}@example.com`;
  const body = { email, password: PASSWORD, role, refreshTokenDelivery: 'body', ...fields };
  const { user, refreshToken, ...grant } = await requireSuccess(
    anonymous.post('/auth/sign-up', body),
  );

  let accessToken: string = grant.accessToken;
  let issuedAt = server.clock.now();
  async function getAccessToken() {
    if (server.clock.now() - issuedAt > TOKEN_REFRESH_AGE_MS) {
      const response = await anonymous.post('/auth/refresh', { refreshToken });
      accessToken = response.body.accessToken ?? accessToken;
      issuedAt = server.clock.now();
    }
    return accessToken;
  }

  const client = createApiClient(server.origin, getAccessToken);
  return {
    ...client,
    id: user.id as string,
    email: user.email as string,
    refreshToken: refreshToken as string,
    getAccessToken,
  };
}

export type TestUser = Awaited<ReturnType<typeof signUpUser>>;

/** Creates a hairdresser with a saved résumé. */
export async function createHairdresser(server: Server, profile = {}) {
  const hairdresser = await signUpUser(server, 'hairdresser');
  await requireSuccess(hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, ...profile }));
  return hairdresser;
}

/** Creates a salon, by default open 09:00–21:00 daily at ¥500 a slot, with its owner as `staff`. */
export async function createSalon(
  server: Server,
  { seatLabels = ['A', 'B'], ...fields }: { seatLabels?: string[]; [field: string]: unknown } = {},
) {
  const staff = await signUpUser(server, 'salon_staff');
  const { id, name } = await requireSuccess(staff.post('/salons', { ...SAMPLE_SALON, ...fields }));
  const seatIds: string[] = [];
  for (const label of seatLabels) {
    const seat = await requireSuccess(staff.post(`/salons/${id}/seats`, { label }));
    seatIds.push(seat.id);
  }
  return { id: id as string, name: name as string, staff, seatIds, seatId: seatIds[0] as string };
}

export type TestSalon = Awaited<ReturnType<typeof createSalon>>;

/** Creates a staff member who has joined `salon` by invitation. */
export async function createColleague(server: Server, salon: TestSalon, displayName = '受付 見本') {
  const { code } = await requireSuccess(salon.staff.post('/team/invitations'));
  const colleague = await signUpUser(server, 'salon_staff');
  await requireSuccess(colleague.post('/team/join', { code, displayName }));
  return colleague;
}

/** Returns the id of the application. */
export async function applyToSalon(hairdresser: TestUser, salon: TestSalon): Promise<string> {
  const { items } = await requireSuccess(
    hairdresser.post('/applications', { salonIds: [salon.id] }),
  );
  return items[0].applicationId;
}

/** Applies and has the salon offer its standard terms. Returns the offered contract. */
export async function createOffer(hairdresser: TestUser, salon: TestSalon) {
  const applicationId = await applyToSalon(hairdresser, salon);
  return requireSuccess(salon.staff.post(`/applications/${applicationId}/contract`));
}

export function buildSignature(detailOverrides = {}) {
  const details = { ...SAMPLE_CONTRACT_DETAILS, ...detailOverrides };
  return { agreed: true, signedName: details.legalName, details };
}

export async function createSignedContract(hairdresser: TestUser, salon: TestSalon, details = {}) {
  const { id } = await createOffer(hairdresser, salon);
  return requireSuccess(hairdresser.post(`/contracts/${id}/sign`, buildSignature(details)));
}

/** Creates a hairdresser who has a signed contract with `salon`. */
export async function createRenter(
  server: Server,
  salon: TestSalon,
  profile: { name?: string } = {},
) {
  const hairdresser = await createHairdresser(server, profile);
  const legalName = profile.name ?? SAMPLE_PROFILE.name;
  const contract = await createSignedContract(hairdresser, salon, { legalName });
  return { ...hairdresser, contractId: contract.id, applicationId: contract.applicationId };
}

/** `start` is a JST date and time, such as `2027-01-08 10:00`. Returns the response. */
export function requestBooking(renter: TestUser, seatId: string, start: string, slots = 4) {
  return renter.post('/bookings', { seatId, startAt: toJst(start), slots });
}

/** Like `requestBooking`, but returns the booking and throws on a refusal. */
export function createBooking(renter: TestUser, seatId: string, start: string, slots = 4) {
  return requireSuccess(requestBooking(renter, seatId, start, slots));
}
