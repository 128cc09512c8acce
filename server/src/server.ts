import type { FastifyInstance } from 'fastify';
import type { Deps } from './core/deps';
import { createHttpApp } from './core/http/create-http-app';
import { registerRoute } from './core/http/register-route';
import type { Route } from './core/http/route';
import type { Job } from './core/jobs/job';
import { maintainQueueJob } from './core/jobs/maintain-queue';
import { registerSocket } from './core/realtime/register-socket';
import type { SocketRoute } from './core/realtime/request-handlers';
import { deleteExpiredDataJob } from './features/account/delete-expired-data';
import { accountRoutes } from './features/account/routes';
import { applicationRoutes } from './features/applications/routes';
import { authenticateToken } from './features/auth/authenticate';
import { credentialRoutes } from './features/auth/credential-routes';
import { authRoutes } from './features/auth/routes';
import { sendEmailCodeJob } from './features/auth/send-email-code';
import { sendSecurityAlertJob } from './features/auth/send-security-alert';
import { invoicePdf } from './features/billing/invoice-pdf';
import { invoiceRoutes } from './features/billing/invoice-routes';
import { sendInvoiceMailJob } from './features/billing/send-invoice-mail';
import { statementRoutes } from './features/billing/statement-routes';
import { notifyWatchersJob } from './features/bookings/notify-watchers';
import { remindOfDeadlinesJob } from './features/bookings/remind-of-deadlines';
import { bookingRoutes } from './features/bookings/routes';
import { seatWatchRoutes } from './features/bookings/watch-routes';
import { calendarRoutes } from './features/calendar/routes';
import { chatRoutes, chatSocketRoutes } from './features/chat/routes';
import { contractPdf } from './features/contracts/contract-pdf';
import { contractRoutes } from './features/contracts/routes';
import { sendContractMailJob } from './features/contracts/send-contract-mail';
import { directoryRoutes } from './features/directory/routes';
import { fileRoutes } from './features/files/routes';
import { remindOfInterviewsJob } from './features/interviews/remind-of-interviews';
import { interviewRoutes, interviewSocketRoutes } from './features/interviews/routes';
import { sendInterviewMailJob } from './features/interviews/send-interview-mail';
import { moderationRoutes } from './features/moderation/routes';
import { checkPushReceiptsJob } from './features/notifications/check-push-receipts';
import { notificationRoutes } from './features/notifications/routes';
import { sendPushJob } from './features/notifications/send-push';
import { profileRoutes } from './features/profiles/routes';
import { rosterRoutes } from './features/roster/routes';
import { salonRoutes } from './features/salons/routes';
import { scheduleRoutes } from './features/schedule/routes';
import { searchRoutes } from './features/search/routes';
import { teamRoutes } from './features/teams/routes';

const ROUTES: Route[] = [
  ...authRoutes,
  ...credentialRoutes,
  ...accountRoutes,
  ...moderationRoutes,
  ...fileRoutes,
  ...directoryRoutes,
  ...profileRoutes,
  ...salonRoutes,
  ...teamRoutes,
  ...applicationRoutes,
  ...interviewRoutes,
  ...contractRoutes,
  ...bookingRoutes,
  ...seatWatchRoutes,
  ...scheduleRoutes,
  ...calendarRoutes,
  ...statementRoutes,
  ...invoiceRoutes,
  ...rosterRoutes,
  ...searchRoutes,
  ...chatRoutes,
  ...notificationRoutes,
];

const SOCKET_ROUTES: SocketRoute[] = [...chatSocketRoutes, ...interviewSocketRoutes];

export const JOBS: Job[] = [
  maintainQueueJob,
  contractPdf.renderJob,
  contractPdf.sweepJob,
  invoicePdf.renderJob,
  invoicePdf.sweepJob,
  sendInvoiceMailJob,
  sendContractMailJob,
  sendInterviewMailJob,
  remindOfInterviewsJob,
  sendEmailCodeJob,
  sendSecurityAlertJob,
  deleteExpiredDataJob,
  remindOfDeadlinesJob,
  notifyWatchersJob,
  sendPushJob,
  checkPushReceiptsJob,
];

/** Builds the server without listening, so that tests can call it in process. */
export async function buildServer(deps: Deps): Promise<FastifyInstance> {
  const app = await createHttpApp(deps);
  await registerSocket(app, { deps, authenticate: authenticateToken, routes: SOCKET_ROUTES });
  for (const route of ROUTES) registerRoute(app, deps, authenticateToken, route);
  return app;
}
