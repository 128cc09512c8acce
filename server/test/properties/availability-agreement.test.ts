import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { createRenter, createSalon } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { getOutcome } from '../support/responses';
import { scenarioArbitrary, type Scenario } from './arbitraries';
import { createSalonDriver } from './salon-driver';
import {
  createCalendarModel,
  createSalonModel,
  SLOTS_PER_DAY,
  type CalendarModel,
} from './salon-model';

type Driver = ReturnType<typeof createSalonDriver>;
type Model = ReturnType<typeof createSalonModel>;

// Set PROPERTY_RUNS for a longer search after changing a time rule.
const RUNS_PER_TIME_ZONE = Number(process.env.PROPERTY_RUNS ?? 20);

const test = serverTest.extend<{ driver: Driver }>({
  driver: [
    async ({ fileServer }, use) => {
      const salon = await createSalon(fileServer);
      await use(createSalonDriver(fileServer, salon, await createRenter(fileServer, salon)));
    },
    { scope: 'file' },
  ],
});

async function checkExceptions(driver: Driver, calendar: CalendarModel, scenario: Scenario) {
  for (const { dayOffset, hours } of scenario.exceptions) {
    const day = scenario.day + dayOffset;
    const response = await driver.requestException(day, hours);
    expect(getOutcome(response)).toBe(calendar.setException(day, hours));
  }
}

async function checkWrites(driver: Driver, model: Model, { day, writes }: Scenario) {
  for (const { kind, seatIndex, dayOffset, slot, slots } of writes) {
    const span = { seatIndex, start: (day + dayOffset) * SLOTS_PER_DAY + slot, slots };
    const expected =
      kind === 'block' ? model.predictBlockOutcome(span) : model.predictBookingOutcome(span);

    const response = await (kind === 'block' ? driver.requestBlock : driver.requestBooking)(span);

    expect(getOutcome(response)).toBe(expected);
    if (expected !== 'success') continue;
    if (kind === 'cancelled_booking') await driver.cancelBooking(response.body.id);
    else model.markTaken(span, kind);
  }
}

/** Books each span that a search proposes, so that later searches see a fuller day. */
async function checkGridAndSearch(driver: Driver, model: Model, { day, searches }: Scenario) {
  for (const { slot, slots } of searches) {
    const spans = model.listBookableSpans(day, slots);
    const spanAtSlot = spans.find(({ start }) => start === day * SLOTS_PER_DAY + slot);

    expect(await driver.listGridSpans(day, slots)).toEqual(spans);
    expect(await driver.searchSpan(day, slots)).toEqual(spans[0]);
    expect(await driver.searchSpan(day, slots, slot)).toEqual(spanAtSlot);

    const proposedSpan = spanAtSlot ?? spans[0];
    if (!proposedSpan) continue;
    expect(getOutcome(await driver.requestBooking(proposedSpan))).toBe('success');
    model.markTaken(proposedSpan, 'booking');
  }
}

test.for([
  { timeZone: 'UTC', offsetMinutes: 0, seed: 1 },
  { timeZone: 'Asia/Tokyo', offsetMinutes: -540, seed: 2 },
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480, seed: 3 },
  { timeZone: 'Pacific/Chatham', offsetMinutes: -825, seed: 4 },
])(
  'grid, search and booking agree with the model in $timeZone',
  async ({ timeZone, offsetMinutes, seed }, { driver, onTestFinished }) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(new Date('2027-01-07').getTimezoneOffset()).toBe(offsetMinutes);

    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const calendar = createCalendarModel(scenario.week);
      await driver.resetSalon(scenario);
      await checkExceptions(driver, calendar, scenario);
      const model = createSalonModel(calendar, scenario.isSeatActive, scenario.nowSeconds);
      await checkWrites(driver, model, scenario);
      await checkGridAndSearch(driver, model, scenario);
    });

    await fc.assert(property, { seed, numRuns: RUNS_PER_TIME_ZONE });
  },
);
