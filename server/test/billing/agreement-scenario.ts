import fc from 'fast-check';
import { requireSuccess } from '../support/api-client';
import { cancelInvoice, issueInvoices, saveBillingDetails } from '../support/billing-builders';
import { createRenter, createSalon, type TestSalon, type TestUser } from '../support/builders';
import { updateSalon } from '../support/rental-fixtures';
import { buildDailyHours } from '../support/sample-inputs';
import { TEST_START, toJst } from '../support/test-clock';
import type { TestServer } from '../support/test-server';

export const MONTHS = ['2027-01', '2027-02', '2027-03'];
/** Business dates on both sides of two month ends. */
const DATES = ['2027-01-30', '2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01'];
const SLOT_MS = 15 * 60_000;

const bookingArbitrary = fc.record({
  renterIndex: fc.nat(1),
  seatIndex: fc.nat(1),
  businessDate: fc.constantFrom(...DATES),
  /** Counted from the opening at 20:00, so 16 and above start after midnight. */
  startSlot: fc.nat(23),
  slots: fc.integer({ min: 1, max: 6 }),
  pricePerSlotYen: fc.integer({ min: 101, max: 1999 }),
  change: fc.constantFrom('none', 'extended_by_renter', 'extended_by_staff', 'cancelled'),
  addedSlots: fc.integer({ min: 1, max: 3 }),
});

export const scenarioArbitrary = fc.record({
  bookings: fc.array(bookingArbitrary, { minLength: 6, maxLength: 14 }),
  /** The time on the 1st at which the month before is issued; at 00:30 bookings still run. */
  issueTime: fc.constantFrom('00:30', '12:00'),
  adjustmentYen: fc.integer({ min: -100, max: 999 }),
  isFirstInvoiceCorrected: fc.boolean(),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface ScenarioParties {
  salon: TestSalon;
  renters: TestUser[];
}

/** An amount that a renter owes, calculated without the product's code. */
export interface Charge {
  renterId: string;
  month: string;
  slots: number;
  amountYen: number;
}

export async function createParties(server: TestServer): Promise<ScenarioParties> {
  server.clock.setTime(TEST_START);
  const salon = await createSalon(server, { hours: buildDailyHours('20:00', '04:00') });
  await saveBillingDetails(salon);
  return { salon, renters: [await createRenter(server, salon), await createRenter(server, salon)] };
}

/** Books and changes as `scenario` says, skipping overlaps. Returns the charges that must result. */
export async function applyBookings({ salon, renters }: ScenarioParties, scenario: Scenario) {
  const charges: Charge[] = [];
  for (const { businessDate, pricePerSlotYen, change, ...plan } of scenario.bookings) {
    const renter = renters[plan.renterIndex];
    const startAt = new Date(Date.parse(toJst(`${businessDate} 20:00`)) + plan.startSlot * SLOT_MS);
    await updateSalon(salon, { pricePerSlotYen });
    const creation = renter.post('/bookings', {
      seatId: salon.seatIds[plan.seatIndex],
      startAt,
      slots: plan.slots,
    });
    if ((await creation).body.code === 'slot_taken') continue;
    const path = `/bookings/${(await requireSuccess(creation)).id}`;

    if (change === 'cancelled') {
      await requireSuccess(renter.post(`${path}/cancel`, {}));
      continue;
    }
    let { slots } = plan;
    if (change !== 'none') {
      // An extension keeps the booking's price.
      await updateSalon(salon, { pricePerSlotYen: pricePerSlotYen + 7 });
      const user = change === 'extended_by_staff' ? salon.staff : renter;
      const { body } = await user.patch(path, { slots: slots + plan.addedSlots });
      if (body.code !== 'slot_taken') slots += plan.addedSlots;
    }
    charges.push({
      renterId: renter.id,
      month: businessDate.slice(0, 7),
      slots,
      amountYen: slots * pricePerSlotYen,
    });
  }
  return charges;
}

/** Issues each month on the 1st of the next, with one adjustment on every invoice. */
export async function issueEveryMonth(
  server: TestServer,
  { salon }: ScenarioParties,
  scenario: Scenario,
) {
  async function issueDrafts(month: string) {
    const { items } = await requireSuccess(salon.staff.get(`/invoice-drafts?month=${month}`));
    const adjustments = items.map(({ hairdresserId }: { hairdresserId: string }) => ({
      hairdresserId,
      description: '調整',
      amountYen: scenario.adjustmentYen,
    }));
    return items.length > 0 ? issueInvoices(salon, { month, adjustments }) : [];
  }

  for (const [index, month] of MONTHS.entries()) {
    server.clock.setTime(toJst(`2027-0${index + 2}-01 ${scenario.issueTime}`));
    const [firstInvoice] = await issueDrafts(month);
    if (firstInvoice && scenario.isFirstInvoiceCorrected) {
      await cancelInvoice(salon, firstInvoice.id);
      await issueDrafts(month);
    }
  }
}
