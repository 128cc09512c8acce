import { definePage } from '@stylist/domain/api';
import {
  Message,
  MessageQuery,
  ReadMarkInput,
  Thread,
  ThreadDetail,
  ThreadQuery,
} from '@stylist/domain/chat/schema';
import { PairParams } from '@stylist/domain/parties';
import { defineRoute, type Route } from '../../core/http/route';
import { defineSocketRoute, type SocketRoute } from '../../core/realtime/request-handlers';
import { listMessages } from './list-messages';
import { getThread, listThreads } from './list-threads';
import { markThreadRead } from './mark-thread-read';
import { sendMessage } from './send-message';

export const chatSocketRoutes: SocketRoute[] = [
  defineSocketRoute('send_message', async ({ deps, actor, data }) => {
    await deps.rateLimiter.consume('messagePerUser', actor.userId);
    return sendMessage(deps, actor, data);
  }),
];

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/threads',
    summary: 'List chat threads, most recently active first',
    access: 'party',
    query: ThreadQuery,
    response: definePage(Thread),
    handle: ({ deps, actor, query }) => listThreads(deps.db, actor, query.cursor),
  }),
  defineRoute({
    method: 'GET',
    path: '/threads/:id',
    summary: 'Get a thread, which may have no message yet',
    access: 'party',
    params: PairParams,
    response: ThreadDetail,
    handle: ({ deps, actor, params }) => getThread(deps.db, actor, params.id),
  }),
  defineRoute({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'List the messages of a thread',
    access: 'party',
    params: PairParams,
    query: MessageQuery,
    response: definePage(Message),
    handle: ({ deps, actor, params, query }) => listMessages(deps.db, actor, params.id, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark the messages up to a sequence number as read',
    access: 'party',
    params: PairParams,
    body: ReadMarkInput,
    handle: ({ deps, actor, params, body }) =>
      markThreadRead(deps, actor, params.id, body.sequence),
  }),
];
