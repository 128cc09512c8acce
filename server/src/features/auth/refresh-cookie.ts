import { API_PREFIX } from '@stylist/domain/api';
import type { RefreshTokenDelivery, SessionGrant } from '@stylist/domain/auth/schema';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Deps } from '../../core/deps';
import { SESSION_IDLE_TIMEOUT_MS, type SessionTokens } from './sessions';

const COOKIE_NAME = 'refresh_token';

function setRefreshCookie(
  deps: Deps,
  reply: FastifyReply,
  value: string,
  lifetimeMs: number,
): void {
  const cookie = reply.server.serializeCookie(COOKIE_NAME, value, {
    httpOnly: true,
    sameSite: 'strict',
    secure: deps.config.publicUrl.startsWith('https:'),
    path: `${API_PREFIX}/auth`,
    maxAge: lifetimeMs / SECOND_MS,
  });
  reply.header('set-cookie', cookie);
}

export function readRefreshCookie(request: FastifyRequest): string {
  return request.server.parseCookie(request.headers.cookie ?? '')[COOKIE_NAME] ?? '';
}

export function clearRefreshCookie(deps: Deps, reply: FastifyReply): void {
  setRefreshCookie(deps, reply, '', 0);
}

/** Returns the response body. Unless `delivery` is `body`, the refresh token goes in the cookie. */
export function deliverTokens(
  deps: Deps,
  reply: FastifyReply,
  tokens: SessionTokens,
  delivery: RefreshTokenDelivery = 'cookie',
): SessionGrant {
  if (delivery === 'body') return tokens;
  setRefreshCookie(deps, reply, tokens.refreshToken, SESSION_IDLE_TIMEOUT_MS);
  return { accessToken: tokens.accessToken, user: tokens.user };
}
