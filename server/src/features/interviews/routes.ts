import { IdParams } from '@stylist/domain/api';
import { Interview, InterviewInput, RoomGrant } from '@stylist/domain/interviews/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { defineSocketRoute, type SocketRoute } from '../../core/realtime/request-handlers';
import { cancelInterview, moveInterview } from './change-interview';
import { getInterview } from './get-interview';
import { issueRoomToken } from './issue-room-token';
import { joinRoom } from './join-room';
import { startLeaseRenewal } from './presence-lease';
import { leaveRoom, relaySignal } from './room-presence';
import { scheduleInterview } from './schedule-interview';

export const interviewSocketRoutes: SocketRoute[] = [
  defineSocketRoute('join_room', async ({ deps, actor, connection, data }) => {
    await joinRoom(deps, actor, connection.id, data);
    startLeaseRenewal(deps, connection);
    connection.closeHandlers.set(data.roomName, () =>
      leaveRoom(deps, connection.id, { ...data, hasLeft: false }),
    );
  }),
  defineSocketRoute('leave_room', ({ deps, connection, data }) =>
    leaveRoom(deps, connection.id, { ...data, hasLeft: true }),
  ),
  defineSocketRoute('send_signal', ({ deps, connection, data }) =>
    relaySignal(deps, connection.id, data),
  ),
];

export const interviewRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/applications/:id/interviews',
    summary: 'Schedule an interview',
    access: 'salon',
    params: IdParams,
    body: InterviewInput,
    idempotent: true,
    status: 201,
    response: Interview,
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      scheduleInterview(deps, actor, params.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/interviews/:id',
    summary: 'Get an interview',
    access: 'party',
    params: IdParams,
    response: Interview,
    handle: ({ deps, actor, params }) => getInterview(deps.db, actor, params.id, deps.clock.now()),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/interviews/:id',
    summary: 'Move an interview',
    access: 'salon',
    params: IdParams,
    body: InterviewInput,
    response: Interview,
    handle: ({ deps, actor, params, body }) => moveInterview(deps, actor, params.id, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/interviews/:id/cancel',
    summary: 'Cancel an interview',
    access: 'salon',
    params: IdParams,
    response: Interview,
    handle: ({ deps, actor, params }) => cancelInterview(deps, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/interviews/:id/token',
    summary: 'Get the token and ICE servers for the room of an interview',
    access: 'party',
    params: IdParams,
    response: RoomGrant,
    handle: ({ deps, actor, params }) => issueRoomToken(deps, actor, params.id),
  }),
];
