import { definePage, IdParams } from '@stylist/domain/api';
import {
  Badges,
  DeviceInput,
  Notification,
  NotificationQuery,
  NotificationReadInput,
} from '@stylist/domain/notifications/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { getBadges } from './get-badges';
import { listNotifications } from './list-notifications';
import { markNotificationRead } from './mark-notification-read';
import { registerDevice } from './register-device';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access: 'user',
    query: NotificationQuery,
    response: definePage(Notification),
    handle: ({ deps, actor, query }) => listNotifications(deps.db, actor, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'user',
    params: IdParams,
    body: NotificationReadInput,
    handle: ({ deps, actor, params, body }) => markNotificationRead(deps, actor, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/badges',
    summary: 'Get the counts that the app shows as badges',
    access: 'user',
    response: Badges,
    handle: ({ deps, actor }) => getBadges(deps.db, actor),
  }),
  defineRoute({
    method: 'PUT',
    path: '/me/device',
    summary: 'Register the push token of the current session',
    access: 'user',
    body: DeviceInput,
    handle: ({ deps, actor, body }) => registerDevice(deps, actor, body),
  }),
];
