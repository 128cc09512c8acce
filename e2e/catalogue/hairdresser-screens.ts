import type { CatalogueEntry } from './entry';

export const NEW_HAIRDRESSER_SCREENS: CatalogueEntry[] = [
  { name: 'profile', route: '/profile', states: { invalid: ['common:save'] } },
  { name: 'search', route: '/search' },
  {
    name: 'salon',
    route: '/salons/[id]',
    getId: ({ salon }) => salon.id,
    states: { apply: ['salons:actions.apply'] },
  },
  { name: 'picker', route: '/salons/[id]/book', getId: ({ salon }) => salon.id },
  { name: 'bookings', route: '/bookings' },
  { name: 'applications', route: '/applications' },
  { name: 'chat', route: '/chat' },
  { name: 'statements', route: '/statements' },
  { name: 'loading', route: '/search', network: 'stalled' },
  { name: 'error', route: '/search', network: 'failing' },
  { name: 'render-error', route: '/search', network: 'malformed' },
  { name: 'other-role', route: '/salon/seats' },
  {
    name: 'salon-to-block',
    route: '/salons/[id]',
    getId: ({ unappliedSalon }) => unappliedSalon.id,
    states: {
      menu: ['moderation:menu'],
      confirm: ['moderation:menu', 'moderation:block.action'],
      blocked: ['moderation:menu', 'moderation:block.action', 'moderation:block.confirm'],
    },
  },
  {
    name: 'blocked',
    route: '/settings/blocked',
    states: { unblock: ['moderation:unblock.shortAction'] },
  },
];

export const HAIRDRESSER_SCREENS: CatalogueEntry[] = [
  {
    name: 'search',
    route: '/search',
    states: {
      area: ['search:area.title'],
      prefectures: ['search:area.title', 'search:area.prefecture'],
      time: ['search:time.title'],
      selection: ['search:multiSelect.start', /新宿/, /横浜/],
      apply: ['search:multiSelect.submit'],
    },
  },
  { name: 'salon', route: '/salons/[id]', getId: ({ unappliedSalon }) => unappliedSalon.id },
  {
    name: 'picker',
    route: '/salons/[id]/book?date=2027-01-09&start=10:00&slots=5',
    getId: ({ salon }) => salon.id,
    states: { calendar: ['common:chooseDate'], watch: [/^個室.*, 10:45–/] },
  },
  {
    name: 'bookings',
    route: '/bookings?selected=[id]',
    getId: ({ booking }) => booking.id,
    states: { past: ['bookings:past.label'] },
  },
  {
    name: 'booking',
    route: '/bookings/[id]',
    getId: ({ booking }) => booking.id,
    states: {
      extend: ['bookingChanges:extend.action'],
      memo: ['bookings:memo.add'],
      repeat: ['repeats:title'],
      history: ['bookingChanges:history.title'],
      cancel: ['bookings:cancel.action'],
    },
  },
  {
    name: 'booking-offline',
    route: '/bookings/[id]',
    getId: ({ booking }) => booking.id,
    network: 'offline',
  },
  {
    name: 'booking-invoiced',
    route: '/bookings/[id]',
    getId: ({ invoicedBooking }) => invoicedBooking.id,
  },
  { name: 'booking-change', route: '/bookings/[id]/change', getId: ({ booking }) => booking.id },
  { name: 'watches', route: '/seat-watches' },
  {
    name: 'applications',
    route: '/applications?selected=[id]',
    getId: ({ offer }) => offer.applicationId,
  },
  {
    name: 'application',
    route: '/applications/[id]',
    getId: ({ offer }) => offer.applicationId,
    states: { withdraw: ['applications:withdraw.action'] },
  },
  {
    name: 'sent-resume',
    route: '/applications/[id]/resume',
    getId: ({ offer }) => offer.applicationId,
  },
  {
    name: 'room-not-open',
    route: '/interviews/[id]',
    getId: ({ hairdresserInterview }) => hairdresserInterview.id,
  },
  {
    name: 'offer',
    route: '/contracts/[id]',
    getId: ({ offer }) => offer.id,
    states: { invalid: ['contracts:sign.submit'] },
  },
  { name: 'contract', route: '/contracts/[id]', getId: ({ contract }) => contract.id },
  { name: 'contract-pdf', route: '/contracts/[id]/pdf', getId: ({ contract }) => contract.id },
  { name: 'statements', route: '/statements', states: { csv: ['statements:csv.open'] } },
  { name: 'statement', route: '/statements/[id]?month=2026-12', getId: ({ pairId }) => pairId },
  { name: 'invoice', route: '/invoices/[id]', getId: ({ invoice }) => invoice.id },
  { name: 'invoice-pdf', route: '/invoices/[id]/pdf', getId: ({ invoice }) => invoice.id },
  { name: 'notifications', route: '/notifications' },
  { name: 'chat', route: '/chat' },
  {
    name: 'thread',
    route: '/threads/[id]',
    getId: ({ pairId }) => pairId,
    states: { report: ['moderation:menu', 'moderation:report.action', 'moderation:report.submit'] },
  },
  {
    name: 'profile',
    route: '/profile',
    states: { 'confirm-email': ['account:confirmEmail.title'] },
  },
  {
    name: 'profile-editor',
    route: '/profile/edit',
    states: { 'new-job': ['profiles:history.add'], discard: ['common:back'] },
  },
  {
    name: 'calendar-feed',
    route: '/settings/calendar',
    states: { enabled: ['calendarFeed:off.action'], replace: ['calendarFeed:replace.action'] },
  },
  // These two come last, because they send an application and store a search filter.
  {
    name: 'salon-to-apply',
    route: '/salons/[id]',
    getId: ({ unappliedSalon }) => unappliedSalon.id,
    states: { sent: ['salons:actions.apply', /^(1件のサロン|Send to 1 salon)/] },
  },
  {
    name: 'search-by-time',
    route: '/search?selected=[id]',
    getId: ({ salon }) => salon.id,
    states: {
      results: [
        'search:time.title',
        'search:time.startModes.exact',
        'search:time.lengthen',
        'search:filter.submit',
      ],
      'quick-booking': ['quickBooking:action'],
      'nearest-times': [/10:00/, /1月19日|Jan 19/, 'search:filter.submit'],
    },
  },
];
