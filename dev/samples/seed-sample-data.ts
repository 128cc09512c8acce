import { SalonInput } from '@stylist/domain/salons/schema';
import type { Deps } from '@stylist/server/core/deps';
import { createBooking } from '@stylist/server/features/bookings/create-booking';
import { uploadPhoto } from '@stylist/server/features/files/upload-photo';
import { addSeat } from '@stylist/server/features/salons/add-seat';
import { createSalon } from '@stylist/server/features/salons/create-salon';
import { createBlock } from '@stylist/server/features/schedule/create-block';
import { sql } from 'kysely';
import { runAsUser, signUpSampleUser } from './accounts';
import { renderPictures } from './pictures/render-pictures';
import { createSampleRenter } from './renters';
import { runAtomically } from './run-atomically';
import { SAMPLE_SALONS, type SampleSalon } from './salons';
import { planSeatTimes } from './seat-times';
import { buildContractTerms, buildRules } from './terms';

async function createListing(deps: Deps, ownerId: string, sample: SampleSalon): Promise<string> {
  const pictures = await renderPictures(sample.interior, sample.scenes);
  return runAsUser(deps, ownerId, 'staff', async (actor) => {
    const photos: string[] = [];
    for (const picture of pictures) {
      const { url } = await uploadPhoto(deps, actor, 'salon_photo', picture);
      photos.push(url);
    }
    const input = SalonInput.assert({
      ...sample.listing,
      photos,
      rules: buildRules(sample),
      contractTerms: buildContractTerms(sample),
      phone: '03-0000-0000',
      entryInstructions:
        '（見本）入口横のキーボックス、暗証番号は 0000 です。ロッカーは受付の奥にあります。',
    });
    const salon = await createSalon(deps, actor, input);
    return salon.id;
  });
}

function addSeats(deps: Deps, ownerId: string, labels: string[]): Promise<string[]> {
  return runAsUser(deps, ownerId, 'salon', async (actor) => {
    const seatIds: string[] = [];
    for (const label of labels) {
      const seat = await addSeat(deps, actor, actor.salonId, { label });
      seatIds.push(seat.id);
    }
    return seatIds;
  });
}

async function seedSalon(deps: Deps, sample: SampleSalon): Promise<void> {
  const ownerId = await signUpSampleUser(deps, 'salon_staff', sample.key);
  const salonId = await createListing(deps, ownerId, sample);
  const seatIds = await addSeats(deps, ownerId, sample.seatLabels);
  const renterId = await createSampleRenter(deps, `${sample.key}-renter`, { salonId, ownerId });

  const { bookings, blocks } = planSeatTimes(sample.listing, seatIds, deps.clock.now());
  await runAsUser(deps, renterId, 'hairdresser', async (actor) => {
    for (const booking of bookings) await createBooking(deps, actor, booking);
  });
  await runAsUser(deps, ownerId, 'salon', async (actor) => {
    for (const block of blocks) await createBlock(deps, actor, block);
  });
}

/** Adds every sample salon or none. Returns false, having added nothing, if any user exists. */
export function seedSampleData(deps: Deps, databaseUrl: string): Promise<boolean> {
  // With a frozen clock, a planned booking cannot pass its lead time before it is created.
  const now = deps.clock.now();
  return runAtomically({ ...deps, clock: { now: () => now } }, databaseUrl, async (nestedDeps) => {
    const { isLockAcquired } = await nestedDeps.db
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('seed'))`.as('isLockAcquired'))
      .executeTakeFirstOrThrow();
    // Another process is seeding this database.
    if (!isLockAcquired) return false;

    const user = await nestedDeps.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (user) return false;

    for (const sample of SAMPLE_SALONS) await seedSalon(nestedDeps, sample);
    return true;
  });
}
