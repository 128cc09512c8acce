import { type } from 'arktype';

/** `url` is a secret: anyone who has it can read the feed. It is null while the feed is off. */
export const CalendarFeed = type({ url: 'string | null' });
export type CalendarFeed = typeof CalendarFeed.infer;

export const CalendarFeedParams = type({ token: /^[\w-]{43}$/ });
