import type { Booking } from '@stylist/domain/bookings/schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/core/logger';
import { getIds } from '../support/responses';
import { startTestServer } from '../support/test-server';
import { CONFLICT_REASON, createBookingDriver, type BookingDriver } from './booking-driver';
import { overlapsSpan } from './booking-model';
import { commandArbitrary, toOperation, type Command } from './booking-operations';

// Set PROPERTY_RUNS for a longer search after changing a lock.
const BATCH_COUNT = Number(process.env.PROPERTY_RUNS ?? 30);
const BATCH_SIZE = 12;
const CONTENDED_BOOKING_COUNT = 4;
const DEADLOCK_SQL_STATE = '40P01';

type Result = Awaited<ReturnType<BookingDriver['runOperation']>>;

const isCancelled = ({ status }: Booking) => status.startsWith('cancelled');

/** Aims all commands at two days and at a few bookings, so that they contend for the same rows. */
function runBatch(driver: BookingDriver, commands: Command[], stored: Booking[]) {
  const targets = stored
    .filter((booking) => !isCancelled(booking))
    .slice(0, CONTENDED_BOOKING_COUNT);
  const operations = commands.map((command) =>
    toOperation({ ...command, dayOffset: 3 + (command.dayOffset % 2) }, targets.map(driver.toSpan)),
  );
  return Promise.all(operations.map((operation) => driver.runOperation(operation, targets)));
}

function checkNoOverlap(driver: BookingDriver, stored: Booking[], results: Result[]) {
  const blocks = results.filter(
    ({ operation, status }) => operation.kind === 'block' && status < 300,
  );
  const spans = [
    ...stored.filter((booking) => !isCancelled(booking)),
    ...blocks.map(({ body }) => body),
  ].map(driver.toSpan);
  const overlapping = spans.filter((span) =>
    spans.some((other) => other !== span && overlapsSpan(span, other)),
  );
  expect(overlapping).toEqual([]);
}

/** A booking equals its last acknowledged version, unless a bulk cancellation included it. */
function checkNoLostWrite(booking: Booking, versions: Booking[], results: Result[]) {
  const { seatId, startAt, slots, priceYen, version, status } = versions[versions.length - 1];
  expect(booking).toMatchObject({ seatId, startAt, slots, priceYen });
  expect(booking.version).toBe(booking.status === status ? version : version + 1);
  if (booking.status === status) return;

  const isSeriesCancelled = results.some(
    ({ operation, body }) =>
      operation.kind === 'cancel' &&
      operation.includeLaterRepeats &&
      booking.seriesId !== null &&
      body.seriesId === booking.seriesId,
  );
  expect(isSeriesCancelled || booking.cancelReason === CONFLICT_REASON).toBe(true);
}

/** Two writes that overwrote each other would return one version with different content. */
function checkVersionsAreUnique(versions: Booking[]) {
  for (const { version, seatId, startAt, slots, status } of versions) {
    const first = versions.find((booking) => booking.version === version);
    expect(first).toMatchObject({ seatId, startAt, slots, status });
  }
}

/** Within a business date the slot price is constant. Otherwise it is one of `currentPrices`. */
function checkPrices(versions: Booking[], isNew: boolean, currentPrices: number[]) {
  for (const [index, { priceYen, slots, businessDate }] of versions.entries()) {
    if (index === 0 && !isNew) continue;
    const previous = index > 0 ? versions[index - 1] : null;
    const allowedPrices =
      previous?.businessDate === businessDate ? [previous.pricePerSlotYen] : currentPrices;
    expect(allowedPrices).toContain(priceYen / slots);
  }
}

test('concurrent operations keep every invariant', async ({ onTestFinished }) => {
  const errorLogs: string[] = [];
  const log = createLogger('error', { write: (line) => void errorLogs.push(line) });
  const server = await startTestServer({ log });
  onTestFinished(() => server.stop());
  const driver = await createBookingDriver(server);
  await driver.resetState();
  const command = commandArbitrary.filter(({ kind }) => kind !== 'advance_clock');
  const batch = fc.array(command, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });
  const allResults: Result[] = [];
  let stored: Booking[] = [];

  for (const commands of fc.sample(batch, { seed: 6, numRuns: BATCH_COUNT })) {
    const { rows } = await server.pool.query('select price_per_slot_yen as price from salons');
    const newPrices = commands.flatMap(({ kind, terms }) =>
      kind === 'set_terms' ? terms.pricePerSlotYen : [],
    );
    const previous = stored;

    const results = await runBatch(driver, commands, previous);

    // The API answers a deadlock with the same 503 as an outage, so only the log identifies it.
    expect(errorLogs.filter((line) => line.includes(DEADLOCK_SQL_STATE))).toEqual([]);
    expect(
      results.filter(({ status }) => status >= 500),
      errorLogs.join(''),
    ).toEqual([]);
    allResults.push(...results);
    stored = await driver.listStoredBookings();
    checkNoOverlap(driver, stored, allResults);
    const known = [...previous, ...results.flatMap(({ acknowledged }) => acknowledged)];
    expect(new Set(getIds(stored))).toEqual(new Set(getIds(known)));
    for (const booking of stored) {
      const versions = known
        .filter(({ id }) => id === booking.id)
        .sort((left, right) => left.version - right.version);
      checkVersionsAreUnique(versions);
      checkNoLostWrite(booking, versions, results);
      checkPrices(versions, !previous.includes(versions[0]), [rows[0].price, ...newPrices]);
    }
  }

  const successfulKinds = allResults
    .filter(({ status }) => status < 300)
    .map(({ operation }) => operation.kind);
  expect(successfulKinds).toEqual(
    expect.arrayContaining(['book', 'change', 'repeat', 'cancel', 'block', 'set_hours']),
  );
});
