import { TOMORROW } from '@stylist/server/test/support/test-clock';
import type { CatalogueEntry } from './entry';

export const NEW_STAFF_SCREENS: CatalogueEntry[] = [
  { name: 'home', route: '/', states: { join: ['teams:join.title', 'teams:join.submit'] } },
  { name: 'schedule', route: '/schedule' },
  { name: 'new-salon', route: '/salon/new', states: { invalid: ['salonSetup:create.submit'] } },
];

export const NEW_OWNER_SCREENS: CatalogueEntry[] = [
  { name: 'schedule', route: '/schedule' },
  { name: 'applicants', route: '/applicants' },
  { name: 'hub', route: '/salon' },
  { name: 'seats', route: '/salon/seats' },
  { name: 'usage', route: '/salon/usage' },
  { name: 'issue-invoices', route: '/invoices/issue' },
];

export const COLLEAGUE_SCREENS: CatalogueEntry[] = [
  { name: 'team', route: '/salon/team', states: { leave: ['teams:leave.action'] } },
];

export const OWNER_SCREENS: CatalogueEntry[] = [
  {
    name: 'schedule',
    route: `/schedule?date=${TOMORROW}&selected=[id]`,
    getId: ({ booking }) => booking.id,
    states: {
      unblock: [/^窓側 B.*, 12:00–/],
      selection: [/^窓側 B.*, 11:00–/],
      block: ['schedule:block.selection'],
      'enter-booking': ['bookingChanges:enter.action'],
    },
  },
  {
    name: 'booking',
    route: '/bookings/[id]',
    getId: ({ booking }) => booking.id,
    states: {
      change: ['bookingChanges:change.action'],
      cancel: ['bookings:cancel.staffAction', 'bookings:cancel.confirm'],
    },
  },
  {
    name: 'applicants',
    route: '/applicants?selected=[id]',
    getId: ({ applicationId }) => applicationId,
  },
  {
    name: 'applicant',
    route: '/applications/[id]',
    getId: ({ applicationId }) => applicationId,
    states: { interview: ['interviews:schedule.action'], decline: ['applications:decline.action'] },
  },
  {
    name: 'interviewee',
    route: '/applications/[id]',
    getId: ({ openInterview }) => openInterview.applicationId,
    states: { move: ['interviews:move.action'], cancel: ['interviews:cancel.action'] },
  },
  { name: 'room', route: '/interviews/[id]', getId: ({ openInterview }) => openInterview.id },
  { name: 'offer', route: '/applications/[id]/offer', getId: ({ applicationId }) => applicationId },
  {
    name: 'contract',
    route: '/contracts/[id]',
    getId: ({ contract }) => contract.id,
    states: { void: ['contracts:void.signed.action'] },
  },
  { name: 'chat', route: '/chat?selected=[id]', getId: ({ pairId }) => pairId },
  { name: 'hub', route: '/salon' },
  { name: 'editor', route: '/salon/edit', states: { hours: [/^(月曜日|Mon)/] } },
  {
    name: 'seats',
    route: '/salon/seats',
    states: {
      add: ['salonSetup:seats.add'],
      rename: ['salonSetup:seats.rename'],
      conflict: [/^窓側 A/],
    },
  },
  {
    name: 'exceptions',
    route: '/salon/exceptions',
    states: { add: ['hoursExceptions:add'], remove: ['hoursExceptions:remove.action'] },
  },
  {
    name: 'team',
    route: '/salon/team',
    states: {
      member: [/受付 見本/],
      handover: [/受付 見本/, 'teams:handover.action'],
      remove: [/受付 見本/, 'teams:remove.action'],
      'display-name': ['teams:displayName.title'],
      invitation: ['teams:invitation.create'],
      revoke: ['teams:revoke.action'],
    },
  },
  { name: 'roster', route: '/salon/roster', states: { record: [/見本 花子/] } },
  { name: 'usage', route: '/salon/usage' },
  { name: 'billing-details', route: '/salon/billing' },
  {
    name: 'statements',
    route: '/statements?month=2026-12&selected=[id]',
    getId: ({ pairId }) => pairId,
  },
  {
    name: 'issue-invoices',
    route: '/invoices/issue',
    states: {
      adjustment: ['issuing:adjustment.add'],
      confirm: [/件の請求書を発行|^Issue \d+ invoice/],
    },
  },
  { name: 'invoices', route: '/invoices?selected=[id]', getId: ({ invoice }) => invoice.id },
  {
    name: 'invoice',
    route: '/invoices/[id]',
    getId: ({ invoice }) => invoice.id,
    states: { correct: ['issuing:correction.title'] },
  },
  {
    name: 'correction',
    route: '/invoices/[id]/correct',
    getId: ({ cancelledInvoice }) => cancelledInvoice.id,
  },
];
