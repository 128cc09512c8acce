import { randomUUID } from 'node:crypto';
import { getPhotoId } from '@stylist/domain/files/schema';
import { generateSecret } from '../../src/core/crypto';
import {
  listItems,
  receiveCode,
  receiveResetCode,
  requestDeletion,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import {
  applyToSalon,
  createColleague,
  createHairdresser,
  createOffer,
  createRenter,
  createSalon,
  type TestUser,
} from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { createInterview } from '../support/interview-builders';
import { extractPageTexts } from '../support/pdf-text';
import {
  BLOCK_NOTE,
  createPopulatedSalon,
  MESSAGES,
  RENTER_BANK,
  RENTER_IDENTITY,
  RENTER_PRIVATE,
  RENTER_RESUME,
  SALON_BANK,
  SALON_RENTER_INFO,
  type PopulatedSalon,
} from '../support/populated-salon';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';
import { createCheckpoint } from './checkpoint';

export const SIGNED_OUT_OUTSIDERS = ['anonymous', 'deletedRenter', 'deletedColleague'] as const;
/** `otherRenter` rents at the same salon, which is the closest that another hairdresser gets. */
export const SIGNED_IN_OUTSIDERS = ['otherRenter', 'otherStaff', 'removedColleague'] as const;

export const WRONG_SECRETS = {
  password: 'a wrong passphrase',
  refreshToken: generateSecret(),
  calendarToken: generateSecret(),
  resetChallenge: randomUUID(),
};

async function createOutsiders(server: TestServer, { salon, staff }: PopulatedSalon) {
  const otherSalon = await createSalon(server);
  const outsiders = {
    otherRenter: await createRenter(server, salon),
    otherStaff: otherSalon.staff,
    removedColleague: await createColleague(server, salon),
    deletedRenter: await createRenter(server, salon),
    deletedColleague: await createColleague(server, salon),
  };
  await requireSuccess(staff.delete(`/team/members/${outsiders.removedColleague.id}`));
  await requireSuccess(requestDeletion(outsiders.deletedRenter));
  await requireSuccess(requestDeletion(outsiders.deletedColleague));
  return { otherSalon, outsiders };
}

/** Returns what `outsider` must not read, and the ids whose rows it must not write. */
function listProtectedValues(populated: PopulatedSalon, outsider: string) {
  const { salon, staff, colleague, renter, booking, block, watch, contract, invoice } = populated;
  const unreadable = [
    ...[RENTER_RESUME, RENTER_IDENTITY, RENTER_BANK, RENTER_PRIVATE, MESSAGES, SALON_BANK].flatMap(
      (values) => Object.values(values),
    ),
    ...[renter, booking, block, watch, contract, invoice].map(({ id }) => id),
    ...[renter, staff, colleague].map(({ email }) => email),
    populated.calendarToken,
    BLOCK_NOTE,
  ];
  if (outsider === 'otherRenter') return { unreadable, unwritable: [renter.id] };
  return {
    unreadable: [...unreadable, ...Object.values(SALON_RENTER_INFO)],
    unwritable: [renter.id, salon.id, staff.id, colleague.id],
  };
}

async function toSearchableText({ headers, body }) {
  if (headers.get('content-type') === 'application/pdf')
    return (await extractPageTexts(body)).join('');
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

async function createAccessScenario(server: TestServer) {
  const populated = await createPopulatedSalon(server);
  const { salon, staff, renter, colleague, contract } = populated;
  const { otherSalon, outsiders } = await createOutsiders(server, populated);
  const applicant = await createHairdresser(server);
  const interviewee = await createHairdresser(server);
  const offeree = await createHairdresser(server);
  const users: Record<string, TestUser> = {
    ...outsiders,
    staff,
    renter,
    applicant,
    interviewee,
    offeree,
  };
  const emailChallenge = await receiveCode(server, renter.post('/me/email/code'));
  const resetChallenge = await receiveResetCode(server, renter.email);

  const values: Record<string, string> = {
    salon: salon.id,
    seat: salon.seatId,
    salonPhoto: getPhotoId(populated.salonPhotoUrl),
    colleague: colleague.id,
    invitation: (await requireSuccess(staff.post('/team/invitations'))).id,
    otherSalon: otherSalon.id,
    otherSalonInvitationCode: (await requireSuccess(otherSalon.staff.post('/team/invitations')))
      .code,
    sentApplication: await applyToSalon(applicant, salon),
    interview: (await createInterview(interviewee, salon)).id,
    offer: (await createOffer(offeree, salon)).id,
    renter: renter.id,
    renterEmail: renter.email,
    resumePhoto: getPhotoId(populated.resumePhotoUrl),
    application: contract.applicationId,
    contract: contract.id,
    booking: populated.booking.id,
    block: populated.block.id,
    watch: populated.watch.id,
    invoice: populated.invoice.id,
    pair: populated.pairId,
    notification: (await listItems(renter, '/notifications'))[0].id,
    session: (await listItems(renter, '/me/sessions'))[0].id,
    password: PASSWORD,
    birthDate: RENTER_RESUME.birthDate,
    refreshToken: renter.refreshToken,
    calendarToken: populated.calendarToken,
    emailChallenge: emailChallenge.challengeId,
    emailCode: emailChallenge.code,
    resetChallenge: resetChallenge.challengeId,
    resetCode: resetChallenge.code,
  };
  const checkpoint = await createCheckpoint(server);

  return {
    users,
    values,
    checkpoint,
    /** Sends a request with its placeholders filled in, then undoes whatever it has written. */
    async sendRequest(
      userName: string,
      { request, body }: { request: string; body?: object },
      valueOverrides: Record<string, string> = {},
    ) {
      const fillIn = (text: string) =>
        text.replace(/\{(\w+)\}/g, (_match, name) => valueOverrides[name] ?? values[name]);
      const [method, path] = fillIn(request).split(' ');
      const content = !body || Buffer.isBuffer(body) ? body : fillIn(JSON.stringify(body));
      const client = userName === 'anonymous' ? server.anonymous : users[userName];
      const response = await client.send(method, path, content);
      return {
        ...response,
        text: await toSearchableText(response),
        changedRows: await checkpoint.restore(),
      };
    },
    /** Returns the protected values in `text`, and the protected rows among `changedRows`. */
    findViolations(
      outsider: string,
      { text, changedRows }: { text: string; changedRows: string[] },
    ) {
      const { unreadable, unwritable } = listProtectedValues(populated, outsider);
      return [
        ...unreadable.filter((value) => text.includes(value)),
        ...changedRows.filter((row) => unwritable.some((id) => row.includes(id))),
      ];
    },
  };
}

export const test = serverTest.extend<{
  scenario: Awaited<ReturnType<typeof createAccessScenario>>;
}>({
  scenario: [
    async ({ fileServer }, use) => use(await createAccessScenario(fileServer)),
    { scope: 'file' },
  ],
});
