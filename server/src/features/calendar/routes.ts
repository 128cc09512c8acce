import { CalendarFeed, CalendarFeedParams } from '@stylist/domain/calendar/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { disableCalendarFeed, getCalendarFeed, replaceCalendarFeed } from './feed-address';
import { renderCalendarFeed } from './render-feed';

export const calendarRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/me/calendar-feed',
    summary: 'Get the secret address of the calendar feed',
    access: 'hairdresser',
    response: CalendarFeed,
    handle: ({ deps, actor }) => getCalendarFeed(deps, actor),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/calendar-feed',
    summary: 'Create or replace the address of the calendar feed',
    access: 'hairdresser',
    response: CalendarFeed,
    handle: ({ deps, actor }) => replaceCalendarFeed(deps, actor),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'Turn the calendar feed off',
    access: 'hairdresser',
    response: CalendarFeed,
    handle: ({ deps, actor }) => disableCalendarFeed(deps, actor),
  }),
  defineRoute({
    method: 'GET',
    path: '/calendar-feeds/:token/bookings.ics',
    summary: 'Get bookings and interviews as iCalendar',
    access: 'public',
    params: CalendarFeedParams,
    binaryResponse: { contentType: 'text/calendar; charset=utf-8' },
    handle: ({ deps, params }) => renderCalendarFeed(deps, params.token),
  }),
];
