/** A Thursday. Every test server starts at this instant, so no test depends on the real date. */
export const TEST_START = '2027-01-07T09:00:00+09:00';
export const TODAY = '2027-01-07';
export const TOMORROW = '2027-01-08';

/** `toJst('2027-01-08 10:00')` is `2027-01-08T10:00:00+09:00`, as the API writes it. */
export function toJst(dateAndTime: string) {
  const [date, time = ''] = dateAndTime.split(' ');
  return `${date}T${time.padEnd(8, ':00')}+09:00`;
}

/** A clock that advances only when a test moves it. */
export function createTestClock() {
  let time = Date.parse(TEST_START);
  return {
    now: () => time,
    setTime(instant: string) {
      time = Date.parse(instant);
    },
    advanceBy(durationMs: number) {
      time += durationMs;
    },
  };
}
