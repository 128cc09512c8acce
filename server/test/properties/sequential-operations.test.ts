import type { Booking } from '@stylist/domain/bookings/schema';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { getIds, getOutcome } from '../support/responses';
import { createBookingDriver, INITIAL_STATE, type BookingDriver } from './booking-driver';
import { createBookingModel, getDeadlineSeconds } from './booking-model';
import { COMMAND_KINDS, commandArbitrary, toOperation, type Command } from './booking-operations';
import { formatDay, formatInstant } from './salon-model';

// Set PROPERTY_RUNS for a longer search after changing a booking rule.
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);

type Model = ReturnType<typeof createBookingModel>;

function checkBooking(driver: BookingDriver, actual: Booking, expected: Model['bookings'][number]) {
  expect(expected).toMatchObject({
    ...driver.toSpan(actual),
    renterIndex: driver.getRenterIndex(actual),
    isCancelled: actual.status.startsWith('cancelled'),
  });
  expect(actual.priceYen).toBe(expected.slots * expected.pricePerSlotYen);
  expect(actual.businessDate).toBe(formatDay(expected.businessDay));
  expect(new Date(actual.cancelDeadlineAt).toISOString()).toBe(
    formatInstant(getDeadlineSeconds(expected)),
  );
}

/** Returns the kind and outcome of each command, such as `move: slot_taken`. */
async function checkSequence(driver: BookingDriver, commands: Command[]) {
  await driver.resetState();
  const model = createBookingModel(INITIAL_STATE);
  const created: Booking[] = [];
  const outcomes: string[] = [];

  function checkBookings(bookings: Booking[]) {
    for (const booking of bookings) {
      checkBooking(driver, booking, model.bookings[getIds(created).indexOf(booking.id)]);
    }
  }

  for (const command of commands) {
    const operation = toOperation(command, model.bookings);
    const result = await driver.runOperation(operation, created);
    expect(getOutcome(result), JSON.stringify(operation)).toBe(model.applyOperation(operation));
    if (['book', 'repeat'].includes(operation.kind)) created.push(...result.acknowledged);
    checkBookings(result.acknowledged);
    outcomes.push(`${command.kind}: ${getOutcome(result)}`);
  }

  const stored = await driver.listStoredBookings();
  expect(stored).toHaveLength(model.bookings.length);
  checkBookings(stored);
  return outcomes;
}

test('random sequences of operations agree with the model', async ({ server }) => {
  const driver = await createBookingDriver(server);
  const outcomes = new Set<string>();
  const sequence = fc.array(commandArbitrary, { minLength: 50, maxLength: 50 });

  const property = fc.asyncProperty(sequence, async (commands) => {
    for (const outcome of await checkSequence(driver, commands)) outcomes.add(outcome);
  });
  await fc.assert(property, { seed: 6, numRuns: RUN_COUNT, endOnFailure: true });

  // Fails if the generator stops reaching the cases that the model exists for.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      ...COMMAND_KINDS.map((kind) => `${kind}: success`),
      'book: slot_taken',
      'move: cancel_deadline_passed',
      'move: outside_opening_hours',
    ]),
  );
});
